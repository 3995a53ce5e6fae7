import type { SalesTotals } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { totals: SalesTotals };

export function SchemeComparison({ totals }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const styles = useStyles();
  const copyCount = totals.counter_sold + totals.subscription_delivered;
  const schemes = [
    { name: "counter", count: totals.counter_sold, amount: totals.counter_total },
    {
      name: "subscription",
      count: totals.subscription_delivered,
      amount: totals.subscription_total,
    },
  ] as const;

  return (
    <Panel>
      <Typography role="heading" variant="overline">
        {t("sales.schemes.title")}
      </Typography>
      <ProgressBar
        value={totals.counter_sold}
        max={copyCount}
        label={t("sales.schemes.counterShare")}
      />
      {schemes.map(({ name, count, amount }) => (
        <View key={name} style={styles.row} testID={`sales-${name}`}>
          <View style={[styles.swatch, styles[name]]} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Typography variant="strong">{t(`sales.${name}`)}</Typography>
              <Typography variant="strong">{formatAmount(amount)}</Typography>
            </View>
            <Typography variant="caption">
              {`${t("common.copyCount", { count })} · ${formatPercent(count / copyCount)}`}
            </Typography>
          </View>
        </View>
      ))}
      <Typography variant="caption">{t("sales.schemes.note")}</Typography>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  swatch: { width: space.lg, height: space.lg, borderRadius: corner.pill },
  counter: { backgroundColor: color.accent },
  subscription: {
    backgroundColor: color.well,
    borderWidth: size.border,
    borderColor: color.softInk,
  },
}));
