// `state.figures` holds `{counter_sold, subscription_delivered}` by `${posId}/${productId}`.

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
}
