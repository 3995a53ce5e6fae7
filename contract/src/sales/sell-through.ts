import type { SellThroughItem } from "./schemas.ts";

const RANKING_LENGTH = 5;

export function getSellThroughRate(item: SellThroughItem): number {
  return item.sold / item.received;
}

/** No publication is in both lists, and one that sold out is never among the worst. */
export function rankSellThrough(items: readonly SellThroughItem[]) {
  const byVolume = [...items].sort((left, right) => right.received - left.received);
  const descending = [...byVolume].sort(
    (left, right) => getSellThroughRate(right) - getSellThroughRate(left),
  );
  const soldOutCount = items.filter((item) => item.sold === item.received).length;
  const bestCount = Math.min(RANKING_LENGTH, Math.max(soldOutCount, Math.ceil(items.length / 2)));
  const best = descending.slice(0, bestCount).filter((item) => item.sold > 0);

  const worst = byVolume
    .filter((item) => item.sold < item.received && !best.includes(item))
    .sort((left, right) => getSellThroughRate(left) - getSellThroughRate(right))
    .slice(0, RANKING_LENGTH);
  return { best, worst };
}
