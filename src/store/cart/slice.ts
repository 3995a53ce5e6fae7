import {
  LIMITS,
  orderTypeSchema,
  versionSchema,
  type Order,
  type OrderType,
  type Product,
} from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import {
  cartLineSchema,
  getOrderFields,
  groupLinesByProduct,
  type CartLine,
} from "@/src/utils/cart/cart-lines";
import { definePersistence } from "../persistence/slice-persistence";
import type { RootState } from "../types";

const orderReferenceSchema = z.object({ id: z.string(), number: z.int() });
export type OrderReference = z.infer<typeof orderReferenceSchema>;

const draftReferenceSchema = orderReferenceSchema.extend({
  version: versionSchema,
  /** The draft's fields at that version. Null in a cart that version 1.0.0 stored. */
  base: z.record(z.string(), z.unknown()).nullable().default(null),
});

const cartSchema = z.object({
  /** The most recently added line is first. */
  lines: z.array(cartLineSchema),
  /** Null follows the suggested type. */
  type: orderTypeSchema.nullable(),
  /** Set with the first line; see `startCartDestination`. */
  posId: z.string().nullable(),
  /** The draft order that saving this cart updates. */
  draft: draftReferenceSchema.nullable(),
  /** An order that was submitted from this cart before its latest changes. */
  earlierOrder: orderReferenceSchema.nullable(),
  /** Increases when the cart starts a different order. */
  generation: z.int(),
  /** The generation that was sent last. */
  sentGeneration: z.int().nullable().default(null),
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
  sentGeneration: null,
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

function createDraftReference(order: Order): Cart["draft"] {
  return {
    id: order.id,
    number: order.number,
    version: order.version,
    base: getOrderFields(order),
  };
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
      if (lines.length > 0) return { ...cart, lines };
      // The earlier order still has its copies when a line is added again.
      return { ...createNextCart(cart), earlierOrder: cart.earlierOrder };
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
    cartDraftOpened: (cart, { payload: order }: PayloadAction<Order>) => ({
      ...createNextCart(cart),
      lines: [...groupLinesByProduct(order.lines).values()],
      type: order.type,
      posId: order.pos_id,
      draft: createDraftReference(order),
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
  cartDraftRebased,
  cartLineChanged,
  cartLineRemoved,
  cartLinesAdded,
  cartLinesSet,
  cartOrderSubmitted,
  cartOrderUnlinked,
  cartPointOfSaleSelected,
  cartProductsRefreshed,
  cartSent,
  cartTypeSelected,
} = cartSlice.actions;

export const selectCart = (state: RootState): Cart => state.cart;
export const selectCartLines = (state: RootState): CartLine[] => state.cart.lines;
export const selectCartLineCount = (state: RootState): number => state.cart.lines.length;
export const selectCartQuantity = (state: RootState, productId: string): number =>
  findLine(state.cart, productId)?.qty ?? 0;
