import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SyncStatusTag } from "@/src/components/outbox/SyncStatusTag";
import { CounterTotal } from "@/src/components/record-day/CounterTotal";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import type { Till } from "@/src/hooks/till/use-till";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";

const FAILURE_KEYS = {
  unknown_code: "dailyLogs.unknownCode.title",
  storage_failed: "errorCodes.storage_failed",
} as const;

type Props = { till: Till; logKey: DailyLogKey };

export function TillSummary({ till, logKey }: Props) {
  const { lastSold, failure } = till;
  const { t } = useTranslation();
  const styles = useStyles();
  const log = useAppSelector((state) => selectDailyLog(state, logKey));
  const row = lastSold && log.rows.get(lastSold.id);
  const lastSaleText = lastSold && t("dailyLogs.till.added", { title: lastSold.title });
  useAnnouncement(row && `${lastSaleText}, ${t("sales.soldCount", { count: row.counter_sold })}`);

  return (
    <>
      {failure && <Notice tone="red" text={t(FAILURE_KEYS[failure])} testID="till-failure" />}
      <View style={styles.lastSale}>
        <Typography
          variant={lastSold ? "label" : "caption"}
          numberOfLines={1}
          style={styles.text}
          testID="till-last-sale"
        >
          {lastSaleText ?? t("dailyLogs.till.hint")}
        </Typography>
        {row && <SyncStatusTag status={row.syncStatus} testID="till-status" />}
      </View>
      <CounterTotal total={log.salesTotal} testID="till-total">
        <PillButton
          label={t("dailyLogs.till.undo")}
          icon="arrow-undo-outline"
          variant="outline"
          disabled={!lastSold}
          onPress={() => void till.undoLastSale()}
          testID="till-undo"
        />
      </CounterTotal>
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  lastSale: { minHeight: space.xl, flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flex: 1 },
}));
