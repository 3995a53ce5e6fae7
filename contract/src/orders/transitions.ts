import type { OrderErrorCode, OrderState } from "./schemas.ts";

export type OrderAction = "edit" | "delete" | "submit" | "cancel";

/** The state that each vendor action requires. The back office makes every other state change. */
const VENDOR_TRANSITIONS: Record<OrderAction, { from: OrderState; refusal: OrderErrorCode }> = {
  edit: { from: "draft", refusal: "order_not_draft" },
  delete: { from: "draft", refusal: "order_not_draft" },
  submit: { from: "draft", refusal: "order_not_draft" },
  cancel: { from: "submitted", refusal: "order_not_cancellable" },
};

/** Returns why the vendor cannot apply `action` to an order in `state`, or null if they can. */
export function checkOrderAction(state: OrderState, action: OrderAction): OrderErrorCode | null {
  const { from, refusal } = VENDOR_TRANSITIONS[action];
  return state === from ? null : refusal;
}
