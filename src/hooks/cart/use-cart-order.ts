import {
  checkOrderLine,
  checkOrderLineCount,
  LIMITS,
  type OrderErrorCode,
} from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useTranslation } from "react-i18next";
import { useGetCartProductsQuery } from "@/src/api/products";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useInvalidFieldIds } from "@/src/hooks/quantities/use-typed-text";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { useToday } from "@/src/hooks/use-clock";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { selectCart } from "@/src/store/cart/slice";
import { CART_FORM_ID, getCartFieldId } from "@/src/store/cart/typed-quantities";
import { useAppSelector } from "@/src/store/hooks";
import { suggestOrderType } from "@/src/utils/cart/suggest-order-type";

/** Returns the order that the cart would make: its defaults resolved and its rules checked. */
export function useCartOrder() {
  const { t } = useTranslation();
  const today = useToday();
  const cart = useAppSelector(selectCart);
  const { openPointsOfSale } = useSelectedPointOfSale();
  const invalidFieldIds = useInvalidFieldIds(CART_FORM_ID);

  const products = cart.lines.map((line) => line.product);
  const productIds = products.slice(0, LIMITS.pageSize).map(({ id }) => id);
  useImmediateRefetch(
    useGetCartProductsQuery(productIds.length > 0 ? productIds.sort() : skipToken),
  );

  const suggestedType = suggestOrderType(products, today);
  const type = cart.type ?? suggestedType;
  const pointOfSale = openPointsOfSale.find(({ id }) => id === cart.posId);

  const lineErrors = new Map<string, OrderErrorCode>();
  for (const product of products) {
    const errorCode = checkOrderLine(product, type, today);
    if (errorCode) lineErrors.set(product.id, errorCode);
  }

  function getInvalidReason(): string | null {
    const lineCountError = checkOrderLineCount(cart.lines.length);
    if (lineCountError) return translateErrorCode(t, lineCountError);
    if (!pointOfSale) return t("orders.cart.needsPointOfSale");
    return lineErrors.size > 0 ? t("orders.cart.fixLines") : null;
  }

  return {
    ...cart,
    type,
    suggestedType,
    pointOfSale,
    lineErrors,
    /** The product of the first line whose typed quantity is not valid. */
    invalidQuantityId: products.find(({ id }) => invalidFieldIds.includes(getCartFieldId(cart, id)))
      ?.id,
    invalidReason: getInvalidReason(),
  };
}

export type CartOrder = ReturnType<typeof useCartOrder>;
