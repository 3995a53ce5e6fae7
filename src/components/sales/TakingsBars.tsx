import { parseCents, type CalendarDate } from "@dawnstand/contract";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { SalesPoint } from "@/src/utils/sales/sales-series";

type Props = { series: readonly SalesPoint[]; selectedDate: CalendarDate; height: number };

/** Decorative: the parent carries the accessible description. */
export function TakingsBars({ series, selectedDate, height }: Props) {
  const styles = useStyles();
  const getCents = (point: SalesPoint) => Number(parseCents(point.counter_total));
  const maxCents = Math.max(1, ...series.map(getCents));

  return (
    <View aria-hidden style={[styles.chart, { height }]}>
      {series.map((point) => (
        <View key={point.date} style={styles.column}>
          <View
            style={[
              styles.bar,
              point.date === selectedDate ? styles.selected : styles.unselected,
              { height: (height * getCents(point)) / maxCents },
            ]}
            testID="takings-bar"
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, opacity, space }) => ({
  chart: { flexDirection: "row", pointerEvents: "none" },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "72%", minHeight: space.xs, borderRadius: space.xs },
  selected: { backgroundColor: color.accent },
  unselected: { backgroundColor: color.softInk, opacity: opacity.disabled },
}));
