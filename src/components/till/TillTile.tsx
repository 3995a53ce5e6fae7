import type { Product } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StockCountButton } from "@/src/components/stock/StockCountButton";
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
  onSell: (product: Product, qty: number) => Promise<void>;
};

export const TillTile = memo(function TillTile(props: Props) {
  const { product, soldCount, receivedCount, copiesLeft, isDaily, onSell } = props;
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const styles = useStyles();
  const isCountable = isDaily && receivedCount > 0;

  // The count button is a sibling of the tile, since a button cannot contain another.
  return (
    <View style={styles.fill} testID="till-tile">
      <Panel
        isCompact
        onPress={() => void onSell(product, 1)}
        style={styles.fill}
        testID="till-sell"
      >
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
          <View style={[styles.details, isCountable && styles.besideButton]}>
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
      {isCountable && (
        <View style={styles.countButton}>
          <StockCountButton
            title={product.title}
            availableCount={copiesLeft + soldCount}
            onCount={(countedSales) => void onSell(product, countedSales - soldCount)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ size, space }) => ({
  fill: { flexGrow: 1 },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  figures: { flexGrow: 1, alignItems: "flex-end" },
  details: { marginTop: "auto", paddingTop: space.xs },
  besideButton: { paddingRight: size.touch },
  countButton: { position: "absolute", right: space.sm, bottom: space.sm },
}));
