import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TakingsBars } from "@/src/components/sales/TakingsBars";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { PulseBlock } from "@/src/components/ui/PulseBlock";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useSalesSeries } from "@/src/hooks/sales/use-sales-series";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { describeSalesCounts } from "@/src/utils/sales/describe-sales-counts";
import { sumSalesTotals } from "@/src/utils/sales/sales-series";

const CHART_DAY_COUNT = 7;

type Props = { posId: string };

export function SalesTodayCard({ posId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel>
      <SalesSummary posId={posId} />
      <View style={styles.actions}>
        <PillButton
          label={t("dailyLogs.recordDay.title")}
          icon="create-outline"
          onPress={() => router.navigate("/record-day")}
          style={styles.mainAction}
          testID="today-record-day"
        />
        <PillButton
          label={t("dailyLogs.till.title")}
          icon="cash-outline"
          variant="outline"
          onPress={() => router.navigate("/till")}
          style={styles.action}
          testID="today-till"
        />
      </View>
    </Panel>
  );
}

function SalesSummary({ posId }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { size } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const { log, query: logQuery } = useDailyLog(posId, today);
  const { series, query } = useSalesSeries(posId, CHART_DAY_COUNT);
  const totals = sumSalesTotals(series.filter((point) => point.date === today));
  const weekTotal = sumSalesTotals(series).counter_total;
  const isKnown = log.isLoaded || log.rows.size > 0 || query.currentData !== undefined;

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Typography role="heading" variant="overline">
          {t("today.salesToday")}
        </Typography>
        {!isKnown && !logQuery.isError && <PulseBlock height={size.control} />}
        {!isKnown && logQuery.isError && (
          <Typography color="softInk">{t("common.loadFailure.title")}</Typography>
        )}
        {isKnown && (
          <>
            <Typography variant="display" testID="today-sales-total">
              {formatAmount(totals.counter_total)}
            </Typography>
            <Typography variant="caption" testID="today-sales-counts">
              {describeSalesCounts(t, totals)}
            </Typography>
          </>
        )}
      </View>
      <Touchable
        aria-label={t("today.weekChart", { amount: formatAmount(weekTotal) })}
        onPress={() => router.navigate("/sales")}
        style={styles.chart}
        testID="today-chart"
      >
        <TakingsBars series={series} selectedDate={today} height={size.miniChart} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: space.sm },
  figures: { flexGrow: 3, maxWidth: "100%" },
  chart: { flexGrow: 1, flexBasis: "34%" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  mainAction: { flexGrow: 8 },
  action: { flexGrow: 1 },
}));
