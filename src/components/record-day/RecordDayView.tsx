import { checkLogDate, type PointOfSale } from "@dawnstand/contract";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/RoundButton";
import { ScreenFrame } from "@/src/components/ScreenFrame";
import { SearchPill } from "@/src/components/SearchPill";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { useClock } from "@/src/hooks/use-clock";
import { useFieldValidity } from "@/src/hooks/use-field-validity";
import { useFilterText } from "@/src/hooks/use-filter-text";
import { useLogDate } from "@/src/hooks/use-log-date";
import { LogDatePills } from "./LogDatePills";
import { LogFooter } from "./LogFooter";
import { LogList } from "./LogList";
import { LogNotices } from "./LogNotices";

type Props = { pointOfSale: PointOfSale };

export function RecordDayView({ pointOfSale }: Props) {
  const { t } = useTranslation();
  const { date, setDate, unsavedDates } = useLogDate(pointOfSale.id);
  const logKey = useMemo(() => ({ pos_id: pointOfSale.id, date }), [pointOfSale.id, date]);
  const dateError = checkLogDate(date, useClock());
  const [searchText, setSearchText] = useState("");
  const filterText = useFilterText(searchText);
  const [isScanning, setIsScanning] = useState(false);
  const { hasInvalidField, reportValidity } = useFieldValidity();

  return (
    <ScreenFrame
      title={t("dailyLogs.recordDay.title")}
      subtitle={pointOfSale.name}
      actions={
        <>
          <RoundButton
            icon="cash-outline"
            label={t("dailyLogs.till.title")}
            onPress={() => router.navigate("/till")}
            testID="record-till"
          />
          <RoundButton
            icon="barcode-outline"
            label={t("dailyLogs.scan")}
            onPress={() => setIsScanning(true)}
            testID="record-scan"
          />
        </>
      }
      footer={
        <LogFooter
          logKey={logKey}
          isReadOnly={dateError !== null}
          hasInvalidField={hasInvalidField}
        />
      }
    >
      <LogList
        logKey={logKey}
        isReadOnly={dateError !== null}
        searchText={filterText}
        onValidityChange={reportValidity}
      >
        <LogDatePills date={date} onChange={setDate} />
        <SearchPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("stock.search")}
          testID="record-search"
        />
        <LogNotices
          logKey={logKey}
          dateError={dateError}
          unsavedDates={unsavedDates}
          onDateChange={setDate}
        />
      </LogList>
      <ScannerModal
        visible={isScanning}
        onScan={setSearchText}
        onClose={() => setIsScanning(false)}
      />
    </ScreenFrame>
  );
}
