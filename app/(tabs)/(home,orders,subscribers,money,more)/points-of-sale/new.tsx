import { useTranslation } from "react-i18next";
import { PointOfSaleForm } from "@/src/components/points-of-sale/PointOfSaleForm";

export default function NewPointOfSaleScreen() {
  const { t } = useTranslation();
  return <PointOfSaleForm title={t("pointsOfSale.newTitle")} />;
}
