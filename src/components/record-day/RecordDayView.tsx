import { checkLogDate, type PointOfSale } from "@dawnstand/contract";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { PillButton } from "@/src/components/ui/PillButton";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useLogDate } from "@/src/hooks/record-day/use-log-date";
import type { RevealRequest } from "@/src/hooks/ui/use-row-reveal";
import { useClock } from "@/src/hooks/use-clock";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { logDraft } from "@/src/store/record-day/log-drafts";
import { LogDatePills } from "./LogDatePills";
import { LogFooter } from "./LogFooter";
import { LogList } from "./LogList";
import { LogNotices } from "./LogNotices";

type Props = { pointOfSale: PointOfSale };

export function RecordDayView({ pointOfSale }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, setDate } = useLogDate(logDraft, pointOfSale.id);
  const logKey = useMemo(() => ({ pos_id: pointOfSale.id, date }), [pointOfSale.id, date]);
  const dateError = checkLogDate(date, useClock());
  const [searchText, setSearchText] = useState("");
  const [isScanning, setIsScanning] = useState(false);
  const [revealRequest, setRevealRequest] = useState<RevealRequest>();

  function showRow(productId: string) {
    setSearchText("");
    setRevealRequest({ rowId: productId });
  }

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
      footer={<LogFooter logKey={logKey} isReadOnly={dateError !== null} onShowRow={showRow} />}
    >
      <LogList
        logKey={logKey}
        isReadOnly={dateError !== null}
        searchText={searchText}
        revealRequest={revealRequest}
      >
        <LogDatePills date={date} onChange={setDate} />
        <View style={styles.controls}>
          <View style={styles.search}>
            <FilterPill
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("stock.search")}
              testID="record-search"
            />
          </View>
          {dateError === null && (
            <PillButton
              label={t("shelfCount.open")}
              aria-label={t("shelfCount.title")}
              icon="albums-outline"
              variant="outline"
              isCompact
              onPress={() => router.navigate({ pathname: "/shelf-count", params: { date } })}
              testID="record-count"
            />
          )}
        </View>
        <LogNotices
          draft={logDraft}
          logKey={logKey}
          dateError={dateError}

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

const useStyles = createThemedStyles(({ space }) => ({
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  search: { flex: 1, minWidth: "55%" },
}));
