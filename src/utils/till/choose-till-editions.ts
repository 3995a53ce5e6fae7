import { type AssortmentItem, getPublicationKey } from "@dawnstand/contract";

const isInStock = (item: AssortmentItem) => (item.stock?.on_hand ?? 0) > 0;
const isReceived = (item: AssortmentItem) => (item.stock?.received ?? 0) > 0;

/**
 * Returns one edition for each publication, best sellers first. `items` lists a publication's latest
 * edition first; a magazine stays on an earlier one in stock until the latest has arrived.
 */
export function chooseTillEditions(items: readonly AssortmentItem[]): AssortmentItem[] {
  const itemsByPublication = new Map<string, AssortmentItem>();
  for (const item of items) {
    const publicationKey = getPublicationKey(item.product);
    const chosen = itemsByPublication.get(publicationKey);
    if (!chosen || (!chosen.is_daily && !isReceived(chosen) && isInStock(item))) {
      itemsByPublication.set(publicationKey, item);
    }
  }
  return [...itemsByPublication.values()].sort(
    (left, right) => right.recent_sold - left.recent_sold,
  );
}
