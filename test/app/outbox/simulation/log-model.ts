// `state.figures` holds `{counter_sold, subscription_delivered}` by `${posId}/${productId}`.
// `state.choices` lists what a vendor asked to lower in the current step: `{key, field, seen}`.
// `seen` is the figure that was on screen, and is omitted for an undone tap.

export const FIGURE_NAMES = ["counter_sold", "subscription_delivered"];

export function getFigures(state, posId, productId) {
  return (state.figures[`${posId}/${productId}`] ??= {
    counter_sold: 0,
    subscription_delivered: 0,
  });
}

export function addCopies(state, posId, productId, field, copyCount) {
  const figures = getFigures(state, posId, productId);
  figures[field] = Math.max(0, figures[field] + copyCount);
  if (copyCount < 0) state.choices.push({ key: `${posId}/${productId}`, field });
}

function getShelf(state, posId, productId) {
  return (state.shelves[`${posId}/${productId}`] ??= { countedAtMs: 0, sales: [] });
}

/** A count that was saved already includes every sale tapped before it. */
export function addSale(state, { posId, productId, qty, tappedAtMs }) {
  const shelf = getShelf(state, posId, productId);
  if (tappedAtMs < shelf.countedAtMs) return;
  const soldCount = getFigures(state, posId, productId).counter_sold;
  addCopies(state, posId, productId, "counter_sold", qty);
  shelf.sales.push({ tappedAtMs, qty: Math.max(qty, -soldCount) });
}

/** Returns false, and changes nothing, when the vendor must be asked. */
export function setTotal(state, { posId, productId, field, total, seen }) {
  state.choices.push({ key: `${posId}/${productId}`, field, seen });
  const figures = getFigures(state, posId, productId);
  const isAgreed = [seen, total].includes(figures[field]);
  if (isAgreed) figures[field] = total;
  return isAgreed;
}

/** As `setTotal`. Only subscription deliveries change a counted product's other stock. */
export function setCount(state, { countedAtMs, seenDelivered, ...count }) {
  const { posId, productId } = count;
  if (getFigures(state, posId, productId).subscription_delivered !== seenDelivered) return false;
  const shelf = getShelf(state, posId, productId);
  const laterSales = shelf.sales.filter((sale) => sale.tappedAtMs > countedAtMs);
  const total = Math.max(
    0,
    laterSales.reduce((sum, sale) => sum + sale.qty, count.total),
  );
  const isAgreed = setTotal(state, { ...count, total });
  if (isAgreed) shelf.countedAtMs = Math.max(shelf.countedAtMs, countedAtMs);
  return isAgreed;
}
