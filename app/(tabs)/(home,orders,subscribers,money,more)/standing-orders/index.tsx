import type { PointOfSale } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { QueryList } from "@/src/components/requests/QueryList";
import { StandingOrderRow } from "@/src/components/standing-orders/StandingOrderRow";
import { ChipRow } from "@/src/components/ui/ChipRow";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useStandingOrderList } from "@/src/hooks/standing-orders/use-standing-order-list";

function StandingOrderList({ selected }: { selected: PointOfSale }) {
  const { t } = useTranslation();
  const { openPointsOfSale } = useSelectedPointOfSale();
  // Looking at another stand here must not move the one that sales count toward.
  const [viewedId, setViewedId] = useState(selected.id);
  const posId = openPointsOfSale.some(({ id }) => id === viewedId) ? viewedId : selected.id;
  const [searchText, setSearchText] = useState("");
  const { query, items, isSearching } = useStandingOrderList(posId, searchText);
  const hasSeveralStands = openPointsOfSale.length > 1;
  const emptyKey = searchText.trim() ? "noMatch" : "empty";

  return (
    <ScreenFrame
      title={t("standingOrders.title")}
      subtitle={hasSeveralStands ? undefined : selected.name}
    >
      <ScreenControls>
        {hasSeveralStands && (
          <ChipRow
            label={t("pointsOfSale.picker.title")}
            options={openPointsOfSale.map(({ id, name }) => ({ value: id, label: name }))}
            value={posId}
            onChange={setViewedId}
            testID="standing-orders-stand"
          />
        )}
        <FilterPill
          value={searchText}
          placeholder={t("standingOrders.search")}
          onChangeText={setSearchText}
          testID="standing-orders-search"
        />
      </ScreenControls>
      <QueryList
        query={query}
        items={items}
        renderItem={({ item }) => (
          <StandingOrderRow posId={posId} product={item.product} order={item.order} />
        )}
        header={
          items.length > 0 && (
            <Typography variant="caption">{t("standingOrders.explanation")}</Typography>
          )
        }
        empty={
          isSearching
            ? null
            : {
                icon: "repeat-outline",
                title: t(`standingOrders.${emptyKey}.title`),
                message: t(`standingOrders.${emptyKey}.message`),
              }
        }
      />
    </ScreenFrame>
  );
}

export default function StandingOrdersScreen() {
  const { t } = useTranslation();
  return (
    <PointOfSaleGate title={t("standingOrders.title")}>
      {(pointOfSale) => <StandingOrderList selected={pointOfSale} />}
    </PointOfSaleGate>
  );
}
