import { getToday, type Order } from "@dawnstand/contract";
import { ordersApi } from "@/src/api/orders";
import { getOrderFields, type OrderContent } from "@/src/utils/cart/cart-lines";
import { suggestOrderType } from "@/src/utils/cart/suggest-order-type";
import { areFieldsEqual, type Edit } from "@/src/utils/requests/merge-fields";
import { readClock } from "../clock";
import type { RootState } from "../types";
import type { OrderReference } from "./cart-state";
import { selectCart, selectCartQuantity } from "./slice";

/** Returns the order that the cart would make now, or null if it has no line or point of sale. */
export function readCartContent(state: RootState): OrderContent | null {
  const { lines, posId, type } = selectCart(state);
  if (lines.length === 0 || posId === null) return null;
  const products = lines.map((line) => line.product);
  return {
    lines,
    pos_id: posId,
    type: type ?? suggestOrderType(products, getToday(readClock(state))),
  };
}

export function readCartEdit(state: RootState): Edit {
  const content = readCartContent(state);
  return {
    base: selectCart(state).draft?.base ?? null,
    fields: content ? getOrderFields(content) : {},
  };
}

export function isCartSavedAs(state: RootState, order: Order): boolean {
  return areFieldsEqual(readCartEdit(state).fields, getOrderFields(order));
}

/** Returns the cart's earlier order, unless it is cancelled or has none of the cart's products. */
export function selectOverlappingOrder(state: RootState): OrderReference | null {
  const { earlierOrder } = selectCart(state);
  if (!earlierOrder) return null;
  const order = ordersApi.endpoints.getOrder.select(earlierOrder.id)(state).data;
  if (!order) return earlierOrder;
  const hasCartProduct = order.lines.some((line) => selectCartQuantity(state, line.product_id) > 0);
  return hasCartProduct && order.state !== "cancelled" ? earlierOrder : null;
}
