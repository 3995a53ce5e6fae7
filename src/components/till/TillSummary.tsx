import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/src/components/ui/Notice";
import { Typography } from "@/src/components/ui/Typography";
import type { Till } from "@/src/hooks/till/use-till";
import { useTillSession } from "@/src/hooks/till/use-till-session";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { getCustomerTotal } from "@/src/store/till/till-session";
import { calculateChange } from "@/src/utils/till/cash";
import { LastSale } from "./LastSale";
import { TenderButtons } from "./TenderButtons";

const FAILURE_KEYS = {
  unknown_code: "dailyLogs.unknownCode.title",
  storage_failed: "errorCodes.storage_failed",
} as const;

type Props = { till: Till; logKey: DailyLogKey };

export function TillSummary({ till, logKey }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const session = useTillSession(logKey);
  const { itemCount, payment } = session;
  const total = getCustomerTotal(session);

  const totalText =
    itemCount > 0
      ? t("dailyLogs.till.customerTotal", { count: itemCount, amount: formatAmount(total) })
      : t("dailyLogs.till.nextCustomer");
  const changeText =
    payment &&
    t("dailyLogs.till.change", {
      amount: formatAmount(calculateChange(payment.total, payment.tendered)),
    });
  useAnnouncement(changeText);

  return (
    <>
      {till.failure && (
        <Notice tone="red" text={t(FAILURE_KEYS[till.failure])} testID="till-failure" />
      )}
      <LastSale logKey={logKey} session={session} onUndo={() => void till.undoLastSale()} />
      <View style={styles.totals}>
        <Typography
          variant="title"
          color={payment ? "green" : "ink"}
          style={styles.customer}
          testID="till-customer"
        >
          {changeText ?? totalText}
        </Typography>
        <DayTotal logKey={logKey} />
      </View>
      <TenderButtons
        total={total}
        disabled={itemCount === 0}
        onTender={(amount) => void till.takePayment(amount)}
      />
    </>
  );
}

function DayTotal({ logKey }: Pick<Props, "logKey">) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const dayTotal = useAppSelector((state) => selectDailyLog(state, logKey).salesTotal);
  return (
    <View accessible style={styles.day}>
      <Typography variant="caption">{t("today.salesToday")}</Typography>
      <Typography variant="label" color="softInk" testID="till-total">
        {formatAmount(dayTotal)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  totals: { flexDirection: "row", alignItems: "center", gap: space.sm },
  customer: { flex: 1 },
  day: { alignItems: "flex-end" },
}));
