import { getCoverValue, orderSchema, type Order, type OrderUpdate } from "@dawnstand/contract";
import { cacheOrder } from "@/src/api/orders";
import type { OnlineWrite, SavedWrite } from "../requests/online-write";
import { selectIsSaving, selectIsUnconfirmed } from "../requests/pending-writes";
import type { AppThunk, RootState } from "../types";
import { isCartSavedAs, readCartContent, selectOverlappingOrder } from "./cart-order";
import { cartCleared, cartDraftRebased, cartOrderSubmitted, cartSent, selectCart } from "./slice";

export const CART_WRITE_ID = "cart";

interface OrderSave {
  /** The draft to update, or undefined to create an order. */
  draftId: string | undefined;
  body: OrderUpdate;
}

/** Returns null when the cart is empty, or when it could order an earlier order's copies again. */
export function buildOrderSave(state: RootState, submit: boolean): OrderSave | null {
  const content = readCartContent(state);
  if (!content || selectOverlappingOrder(state)) return null;
  const { draft } = selectCart(state);
  const lines = content.lines.map(({ product, qty, note }) => ({
    product_id: product.id,
    qty,
    note,
  }));
  const expectedValue = submit ? getCoverValue(content.lines) : undefined;
  return {
    draftId: draft?.id,
    body: {
      ...content,
      lines,
      submit,
      version: draft?.version,
      expected_cover_value: expectedValue,
    },
  };
}

/** The vendor may have edited, emptied or replaced the cart since it was sent. */
function reconcileCart({ written, record }: SavedWrite<Order>): AppThunk {
  return (dispatch, getState) => {
    dispatch(cacheOrder(record));
    const cart = selectCart(getState());
    if (cart.draft && cart.draft.id !== record.id) return;

    if (record.state === "draft") {
      if (cart.sentGeneration !== cart.generation) return;
      dispatch(cartDraftRebased({ order: written, incomingKeys: [] }));
    } else if (record.state !== "cancelled" && isCartSavedAs(getState(), written)) {
      dispatch(cartCleared());
    } else {
      dispatch(cartOrderSubmitted(record));
    }
  };
}

export const cartWrite: OnlineWrite<OrderSave, Order> = {
  name: "cart",
  createRequest: ({ draftId, body }) =>
    draftId
      ? { url: `/orders/${draftId}`, method: "PUT", body }
      : { url: "/orders", method: "POST", body },
  schema: orderSchema,
  // A refusal refetches too, so that the vendor sees the state or the product that caused it.
  getTags: () => ["Order", "Product", "Suggestion", "Tasks"],
  getRecordUrl: ({ id }) => `/orders/${id}`,
  prepareSend: (dispatch) => dispatch(cartSent()),
  applySaved: reconcileCart,
  describeSaved: (t, { record: { number, state } }) => {
    if (state === "draft") return t("orders.cart.draftSaved", { number });
    return t(state === "cancelled" ? "orders.cancel.done" : "orders.confirm.submitted", { number });
  },
  describeNotSaved: (t) => t("writes.notReceived.order"),
};

/** A sent cart stays active until its result is known, because `reconcileCart` reads only that one. */
export function selectCanSwitchCart(state: RootState): boolean {
  const scope = { kindName: cartWrite.name, id: CART_WRITE_ID };
  return !selectIsSaving(state, scope) && !selectIsUnconfirmed(state, scope);
}
