import type { CalendarDate, PointOfSale } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/RoundButton";
import { ScreenFrame } from "@/src/components/ScreenFrame";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { useDailyLog } from "@/src/hooks/use-daily-log";
import { useTill } from "@/src/hooks/use-till";
import { TillGrid } from "./TillGrid";
import { TillSummary } from "./TillSummary";
import { UnsavedFiguresSheet } from "./UnsavedFiguresSheet";

type Props = { pointOfSale: PointOfSale; date: CalendarDate };

export function TillView({ pointOfSale, date }: Props) {
  const { t } = useTranslation();
  const logKey = { pos_id: pointOfSale.id, date };
  const till = useTill(pointOfSale.id, date);
  const { log, query: logQuery } = useDailyLog(pointOfSale.id, date);
  const [isScanning, setIsScanning] = useState(false);
  const summary = <TillSummary till={till} log={log} />;

  return (
    <ScreenFrame
      title={t("dailyLogs.till.title")}
      subtitle={pointOfSale.name}
      actions={
        <RoundButton
          icon="barcode-outline"
          variant="accent"
          label={t("dailyLogs.till.scan")}
          onPress={() => setIsScanning(true)}
          testID="till-scan"
        />
      }
      footer={!isScanning && summary}
    >
      <TillGrid
        logKey={logKey}
        till={till}
        log={log}
        onRefresh={() => Promise.all([till.query.refetch(), logQuery.refetch()])}
      />
      <ScannerModal
        visible={isScanning}
        continuous
        title={t("dailyLogs.till.sellingAt", { name: pointOfSale.name })}
        onScan={(barcode) => void till.sellByBarcode(barcode)}
        onClose={() => setIsScanning(false)}
      >
        {summary}
      </ScannerModal>
      <UnsavedFiguresSheet logKey={logKey} />
    </ScreenFrame>
  );
}
