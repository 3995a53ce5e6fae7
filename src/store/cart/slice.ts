import { LIMITS, type Order, type OrderType, type Product } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { getOrderFields, groupLinesByProduct, type CartLine } from "@/src/utils/cart/cart-lines";
import { definePersistence } from "../persistence/slice-persistence";
import type { RootState } from "../types";
import {
  allocateCart,
  cartStateSchema,
  copyActiveCart,
  countCartCopies,
  findLine,
  initialCartState,
  replaceActiveCart,
  type Cart,
  type CartState,
  type OrderReference,
} from "./cart-state";

export type NewCartLine = { product: Product; qty: number; note?: string | null };

export const cartPersistence = definePersistence({
  name: "cart",
  scope: "input",
  version: 1,
  schema: cartStateSchema,
});

function createDraftReference(order: Order): Cart["draft"] {
  return {
    id: order.id,
    number: order.number,
    version: order.version,
    base: getOrderFields(order),
  };
}

function raiseLine(cart: Cart, { product, qty, note = null }: NewCartLine): CartLine {
  const line = findLine(cart, product.id) ?? { product, qty: 1, note };
  return { ...line, qty: Math.max(line.qty, Math.min(qty, LIMITS.orderLineQuantity)) };
}

export const cartSlice = createSlice({
  name: "cart",
  initialState: initialCartState,
  reducers: {
    /**
     * Raises each product's line to the given quantity and moves it to the start. Lines past an
     * order's limit go to inactive carts. Repeating it changes nothing. Only `addToCart` dispatches it.
     */
    cartLinesRaised(cart, { payload }: PayloadAction<NewCartLine[]>) {
      const lines = payload.map((line) => raiseLine(cart, line));
      const excessLines = lines
        .filter(({ product }) => !findLine(cart, product.id))
        .slice(Math.max(0, LIMITS.orderLineCount - cart.lines.length));
      const productIds = new Set(lines.map(({ product }) => product.id));
      cart.lines = [
        ...lines.filter((line) => !excessLines.includes(line)),
        ...cart.lines.filter(({ product }) => !productIds.has(product.id)),
      ];

      const { posId } = cart;
      const queue = excessLines.filter(({ product }) => !countCartCopies(cart, posId, product.id));
      while (queue.length > 0) {
        const nextLines = queue.splice(0, LIMITS.orderLineCount);
        cart.inactiveCarts.unshift({ ...allocateCart(cart), posId, lines: nextLines });
      }
    },
    cartLineChanged(
      cart,
      action: PayloadAction<{ productId: string; qty?: number; note?: string }>,
    ) {
      const { productId, ...changes } = action.payload;
      const line = findLine(cart, productId);
      if (line) Object.assign(line, changes);
    },
    cartLineRemoved(cart, { payload: productId }: PayloadAction<string>) {
      cart.lines = cart.lines.filter((line) => line.product.id !== productId);
      if (cart.lines.length > 0) return;
      // The earlier order still has its copies when a line is added again.
      replaceActiveCart(cart, { ...allocateCart(cart), earlierOrder: cart.earlierOrder });
    },
    /** A requested product that the catalog no longer has becomes not orderable. */
    cartProductsRefreshed(
      cart,
      { payload }: PayloadAction<{ requestedIds: string[]; products: Product[] }>,
    ) {
      for (const productId of payload.requestedIds) {
        const line = findLine(cart, productId);
        const product = payload.products.find(({ id }) => id === productId);
        if (!line) continue;
        if (product && product.price !== line.product.price)
          line.previousPrice = line.product.price;
        Object.assign(line.product, product ?? { orderable: false });
      }
    },
    cartTypeSelected(cart, { payload }: PayloadAction<OrderType>) {
      cart.type = payload;
    },
    cartPointOfSaleSelected(cart, { payload }: PayloadAction<string>) {
      cart.posId = payload;
    },
    cartSent(cart) {
      cart.sentGeneration = cart.generation;
    },
    /** Makes `order` the draft that the cart updates, and copies its fields `incomingKeys`. */
    cartDraftRebased(cart, action: PayloadAction<{ order: Order; incomingKeys: string[] }>) {
      const { order, incomingKeys } = action.payload;
      const storedLines = groupLinesByProduct(order.lines);
      const lines = new Map(cart.lines.map((line) => [line.product.id, line]));
      for (const key of incomingKeys) {
        const storedLine = storedLines.get(key);
        if (key === "pos_id") cart.posId = order.pos_id;
        else if (key === "type") cart.type = order.type;
        else if (storedLine) lines.set(key, storedLine);
        else lines.delete(key);
      }
      cart.lines = [...lines.values()];
      cart.type ??= order.type;
      cart.draft = createDraftReference(order);
      cart.earlierOrder = null;
    },
    /** Records a submitted order that differs from the cart as it is now. */
    cartOrderSubmitted(cart, { payload: { id, number } }: PayloadAction<OrderReference>) {
      cart.draft = null;
      cart.earlierOrder = { id, number };
    },
    /** Makes the cart a new order, of the given lines if there are any. */
    cartOrderUnlinked(cart, { payload: lines }: PayloadAction<CartLine[] | undefined>) {
      cart.lines = lines ?? cart.lines;
      cart.draft = null;
      cart.earlierOrder = null;
    },
    cartDraftOpened(cart, { payload: order }: PayloadAction<Order>) {
      replaceActiveCart(cart, {
        ...allocateCart(cart),
        lines: [...groupLinesByProduct(order.lines).values()],
        type: order.type,
        posId: order.pos_id,
        draft: createDraftReference(order),
      });
    },
    /** The cart that edits the draft `order` keeps the lines that the vendor added or changed. */
    cartDraftDeleted(state, { payload: order }: PayloadAction<Order>) {
      const cart = [state, ...state.inactiveCarts].find(({ draft }) => draft?.id === order.id);
      if (!cart) return;
      const base = cart.draft?.base ?? getOrderFields(order);
      const fields = getOrderFields({ ...order, lines: cart.lines });
      cart.lines = cart.lines.filter(({ product: { id } }) => !shallowEqual(fields[id], base[id]));
      cart.draft = null;
      if (state.lines.length === 0) replaceActiveCart(state, allocateCart(state));
      state.inactiveCarts = state.inactiveCarts.filter(({ lines }) => lines.length > 0);
    },
    /** Activates the inactive cart of that generation, or else a new one. Keeps the active cart. */
    cartSwitched(state, { payload: generation }: PayloadAction<number | undefined>) {
      const nextCart = state.inactiveCarts.find((cart) => cart.generation === generation);
      state.inactiveCarts = [copyActiveCart(state), ...state.inactiveCarts].filter(
        (cart) => cart !== nextCart && cart.lines.length > 0,
      );
      replaceActiveCart(state, nextCart ?? allocateCart(state));
    },
    cartCleared(state) {
      replaceActiveCart(state, allocateCart(state));
    },
  },
  extraReducers: (builder) => {
    builder.addCase(cartPersistence.restored, (_state, action) => action.payload);
  },
});

export const {
  cartCleared,
  cartDraftDeleted,
  cartDraftOpened,
  cartDraftRebased,
  cartLineChanged,
  cartLineRemoved,
  cartLinesRaised,
  cartOrderSubmitted,
  cartOrderUnlinked,
  cartPointOfSaleSelected,
  cartProductsRefreshed,
  cartSent,
  cartSwitched,
  cartTypeSelected,
} = cartSlice.actions;

export const selectCart = (state: RootState): CartState => state.cart;
export const selectCartLines = (state: RootState): CartLine[] => state.cart.lines;
export const selectInactiveCarts = (state: RootState): Cart[] => state.cart.inactiveCarts;
/** Includes the lines of inactive carts. */
export const selectCartLineCount = ({ cart }: RootState): number =>
  cart.inactiveCarts.reduce((count, { lines }) => count + lines.length, cart.lines.length);
export const selectCartQuantity = (state: RootState, productId: string): number =>
  findLine(state.cart, productId)?.qty ?? 0;
