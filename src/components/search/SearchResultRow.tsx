import type { Product, ProductKind } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { TagRow } from "@/src/components/ui/TagRow";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { selectCartQuantity } from "@/src/store/cart/slice";
import { useAppSelector } from "@/src/store/hooks";
import type { Tone } from "@/src/theme";
import { describeEdition } from "@/src/utils/orders/describe-order";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";

const KIND_TONES: Record<ProductKind, Tone> = {
  current: "green",
  replacement: "amber",
  future: "blue",
};

type Props = {
  product: Product;
  copiesLeft: number | undefined;
  onAdd: (product: Product) => Promise<void>;
};

export const SearchResultRow = memo(function SearchResultRow({
  product,
  copiesLeft,
  onAdd,
}: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const cartQuantity = useAppSelector((state) => selectCartQuantity(state, product.id));

  return (
    <ProductLine
      product={product}
      detail={formatDate(product.edition_date)}
      action={
        product.orderable && (
          <RoundButton
            icon="add"
            variant="accent"
            label={t("products.add", { name: describeEdition(t, product) })}
            onPress={() => void onAdd(product)}
            testID="product-add"
          />
        )
      }
      testID="product-row"
    >
      <TagRow>
        <ToneTag tone={KIND_TONES[product.kind]} label={t(`products.kinds.${product.kind}`)} />
        {!product.orderable && <ToneTag tone="grey" label={t("errorCodes.not_orderable")} />}
        {copiesLeft !== undefined && (
          <Typography variant="caption">{describeCopiesLeft(t, copiesLeft)}</Typography>
        )}
        {cartQuantity > 0 && (
          <Typography variant="label" color="accent">
            {t("products.inCart", { count: cartQuantity })}
          </Typography>
        )}
      </TagRow>
    </ProductLine>
  );
});
