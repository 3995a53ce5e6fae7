import { clearTypedText } from "../typed-text";
import type { StartListening } from "../types";

/** The cart's typed text is stored under this id, by product id. */
export const CART_FORM_ID = "cart";

/** Deletes the typed text of a line that leaves the cart, which would return with its product. */
export function startCartTextCleanup(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.cart.lines !== previousState.cart.lines,
    effect: (_action, listener) => {
      const productIds = new Set(listener.getState().cart.lines.map((line) => line.product.id));
      const previousIds = listener.getOriginalState().cart.lines.map((line) => line.product.id);
      const removedIds = previousIds.filter((id) => !productIds.has(id));
      listener.dispatch(clearTypedText(CART_FORM_ID, removedIds));
    },
  });
}
