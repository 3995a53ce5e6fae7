import { addCopies } from "./log-model.ts";

// `state.marks` holds `{taps, productIds, reason, posId}` by the key of a stop, which survives
// every edit of the route. A tap is `{order, posId, productIds, reason}`.

const countCopies = (productIds, productId) => productIds.filter((id) => id === productId).length;

/** Returns the copies of `productIds` that `coveringIds` lacks. */
export const listUncovered = (productIds, coveringIds) =>
  productIds.filter(
    (id, index) => countCopies(productIds.slice(0, index), id) >= countCopies(coveringIds, id),
  );

/** Replays the taps in the order in which they were made, whatever the order of their arrival. */
function replayTaps(taps) {
  let [productIds, reason] = [[], null];
  for (const tap of taps.toSorted((left, right) => left.order - right.order)) {
    const keptIds = tap.reason ? listUncovered(productIds, tap.productIds) : [];
    [productIds, reason] = [[...tap.productIds, ...keptIds], tap.reason];
  }
  return { productIds, reason };
}

export function applyTap(state, key, tap) {
  const previous = state.marks[key] ?? { taps: [], productIds: [] };
  const taps = [...previous.taps, tap];
  const { productIds, reason } = replayTaps(taps);
  const posId = previous.productIds.length > 0 ? previous.posId : tap.posId;
  for (const id of listUncovered(previous.productIds, productIds)) {
    addCopies(state, posId, id, "subscription_delivered", -1);
  }
  for (const id of listUncovered(productIds, previous.productIds)) {
    addCopies(state, posId, id, "subscription_delivered", 1);
  }
  state.marks[key] = { taps, productIds, reason, posId };
}

/** Returns what the API must list by key. `publishedStops` holds the back office's rows by key. */
export function describeRoute(state, publishedStops) {
  const entries = Object.keys({ ...publishedStops, ...state.marks }).flatMap((key) => {
    const { productIds = [], reason = null } = state.marks[key] ?? {};
    const row = publishedStops[key];
    if (!row && productIds.length === 0) return [];
    const delivered = listUncovered(row?.product_ids ?? [], productIds).length === 0;
    const stop = { delivered, is_removed: !row, reason: delivered ? null : reason };
    return [[key, { ...stop, productIds: productIds.toSorted() }]];
  });
  return Object.fromEntries(entries);
}
