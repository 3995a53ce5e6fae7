import { selectSelectedPosId } from "../points-of-sale/selection";
import type { StartListening } from "../types";
import { cartPointOfSaleSelected } from "./slice";

/** Gives a cart the selected point of sale with its first line, so that a later switch leaves it. */
export function startCartDestination(startListening: StartListening): void {
  startListening({
    predicate: (_action, { cart, session }) =>
      cart.posId === null && cart.lines.length > 0 && session.status === "signed_in",
    effect: (_action, listener) => {
      const posId = selectSelectedPosId(listener.getState());
      if (posId) listener.dispatch(cartPointOfSaleSelected(posId));
    },
  });
}
