import {
  checkOrderLine,
  getToday,
  LIMITS,
  type CalendarDate,
  type Order,
} from "@dawnstand/contract";
import type { AskCartQuestion, CartConflict } from "@/src/utils/cart/cart-conflict";
import { readClock } from "../clock";
import { selectSelectedPosId } from "../points-of-sale/selection";
import type { AppThunk } from "../types";
import { findLine, type Cart } from "./cart-state";
import {
  cartDraftOpened,
  cartLinesRaised,
  cartPointOfSaleSelected,
  cartSwitched,
  cartTypeSelected,
  selectCart,
  type NewCartLine,
} from "./slice";

interface LineAddition {
  /**
   * `increment` adds to the quantities in the cart, and `minimum` raises them to the given ones.
   * `order` is `minimum` for lines that are an order of their own, so it asks before joining a cart.
   */
  mode: "increment" | "minimum" | "order";
  /** One for each product. */
  lines: readonly NewCartLine[];
  /** Defaults to the cart's point of sale, then to the selected one. */
  posId?: string | null;
}

export type CartAddition = LineAddition | { mode: "draft"; draft: Order };

export type CartAdditionResult =
  { status: "added"; excessLineCount: number } | { status: "cancelled" | "not_orderable" };

const getQuantity = (cart: Cart, line: NewCartLine) => findLine(cart, line.product.id)?.qty ?? 0;

function findConflict(
  cart: Cart,
  addition: CartAddition,
  today: CalendarDate,
): CartConflict | null {
  if (cart.lines.length === 0) return null;
  if (addition.mode === "draft") return cart.draft?.id === addition.draft.id ? null : "otherDraft";

  const { type } = cart;
  const { mode, lines, posId } = addition;
  const newLines = lines.filter((line) => getQuantity(cart, line) === 0);
  if (cart.posId !== null && cart.posId !== posId) return "otherPos";
  if (cart.lines.length >= LIMITS.orderLineCount && newLines.length === lines.length) return "full";
  if (type && newLines.some(({ product }) => checkOrderLine(product, type, today)))
    return "otherType";
  const addsCopies = lines.some((line) => line.qty > getQuantity(cart, line));
  return mode === "order" && addsCopies ? "otherOrder" : null;
}

function applyAddition(addition: CartAddition): AppThunk<CartAdditionResult> {
  return (dispatch, getState) => {
    const cart = selectCart(getState());
    if (addition.mode === "draft") {
      // A draft that is already in the cart may have unsaved changes there.
      if (cart.draft?.id !== addition.draft.id) dispatch(cartDraftOpened(addition.draft));
      return { status: "added", excessLineCount: 0 };
    }

    const lines = addition.lines.map((line) =>
      addition.mode === "increment" ? { ...line, qty: line.qty + getQuantity(cart, line) } : line,
    );
    if (addition.posId) dispatch(cartPointOfSaleSelected(addition.posId));
    dispatch(cartLinesRaised(lines));
    const excessLines = lines.filter((line) => getQuantity(selectCart(getState()), line) === 0);
    return { status: "added", excessLineCount: excessLines.length };
  };
}

/**
 * The one way into the cart. It never lowers a quantity or changes a cart's point of sale, and it
 * leaves out products that are not orderable. `askVendor` decides each `CartConflict`.
 */
export function addToCart(
  request: CartAddition,
  askVendor: AskCartQuestion,
): AppThunk<Promise<CartAdditionResult>> {
  return async (dispatch, getState) => {
    const cart = selectCart(getState());
    const today = getToday(readClock(getState()));
    let addition = request;
    if (request.mode !== "draft") {
      const lines = request.lines.filter(({ product }) => product.orderable);
      if (lines.length === 0) return { status: "not_orderable" };
      const posId = request.posId ?? cart.posId ?? selectSelectedPosId(getState());
      addition = { ...request, lines, posId };
    }

    const conflict = findConflict(cart, addition, today);
    const choice = conflict ? await askVendor(conflict) : "join";
    if (choice === "cancel") return { status: "cancelled" };

    if (choice === "separate" || (cart.lines.length === 0 && cart.inactiveCarts.length > 0)) {
      const { inactiveCarts } = selectCart(getState());
      const matchingCart = inactiveCarts.find((other) => !findConflict(other, addition, today));
      dispatch(cartSwitched(matchingCart?.generation));
    } else if (conflict === "otherType") {
      dispatch(cartTypeSelected("store"));
    }
    return dispatch(applyAddition(addition));
  };
}
