import type { Product, StockLevel } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { TagRow } from "@/src/components/ui/TagRow";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";
import { getCopiesLeft } from "@/src/utils/stock/live-stock";

const FIGURE_NAMES = ["received", "sold", "delivered", "returned"] as const;

type Props = { product: Product; level: StockLevel; onOpen: (product: Product) => void };

export const StockRow = memo(function StockRow({ product, level, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const styles = useStyles();
  const copiesLeft = describeCopiesLeft(t, getCopiesLeft(level));
  const isMismatch = level.on_hand < 0;
  const adjustedFigures = (
    [
      { name: "movedIn", count: level.moved, tone: "blue" },
      { name: "movedOut", count: -level.moved, tone: "blue" },
      { name: "damaged", count: level.damaged, tone: "amber" },
      { name: "lost", count: level.lost, tone: "red" },
    ] as const
  ).filter(({ count }) => count > 0);

  return (
    <Panel isCompact onPress={() => onOpen(product)} testID="stock-row">
      <ProductLine
        product={product}
        detail={formatDate(product.edition_date)}
        trailing={
          !isMismatch && <ToneTag tone={level.to_sell > 0 ? "green" : "grey"} label={copiesLeft} />
        }
      />
      <View style={styles.figures}>
        {FIGURE_NAMES.map((name) => (
          <View key={name} accessible style={styles.figure}>
            <Typography variant="strong" testID={`stock-${name}`}>
              {formatCount(level[name])}
            </Typography>
            <Typography variant="caption">{t(`stock.figures.${name}`)}</Typography>
          </View>
        ))}
      </View>
      {adjustedFigures.length > 0 && (
        <TagRow>
          {adjustedFigures.map(({ name, count, tone }) => (
            <ToneTag key={name} tone={tone} label={t(`adjustments.tags.${name}`, { count })} />
          ))}
        </TagRow>
      )}
      {level.reserved > 0 && (
        <Notice
          tone="blue"
          icon="bookmark-outline"
          text={t("reservations.reservedCount", { count: level.reserved })}
          testID="stock-reserved"
        />
      )}
      {level.owed > 0 && (
        <Notice
          tone="blue"
          icon="bicycle-outline"
          text={t("stock.owed", { count: level.owed })}
          testID="stock-owed"
        />
      )}
      {isMismatch && <Notice tone="amber" text={`${copiesLeft}. ${t("stock.mismatchHint")}`} />}
    </Panel>
  );
});

const useStyles = createThemedStyles(({ color, size, space }) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    paddingTop: space.sm,
    borderTopWidth: size.border,
    borderTopColor: color.well,
  },
  figure: { flexGrow: 1, minWidth: "22%", alignItems: "center" },
}));
