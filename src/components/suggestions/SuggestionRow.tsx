import { getWeekday, type Suggestion } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useFormatters } from "@/src/hooks/use-formatters";
import { countCartCopies } from "@/src/store/cart/cart-state";
import { selectCart } from "@/src/store/cart/slice";
import { useAppSelector } from "@/src/store/hooks";
import { describeDemand } from "@/src/utils/suggestions/describe-demand";

type Props = { suggestion: Suggestion; posId: string };

function describeReason(t: TFunction, suggestion: Suggestion): string {
  const { product, already_ordered, expected_allocation } = suggestion;
  return [
    ...describeDemand(t, suggestion, getWeekday(product.edition_date)),
    expected_allocation > 0 && t("suggestions.regularSupply", { copies: expected_allocation }),
    already_ordered > 0 && t("suggestions.alreadyOrdered", { copies: already_ordered }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export const SuggestionRow = memo(function SuggestionRow({ suggestion, posId }: Props) {
  const { product, qty } = suggestion;
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const addToCart = useAddToCart();
  const cartQuantity = useAppSelector((state) =>
    countCartCopies(selectCart(state), posId, product.id),
  );
  const isInCart = cartQuantity >= qty;
  const shownQuantity = isInCart ? cartQuantity : qty - cartQuantity;

  return (
    <Panel isCompact testID="suggestion-row">
      <ProductLine
        product={product}
        trailing={
          <PillButton
            isCompact
            variant={isInCart ? "primary" : "outline"}
            icon={isInCart ? "checkmark" : "add"}
            label={formatCount(shownQuantity)}
            aria-label={t(isInCart ? "suggestions.inCart" : "suggestions.add", {
              qty: shownQuantity,
              title: product.title,
            })}
            onPress={() => void addToCart({ mode: "minimum", posId, lines: [suggestion] })}
            testID="suggestion-add"
          />
        }
      >
        <Typography variant="label">{formatDate(product.edition_date, "compact")}</Typography>
        {cartQuantity > 0 && !isInCart && (
          <Typography variant="label" color="accent">
            {t("products.inCart", { count: cartQuantity })}
          </Typography>
        )}
      </ProductLine>
      <Typography variant="caption">{describeReason(t, suggestion)}</Typography>
    </Panel>
  );
});
