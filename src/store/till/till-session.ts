import {
  moneySchema,
  parseCents,
  productSchema,
  sumAmounts,
  type DailyLogKey,
  type Money,
  type Product,
} from "@dawnstand/contract";
import { z } from "zod";
import { defineDraft } from "../drafts";
import { recordSale } from "../outbox/writes";
import type { AppThunk, RootState } from "../types";

/** After this long without a tap, the next sale is another customer's. */
export const CUSTOMER_TIMEOUT_MS = 60_000;
/** How many sales of earlier customers can be undone. */
const UNDO_DEPTH = 20;

const tillSessionSchema = z.object({
  date: z.string(),
  /** One product for each copy that can be undone, oldest first. */
  soldProducts: z.array(productSchema),
  /** How many of the last `soldProducts` are the current customer's. */
  itemCount: z.int(),
  /** The previous customer's payment, until the next tap. */
  payment: z.object({ total: moneySchema, tendered: moneySchema }).nullable(),
  tappedAtMs: z.number(),
});
export type TillSession = z.infer<typeof tillSessionSchema>;

const EMPTY_SESSION: TillSession = {
  date: "",
  soldProducts: [],
  itemCount: 0,
  payment: null,
  tappedAtMs: 0,
};

/** One for each point of sale. It holds no figure: each sale is in the outbox from its tap. */
const sessionDraft = defineDraft("till", tillSessionSchema, EMPTY_SESSION);

/** An earlier date's session reads as empty, because its sales belong to another log. */
export function selectTillSession(state: RootState, { pos_id, date }: DailyLogKey): TillSession {
  const session = sessionDraft.select(state, pos_id);
  return session.date === date ? session : EMPTY_SESSION;
}

export function listCustomerItems({ soldProducts, itemCount }: TillSession): Product[] {
  return soldProducts.slice(soldProducts.length - itemCount);
}

export function getCustomerTotal(session: TillSession): Money {
  return sumAmounts(listCustomerItems(session).map((product) => product.price));
}

/** `getChanges` receives the session without a customer who has timed out. */
function recordTap(
  key: DailyLogKey,
  getChanges: (session: TillSession) => Partial<TillSession>,
): AppThunk {
  return (dispatch, getState) => {
    const { tappedAtMs } = selectTillSession(getState(), key);
    if (Date.now() - tappedAtMs >= CUSTOMER_TIMEOUT_MS) dispatch(clearCustomer(key));
    const session = selectTillSession(getState(), key);
    const tap = { date: key.date, payment: null, tappedAtMs: Date.now() };
    dispatch(sessionDraft.set({ ...session, ...tap, ...getChanges(session) }, key.pos_id));
  };
}

export function clearCustomer(key: DailyLogKey): AppThunk {
  return sessionDraft.set((session) => ({ ...session, itemCount: 0, payment: null }), key.pos_id);
}

/** Resolves to false if the sale could not be stored. */
export function sellCopy(key: DailyLogKey, product: Product): AppThunk<Promise<boolean>> {
  const addItem = recordTap(key, ({ soldProducts, itemCount }) => ({
    soldProducts: [...soldProducts.slice(-(itemCount + UNDO_DEPTH)), product],
    itemCount: itemCount + 1,
  }));
  const sale = { posId: key.pos_id, date: key.date, product, qty: 1 };
  return (dispatch) => dispatch(recordSale(sale, () => dispatch(addItem)));
}

/** Resolves to false if the correction could not be stored. */
export function undoLastSale(key: DailyLogKey): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const product = selectTillSession(getState(), key).soldProducts.at(-1);
    if (!product) return true;
    const removeItem = recordTap(key, ({ soldProducts, itemCount }) => ({
      soldProducts: soldProducts.slice(0, -1),
      itemCount: Math.max(0, itemCount - 1),
    }));
    const correction = { posId: key.pos_id, date: key.date, product, qty: -1 };
    return dispatch(recordSale(correction, () => dispatch(removeItem)));
  };
}

/** Ends the current customer. Omit `tendered` for the exact amount. */
export function takePayment(key: DailyLogKey, tendered?: Money): AppThunk {
  return (dispatch, getState) => {
    const session = selectTillSession(getState(), key);
    const total = getCustomerTotal(session);
    const payment = { total, tendered: tendered ?? total };
    // The button can be older than the latest tap: a second tap on it, or a sale not yet displayed.
    if (session.itemCount === 0 || parseCents(payment.tendered) < parseCents(total)) return;
    dispatch(recordTap(key, () => ({ itemCount: 0, payment })));
  };
}
