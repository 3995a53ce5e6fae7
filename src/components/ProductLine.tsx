import type { Product } from "@dawnstand/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { CoverTile } from "./CoverTile";
import { Typography } from "./Typography";

type Props = {
  product: Pick<Product, "title" | "edition" | "price" | "cover_url">;
  /** Appended to the edition number and the price. */
  detail?: string | null;
  trailing?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

export function ProductLine({ product, detail, trailing, children, testID }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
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
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
}));
