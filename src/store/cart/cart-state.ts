import { orderTypeSchema, versionSchema } from "@dawnstand/contract";
import { z } from "zod";
import { cartLineSchema, type CartLine } from "@/src/utils/cart/cart-lines";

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
  /** Identifies the cart. Each different order gets a new one. */
  generation: z.int(),
});
export type Cart = z.infer<typeof cartSchema>;

/** The active cart, which the screens show, and the others. */
export const cartStateSchema = cartSchema.extend({
  /** Unsent orders that made way for the active one. The first becomes active next. */
  inactiveCarts: z.array(cartSchema).default([]),
  lastGeneration: z.int().default(0),
  /** The generation that was sent last. */
  sentGeneration: z.int().nullable().default(null),
});
export type CartState = z.infer<typeof cartStateSchema>;

const EMPTY_CART = { lines: [], type: null, posId: null, draft: null, earlierOrder: null };

export const initialCartState: CartState = {
  ...EMPTY_CART,
  generation: 0,
  inactiveCarts: [],
  lastGeneration: 0,
  sentGeneration: null,
};

/** Returns an empty cart, and records its generation in `state`. */
export function allocateCart(state: CartState): Cart {
  state.lastGeneration = Math.max(state.generation, state.lastGeneration) + 1;
  return { ...EMPTY_CART, generation: state.lastGeneration };
}

export function replaceActiveCart(state: CartState, cart: Cart): void {
  Object.assign(state, cart, { sentGeneration: null });
}

export function copyActiveCart(state: CartState): Cart {
  const { lines, type, posId, draft, earlierOrder, generation } = state;
  return { lines, type, posId, draft, earlierOrder, generation };
}

export function findLine(cart: Cart, productId: string): CartLine | undefined {
  return cart.lines.find((line) => line.product.id === productId);
}

/** Returns the copies of `productId` in all the carts of the point of sale `posId`. */
export function countCartCopies(state: CartState, posId: string | null, productId: string): number {
  return [state, ...state.inactiveCarts]
    .filter((cart) => cart.posId === posId)
    .reduce((count, cart) => count + (findLine(cart, productId)?.qty ?? 0), 0);
}
