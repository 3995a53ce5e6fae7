import type { Order } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import type { ConflictText } from "@/src/hooks/requests/use-versioned-save";
import { readCartContent } from "@/src/store/cart/cart-order";
import { useAppStore } from "@/src/store/hooks";
import { groupLinesByProduct, type OrderContent } from "@/src/utils/cart/cart-lines";
import { describeEdition } from "@/src/utils/orders/describe-order";

/** Returns a function that describes the field `key` of the cart and of its `stored` draft. */
export function useCartConflictText() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { pointsOfSale } = useSelectedPointOfSale();

  function describeValue({ pos_id, type, lines }: OrderContent, key: string): string {
    if (key === "type") return t(`orders.types.${type}`);
    if (key === "pos_id") {
      return (
        pointsOfSale.find(({ id }) => id === pos_id)?.name ?? t("orders.cart.otherPointOfSale")
      );
    }
    const line = groupLinesByProduct(lines).get(key);
    if (!line) return t("orders.cart.lineRemoved");
    return [t("common.copyCount", { count: line.qty }), line.note].filter(Boolean).join(" · ");
  }

  return (key: string, stored: Order): ConflictText => {
    const cart = readCartContent(store.getState()) ?? { ...stored, lines: [] };
    const line = [...cart.lines, ...stored.lines].find(({ product }) => product.id === key);
    const fieldLabel = t(key === "type" ? "orders.typeLabel" : "orders.cart.deliverTo");
    return {
      label: line ? describeEdition(t, line.product) : fieldLabel,
      mine: describeValue(cart, key),
      theirs: describeValue(stored, key),
    };
  };
}
