import { sumQuantities, getCoverValue, type Product } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { lines: readonly { qty: number; product: Product }[] };

export function OrderTotals({ lines }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.row} testID="order-totals">
      <Typography variant="label" color="softInk" style={styles.label}>
        {t("orders.copiesAtCoverPrice", { count: sumQuantities(lines) })}
      </Typography>
      <Typography variant="heading">{formatAmount(getCoverValue(lines))}</Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, marginHorizontal: space.xs },
  label: { flex: 1 },
}));
