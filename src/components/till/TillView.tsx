import type { CalendarDate, PointOfSale } from "@dawnstand/contract";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useTill } from "@/src/hooks/till/use-till";
import { TillGrid } from "./TillGrid";
import { TillSummary } from "./TillSummary";
import { UnsavedFiguresSheet } from "./UnsavedFiguresSheet";

type Props = { pointOfSale: PointOfSale; date: CalendarDate };

export function TillView({ pointOfSale, date }: Props) {
  const { t } = useTranslation();
  const logKey = useMemo(() => ({ pos_id: pointOfSale.id, date }), [pointOfSale.id, date]);
  const till = useTill(logKey);
  const [isScanning, setIsScanning] = useState(false);
  const summary = <TillSummary till={till} logKey={logKey} />;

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
      <TillGrid logKey={logKey} onSell={till.sellProduct} />
      <ScannerModal
        visible={isScanning}
        continuous
        title={t("dailyLogs.till.sellingAt", { name: pointOfSale.name })}
        onScan={(barcode) => void till.sellByBarcode(barcode)}
        onClose={() => setIsScanning(false)}
      >
        {summary}
      </ScannerModal>
      <UnsavedFiguresSheet logKey={logKey} purpose="sell" />
    </ScreenFrame>
  );
}
