import type { RouteStop } from "./schemas.ts";

// A list of copies is a multiset of product ids: an id listed twice is two copies.

export function countCopiesById(productIds: readonly string[]): Map<string, number> {
  const copyCounts = new Map<string, number>();
  for (const id of productIds) copyCounts.set(id, (copyCounts.get(id) ?? 0) + 1);
  return copyCounts;
}

export function subtractCopies(
  productIds: readonly string[],
  subtractedIds: readonly string[],
): string[] {
  const copyCounts = countCopiesById(subtractedIds);
  return productIds.filter((id) => {
    const copyCount = copyCounts.get(id) ?? 0;
    copyCounts.set(id, copyCount - 1);
    return copyCount <= 0;
  });
}

/** Returns each product as many times as the list that has more of it. */
export function mergeCopies(firstIds: readonly string[], secondIds: readonly string[]): string[] {
  return [...firstIds, ...subtractCopies(secondIds, firstIds)];
}

export function listOwedCopies(
  stop: Pick<RouteStop, "product_ids" | "counted_product_ids" | "delivered" | "is_removed">,
): string[] {
  if (stop.delivered || stop.is_removed) return [];
  return subtractCopies(stop.product_ids, stop.counted_product_ids);
}
