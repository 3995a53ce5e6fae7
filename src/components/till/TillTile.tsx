import type { Product } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";

type Props = {
  product: Product;
  soldCount: number;
  receivedCount: number;
  copiesLeft: number;
  isDaily: boolean;
  onSell: (product: Product) => Promise<void>;
};

export const TillTile = memo(function TillTile(props: Props) {
  const { product, soldCount, receivedCount, copiesLeft, isDaily, onSell } = props;
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.fill} testID="till-tile">
      <Panel isCompact onPress={() => void onSell(product)} style={styles.fill} testID="till-sell">
        <View style={styles.top}>
          <CoverTile title={product.title} coverUrl={product.cover_url} />
          <View style={styles.figures}>
            <Typography variant="heading">{formatAmount(product.price)}</Typography>
            <Typography variant="label" color={soldCount > 0 ? "accent" : "softInk"}>
              {t("sales.soldCount", { count: soldCount })}
            </Typography>
          </View>
        </View>
        <View style={styles.fill}>
          <Typography variant="strong" numberOfLines={2}>
            {product.title}
          </Typography>
          <View style={styles.details}>
            <Typography variant="caption">
              {isDaily
                ? formatDate(product.edition_date)
                : t("common.edition", { edition: product.edition })}
            </Typography>
            {(receivedCount > 0 || copiesLeft < 0) && (
              <Typography variant="caption" color={copiesLeft < 0 ? "amber" : "softInk"}>
                {describeCopiesLeft(t, copiesLeft)}
              </Typography>
            )}
          </View>
        </View>
      </Panel>
    </View>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  fill: { flexGrow: 1 },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  figures: { flexGrow: 1, alignItems: "flex-end" },
  details: { marginTop: "auto", paddingTop: space.xs },
}));
