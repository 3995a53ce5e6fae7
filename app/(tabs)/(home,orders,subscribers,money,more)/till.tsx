import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { TillView } from "@/src/components/till/TillView";
import { useToday } from "@/src/hooks/use-clock";

export default function TillScreen() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <PointOfSaleGate title={t("dailyLogs.till.title")}>
      {(pointOfSale) => <TillView pointOfSale={pointOfSale} date={today} />}
    </PointOfSaleGate>
  );
}
