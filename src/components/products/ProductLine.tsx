import type { Product } from "@dawnstand/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Typography } from "@/src/components/ui/Typography";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  product: Pick<Product, "title" | "edition" | "price" | "cover_url">;
  /** Appended to the edition number and the price. */
  detail?: string | null;
  /** Beside the title, or below it with large text. */
  trailing?: ReactNode;
  /** A round button, which stays beside the title. */
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

export function ProductLine({ product, detail, trailing, action, children, testID }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const edition = t("common.edition", { edition: product.edition });
  const caption = [edition, formatAmount(product.price), detail].filter(Boolean).join(" · ");

  return (
    <View style={styles.row} testID={testID}>
      <CoverTile title={product.title} coverUrl={product.cover_url} />
      <View style={styles.texts}>
        <Typography variant="strong" numberOfLines={3}>
          {product.title}
        </Typography>
        <Typography variant="caption">{caption}</Typography>
        {children}
        {trailing && isLargeText && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {trailing && !isLargeText && <View style={styles.trailing}>{trailing}</View>}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  stacked: { alignItems: "flex-end" },
  trailing: { maxWidth: "40%" },
}));
