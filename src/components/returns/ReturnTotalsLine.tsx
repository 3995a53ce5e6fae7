import type { ReturnTotals } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { totals: ReturnTotals; testID?: string };

export function ReturnTotalsLine({ totals, testID }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.row} testID={testID}>
      <Typography variant="heading">
        {t("common.copyCount", { count: totals.copyCount })}
      </Typography>
      <Typography variant="label" color="softInk">
        {t("returns.coverValue", { amount: formatAmount(totals.coverValue) })}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
}));
