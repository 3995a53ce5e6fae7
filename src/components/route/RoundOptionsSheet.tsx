import { addDays } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useRoundDate } from "@/src/hooks/route/use-round-date";
import { useToday } from "@/src/hooks/use-clock";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import type { UndoableDelivery } from "@/src/store/route/deliveries";
import { activateRound } from "@/src/store/route/round-drafts";
import { listPendingStops } from "@/src/utils/route/route-progress";
import { LateTitlesForm } from "./LateTitlesForm";
import { MarkRestForm } from "./MarkRestForm";
import { RoundPointOfSaleField } from "./RoundPointOfSaleField";

type Props = { onRestMarked: (deliveries: UndoableDelivery[]) => void; onClose: () => void };

/** One sheet with three pages, because iOS may not present a modal while it dismisses another. */
export function RoundOptionsSheet({ onRestMarked, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const date = useRoundDate();
  const route = useAppSelector((state) => selectRoute(state, date));
  const [page, setPage] = useState<"options" | "late" | "markRest">("options");
  const stops = route?.stops ?? [];
  const pendingCount = listPendingStops(stops).length;

  function openOtherRound() {
    dispatch(activateRound(date === today ? addDays(today, -1) : today));
    onClose();
  }

  return (
    <BottomSheet isOpen title={t(`route.${page}.title`)} onClose={onClose} testID="round-options">
      {page === "options" && (
        <>
          <RowGroup>
            {stops.length > 0 && (
              <MenuRow
                icon="time-outline"
                title={t("route.options.late")}
                onPress={() => setPage("late")}
                testID="round-late"
              />
            )}
            {pendingCount > 0 && (
              <MenuRow
                icon="checkmark-done-outline"
                title={t("route.options.markRest")}
                value={t("route.options.stopCount", { count: pendingCount })}
                onPress={() => setPage("markRest")}
                testID="round-mark-rest"
              />
            )}
            <MenuRow
              icon="calendar-outline"
              title={t(date === today ? "route.yesterday.open" : "route.yesterday.leave")}
              onPress={openOtherRound}
              testID="round-other-day"
            />
          </RowGroup>
          <RoundPointOfSaleField />
        </>
      )}
      {page === "late" && route && <LateTitlesForm date={date} route={route} onDone={onClose} />}
      {page === "markRest" && route && (
        <MarkRestForm date={date} route={route} onMarked={onRestMarked} onClose={onClose} />
      )}
    </BottomSheet>
  );
}
