import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SyncStatusTag } from "@/src/components/outbox/SyncStatusTag";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useSaleWarning } from "@/src/hooks/till/use-sale-warning";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { listCustomerItems, type TillSession } from "@/src/store/till/till-session";

type Props = { logKey: DailyLogKey; session: TillSession; onUndo: () => void };

export function LastSale({ logKey, session, onUndo }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const product = session.soldProducts.at(-1);
  const row = useAppSelector(
    (state) => product && selectDailyLog(state, logKey).rows.get(product.id),
  );
  const warning = useSaleWarning(logKey, listCustomerItems(session));
  const saleText = product && t("dailyLogs.till.added", { title: product.title });
  const soldText = row && t("sales.soldCount", { count: row.counter_sold });
  useAnnouncement(soldText && [saleText, soldText, warning].filter(Boolean).join(", "));

  return (
    <>
      {warning && <Notice tone="amber" text={warning} testID="till-warning" />}
      <View style={styles.row}>
        <Typography
          variant={product ? "label" : "caption"}
          numberOfLines={2}
          style={styles.text}
          testID="till-last-sale"
        >
          {saleText ?? t("dailyLogs.till.hint")}
        </Typography>
        {row && <SyncStatusTag status={row.syncStatus} testID="till-status" />}
        <PillButton
          label={t("dailyLogs.till.undo")}
          icon="arrow-undo-outline"
          variant="text"
          isCompact
          disabled={!product}
          onPress={onUndo}
          style={styles.undo}
          testID="till-undo"
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, marginVertical: -space.xs },
  text: { flex: 1 },
  undo: { marginRight: -space.md },
}));
