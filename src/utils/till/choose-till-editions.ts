import type { AssortmentItem } from "@dawnstand/contract";

const isInStock = (item: AssortmentItem) => (item.stock?.on_hand ?? 0) > 0;
const isReceived = (item: AssortmentItem) => (item.stock?.received ?? 0) > 0;

/**
 * Returns one edition for each publication, best sellers first. `items` lists a publication's latest
 * edition first; a magazine stays on an earlier one in stock until the latest has arrived.
 */
export function chooseTillEditions(items: readonly AssortmentItem[]): AssortmentItem[] {
  const itemsByTitle = new Map<string, AssortmentItem>();
  for (const item of items) {
    const chosen = itemsByTitle.get(item.product.title);
    if (!chosen || (!chosen.is_daily && !isReceived(chosen) && isInStock(item))) {
      itemsByTitle.set(item.product.title, item);
    }
  }
  return [...itemsByTitle.values()].sort((left, right) => right.recent_sold - left.recent_sold);
}
