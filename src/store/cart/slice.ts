import {
  LIMITS,
  orderTypeSchema,
  productSchema,
  type Order,
  type OrderType,
  type Product,
} from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "../persistence/slice-persistence";
import type { RootState } from "../types";

const cartLineSchema = z.object({
  product: productSchema,
  qty: z.int(),
  /** Null until the vendor opens the line's note field. */
  note: z.string().nullable(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

const orderReferenceSchema = z.object({ id: z.string(), number: z.int() });
export type OrderReference = z.infer<typeof orderReferenceSchema>;

const cartSchema = z.object({
  /** The most recently added line is first. */
  lines: z.array(cartLineSchema),
  /** Null follows the suggested type. */
  type: orderTypeSchema.nullable(),
  /** Null follows the app's selected point of sale. */
  posId: z.string().nullable(),
  /** The draft order that saving this cart updates. */
  draft: orderReferenceSchema.nullable(),
  /** An order that was submitted from this cart before its latest changes. */
  earlierOrder: orderReferenceSchema.nullable(),
  /** Increases when the cart starts a different order, which needs its own idempotency key. */
  generation: z.int(),
});
type Cart = z.infer<typeof cartSchema>;

export type NewCartLine = { product: Product; qty: number; note?: string | null };

const initialState: Cart = {
  lines: [],
  type: null,
  posId: null,
  draft: null,
  earlierOrder: null,
  generation: 0,
};

export const cartPersistence = definePersistence({
  name: "cart",
  scope: "input",
  version: 1,
  schema: cartSchema,
});

function createNextCart(cart: Cart): Cart {
  return { ...initialState, generation: cart.generation + 1 };
}

function findLine(cart: Cart, productId: string): CartLine | undefined {
  return cart.lines.find((line) => line.product.id === productId);
}

/** Moves the product's line to the start of the cart, or creates it there. */
function putLine(cart: Cart, { product, qty, note }: NewCartLine): void {
  const existing = findLine(cart, product.id);
  cart.lines = [
    { product, qty: Math.min(qty, LIMITS.orderLineQuantity), note: note ?? existing?.note ?? null },
    ...cart.lines.filter((line) => line.product.id !== product.id),
  ];
}

export const cartSlice = createSlice({
  name: "cart",
  initialState,
  reducers: {
    /** Adds to the quantities that are already in the cart. */
    cartLinesAdded(cart, { payload }: PayloadAction<NewCartLine[]>) {
      for (const line of [...payload].reverse()) {
        putLine(cart, { ...line, qty: line.qty + (findLine(cart, line.product.id)?.qty ?? 0) });
      }
    },
    /** Replaces the quantities of these products, so repeating it changes nothing. */
    cartLinesSet(cart, { payload }: PayloadAction<NewCartLine[]>) {
      for (const line of [...payload].reverse()) putLine(cart, line);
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
      const lines = cart.lines.filter((line) => line.product.id !== productId);
      return lines.length > 0 ? { ...cart, lines } : createNextCart(cart);
    },
    /** A requested product that the catalog no longer has becomes not orderable. */
    cartProductsRefreshed(
      cart,
      { payload }: PayloadAction<{ requestedIds: string[]; products: Product[] }>,
    ) {
      for (const productId of payload.requestedIds) {
        const line = findLine(cart, productId);
        const product = payload.products.find(({ id }) => id === productId);
        if (line) Object.assign(line.product, product ?? { orderable: false });
      }
    },
    cartTypeSelected(cart, { payload }: PayloadAction<OrderType>) {
      cart.type = payload;
    },
    cartPointOfSaleSelected(cart, { payload }: PayloadAction<string>) {
      cart.posId = payload;
    },
    /** Records an order that holds an earlier version of this cart. */
    cartOrderLinked(cart, { payload: { id, number, state } }: PayloadAction<Order>) {
      cart.draft = state === "draft" ? { id, number } : null;
      cart.earlierOrder = state === "draft" ? null : { id, number };
    },
    cartOrderUnlinked(cart) {
      cart.draft = null;
      cart.earlierOrder = null;
    },
    cartDraftOpened: (cart, { payload: order }: PayloadAction<Order>) => ({
      ...createNextCart(cart),
      lines: order.lines.map(({ product, qty, note }) => ({ product, qty, note })),
      type: order.type,
      posId: order.pos_id,
      draft: { id: order.id, number: order.number },
    }),
    cartCleared: createNextCart,
  },
  extraReducers: (builder) => {
    builder.addCase(cartPersistence.restored, (_state, action) => action.payload);
  },
});

export const {
  cartCleared,
  cartDraftOpened,
  cartLineChanged,
  cartLineRemoved,
  cartLinesAdded,
  cartLinesSet,
  cartOrderLinked,
  cartOrderUnlinked,
  cartPointOfSaleSelected,
  cartProductsRefreshed,
  cartTypeSelected,
} = cartSlice.actions;

export const selectCart = (state: RootState): Cart => state.cart;
export const selectCartLines = (state: RootState): CartLine[] => state.cart.lines;
export const selectCartLineCount = (state: RootState): number => state.cart.lines.length;
export const selectCartQuantity = (state: RootState, productId: string): number =>
  findLine(state.cart, productId)?.qty ?? 0;

/** Returns a string that changes with the vendor's input, but not with a product refresh. */
export function selectCartFingerprint({ cart }: RootState): string {
  const lines = cart.lines.map(({ product, qty, note }) => [product.id, qty, note]);
  return JSON.stringify([cart.type, cart.posId, lines]);
}
