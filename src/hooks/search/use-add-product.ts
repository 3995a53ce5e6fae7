import type { Product } from "@dawnstand/contract";
import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { useRecentSearches } from "./use-recent-searches";

/** Returns a function that adds one copy, opens the cart and records `searchText` as a recent search. */
export function useAddProduct(searchText?: string) {
  const addToCart = useAddToCart();
  const openCart = useOpenScreen("cart");
  const { addSearch } = useRecentSearches();

  return useCallback(
    async (product: Product) => {
      addSearch(searchText);
      Keyboard.dismiss();
      if (await addToCart({ mode: "increment", lines: [{ product, qty: 1 }] })) openCart();
    },
    [addSearch, addToCart, openCart, searchText],
  );
}
