import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { getDailyAverage, sumSalesTotals, type SalesPoint } from "@/src/utils/sales/sales-series";
import { SelectedDay } from "./SelectedDay";
import { TakingsBars } from "./TakingsBars";

type Props = { series: readonly SalesPoint[] };

/** Touching or dragging over the bars selects a day. */
export function TakingsChart({ series }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { size } = useTheme();
  const styles = useStyles();
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(series.length - 1);
  const [firstPoint, selectedPoint, lastPoint] = [series[0], series[selectedIndex], series.at(-1)];
  if (!firstPoint || !selectedPoint || !lastPoint) return null;

  const total = sumSalesTotals(series).counter_total;
  const dailyAverage = getDailyAverage(total, series.length);
  const range = { from: formatDate(firstPoint.date), to: formatDate(lastPoint.date) };

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX / chartWidth) * series.length);
    if (series[index]) setSelectedIndex(index);
  }

  return (
    <Panel>
      <View>
        <Typography role="heading" variant="overline">
          {t("sales.takings")}
        </Typography>
        <Typography variant="display" testID="sales-total">
          {formatAmount(total)}
        </Typography>
        <Typography variant="caption">
          {t("sales.dailyAverage", { amount: formatAmount(dailyAverage) })}
        </Typography>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("sales.chart", range)}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        testID="sales-chart"
      >
        <TakingsBars series={series} selectedDate={selectedPoint.date} height={size.chart} />
        <View style={styles.axis}>
          <Typography variant="caption">{range.from}</Typography>
          <Typography variant="caption">{range.to}</Typography>
        </View>
      </View>
      <SelectedDay
        point={selectedPoint}
        isFirst={selectedPoint === firstPoint}
        isLast={selectedPoint === lastPoint}
        onStep={(offset) => setSelectedIndex(selectedIndex + offset)}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  axis: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: space.xs,
    pointerEvents: "none",
  },
}));
