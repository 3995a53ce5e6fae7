import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { RecordDayView } from "@/src/components/record-day/RecordDayView";

export default function RecordDayScreen() {
  const { t } = useTranslation();
  return (
    <PointOfSaleGate title={t("dailyLogs.recordDay.title")}>
      {(pointOfSale) => <RecordDayView pointOfSale={pointOfSale} />}
    </PointOfSaleGate>
  );
}
