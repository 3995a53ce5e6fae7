import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { TillView } from "@/src/components/till/TillView";
import { useToday } from "@/src/hooks/use-clock";

export default function TillScreen() {
  const { t } = useTranslation();
  const today = useToday();
  // The key clears the undo history at midnight, when sales start to go to another log.
  return (
    <PointOfSaleGate title={t("dailyLogs.till.title")}>
      {(pointOfSale) => <TillView key={today} pointOfSale={pointOfSale} date={today} />}
    </PointOfSaleGate>
  );
}
