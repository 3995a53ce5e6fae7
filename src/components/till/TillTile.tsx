import type { DailyLogKey, Product, StockSnapshot } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useTileFigures } from "@/src/hooks/till/use-tile-figures";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";

type Props = {
  logKey: DailyLogKey;
  product: Product;
  snapshot: StockSnapshot | undefined;
  edition: string;
  /** Tells the publication from another with the same title. */
  qualifier: string | undefined;
  onSell: (product: Product) => Promise<void>;
};

export const TillTile = memo(function TillTile(props: Props) {
  const { logKey, product, snapshot, edition, qualifier, onSell } = props;
  const { soldCount, copiesLeft } = useTileFigures(logKey, product.id, snapshot);
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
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
          {qualifier ? (
            <Typography variant="label" color="softInk" numberOfLines={3}>
              {qualifier}
            </Typography>
          ) : null}
          <View style={styles.details}>
            <Typography variant="caption">{edition}</Typography>
            {copiesLeft !== undefined && (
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
