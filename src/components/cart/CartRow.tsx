import { sumQuantities } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import type { Cart } from "@/src/store/cart/cart-state";
import { describeTitles } from "@/src/utils/orders/describe-order";

const LISTED_TITLE_COUNT = 2;

type Props = { cart: Cart; onPress?: () => void; testID?: string };

/** A cart in one row: its point of sale, its copies and its first titles. */
export function CartRow({ cart: { posId, lines }, onPress, testID }: Props) {
  const { t } = useTranslation();
  const pointOfSale = useSelectedPointOfSale().pointsOfSale.find(({ id }) => id === posId);
  const titles = [...new Set(lines.map(({ product }) => product.title))];
  const summary = [
    t("common.copyCount", { count: sumQuantities(lines) }),
    describeTitles(t, titles.slice(0, LISTED_TITLE_COUNT), titles.length),
  ];

  return (
    <MenuRow
      icon="cart-outline"
      title={pointOfSale?.name ?? t("orders.cart.title")}
      subtitle={summary.join(" · ")}
      onPress={onPress}
      testID={testID}
    />
  );
}
