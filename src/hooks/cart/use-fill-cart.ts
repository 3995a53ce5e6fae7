import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/src/hooks/use-toast";
import {
  cartLinesSet,
  cartPointOfSaleSelected,
  selectCart,
  type NewCartLine,
} from "@/src/store/cart/slice";
import { useAppStore } from "@/src/store/hooks";

/**
 * Returns a function that puts `lines` in the cart for the point of sale `posId`. It refuses, and
 * returns false, while the cart holds another point of sale's order.
 */
export function useFillCart() {
  const store = useAppStore();
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (posId: string, lines: NewCartLine[]): boolean => {
      const cart = selectCart(store.getState());
      if (cart.lines.length > 0 && cart.posId !== posId) {
        showToast({ tone: "amber", message: t("suggestions.cartInUse") });
        return false;
      }
      store.dispatch(cartLinesSet(lines));
      store.dispatch(cartPointOfSaleSelected(posId));
      return true;
    },
    [store, t, showToast],
  );
}
