import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { ShelfCountView } from "@/src/components/shelf-count/ShelfCountView";

export default function ShelfCountScreen() {
  const { t } = useTranslation();
  return (
    <PointOfSaleGate title={t("shelfCount.title")}>
      {(pointOfSale) => <ShelfCountView pointOfSale={pointOfSale} />}
    </PointOfSaleGate>
  );
}
