import { clearTypedText } from "../typed-text";
import type { RootState, StartListening } from "../types";
import type { Cart } from "./cart-state";

/** The carts' typed text is stored under this id, by `getCartFieldId`. */
export const CART_FORM_ID = "cart";

export function getCartFieldId(cart: Pick<Cart, "generation">, productId: string): string {
  return `${cart.generation}/${productId}`;
}

function listFieldIds({ cart: activeCart }: RootState): string[] {
  return [activeCart, ...activeCart.inactiveCarts].flatMap((cart) =>
    cart.lines.map((line) => getCartFieldId(cart, line.product.id)),
  );
}

/** Deletes the typed text of a line that leaves its cart, which would return with its product. */
export function startCartTextCleanup(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.cart !== previousState.cart,
    effect: (_action, listener) => {
      const fieldIds = new Set(listFieldIds(listener.getState()));
      const removedIds = listFieldIds(listener.getOriginalState()).filter(
        (id) => !fieldIds.has(id),
      );
      listener.dispatch(clearTypedText(CART_FORM_ID, removedIds));
    },
  });
}
