import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/src/components/requests/QueryList";
import { HoldRow } from "@/src/components/reservations/HoldRow";
import { HoldSheet } from "@/src/components/reservations/HoldSheet";
import { UndoHoldNotice } from "@/src/components/reservations/UndoHoldNotice";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useHolds } from "@/src/hooks/reservations/use-holds";
import { useToday } from "@/src/hooks/use-clock";
import { useHasJustChanged } from "@/src/hooks/use-has-just-changed";
import type { HoldTap } from "@/src/store/reservations/reservation-writes";
import { searchHolds } from "@/src/utils/reservations/search-holds";

export default function ReservationsScreen() {
  const { t } = useTranslation();
  const { holds, query } = useHolds();
  const { pointsOfSale } = useSelectedPointOfSale();
  const [searchText, setSearchText] = useState("");
  const filterText = searchText.trim();
  const [openHoldId, setOpenHoldId] = useState<string>();
  const openHold = holds.find(({ id }) => id === openHoldId);
  const [lastTap, setLastTap] = useState<HoldTap>();
  // Undo appears where Collected was, so a double tap would take the sale back.
  const canUndo = !useHasJustChanged(lastTap);
  const today = useToday();
  const emptyKey = filterText ? "noMatch" : "empty";

  const getStandName = (posId: string) =>
    pointsOfSale.length > 1 ? pointsOfSale.find(({ id }) => id === posId)?.name : undefined;
  const footer = (
    <>
      {lastTap?.date === today && (
        <UndoHoldNotice tap={lastTap} canUndo={canUndo} onUndone={() => setLastTap(undefined)} />
      )}
      <PillButton
        label={t("reservations.add")}
        icon="add"
        onPress={() => router.navigate("/reservations/new")}
        testID="reservation-add"
      />
    </>
  );

  return (
    <ScreenFrame title={t("reservations.title")} footer={footer}>
      <QueryList
        query={query}
        items={searchHolds(holds, filterText)}
        header={
          <FilterPill
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("reservations.search")}
            testID="reservation-search"
          />
        }
        renderItem={({ item }) => (
          <HoldRow
            hold={item}
            pointOfSaleName={getStandName(item.reservation.pos_id)}
            onOpen={setOpenHoldId}
          />
        )}
        empty={{
          icon: "bookmark-outline",
          title: t(`reservations.${emptyKey}.title`),
          message: t(`reservations.${emptyKey}.message`),
        }}
      />
      {openHold && (
        <HoldSheet
          hold={openHold}
          onTapSaved={setLastTap}
          onClose={() => setOpenHoldId(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
