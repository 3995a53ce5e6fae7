import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetPointsOfSaleQuery } from "@/src/api/points-of-sale";
import { getNoPointOfSaleProps } from "@/src/components/points-of-sale/NoPointOfSale";
import { PointOfSaleRow } from "@/src/components/points-of-sale/PointOfSaleRow";
import { QueryList } from "@/src/components/requests/QueryList";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

export default function PointsOfSaleScreen() {
  const { t } = useTranslation();
  const query = useGetPointsOfSaleQuery();
  const { pointOfSale: selected, pointsOfSale, openPointsOfSale } = useSelectedPointOfSale();

  const addButton = (
    <PillButton
      label={t("pointsOfSale.add")}
      icon="add"
      onPress={() => router.navigate("/points-of-sale/new")}
      testID="pos-add"
    />
  );

  return (
    <ScreenFrame title={t("pointsOfSale.title")} footer={pointsOfSale.length > 0 && addButton}>
      <QueryList
        query={query}
        items={[...openPointsOfSale, ...pointsOfSale.filter(({ closed_at }) => closed_at)]}
        empty={getNoPointOfSaleProps(t)}
        renderItem={({ item }) => (
          <PointOfSaleRow
            pointOfSale={item}
            isSelected={pointsOfSale.length > 1 && item.id === selected?.id}
          />
        )}
      />
    </ScreenFrame>
  );
}
