import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { CartLine } from "@/src/utils/cart/cart-lines";
import { describeTitles } from "@/src/utils/orders/describe-order";

const LISTED_CHANGE_COUNT = 2;

export function PriceChangeNotice({ lines }: { lines: readonly CartLine[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const changes = lines.flatMap(({ product: { title, price }, previousPrice }) =>
    previousPrice
      ? t("orders.cart.priceChange", {
          title,
          from: formatAmount(previousPrice),
          to: formatAmount(price),
        })
      : [],
  );
  if (changes.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon="pricetag-outline"
      text={t("orders.cart.pricesChanged", {
        count: changes.length,
        changes: describeTitles(t, changes.slice(0, LISTED_CHANGE_COUNT), changes.length),
      })}
      testID="cart-price-change"
    />
  );
}
