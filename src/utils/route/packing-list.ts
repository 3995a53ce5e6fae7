import type { Product, RouteStop } from "@dawnstand/contract";

const titleCollator = new Intl.Collator();

export interface PackingListLine {
  product: Product;
  totalCopyCount: number;
  remainingCopyCount: number;
}

/** Maps a product id to its copies over `stops`. A product listed twice on a stop is two copies. */
export function countCopiesByProduct(
  stops: readonly Pick<RouteStop, "product_ids">[],
): Map<string, number> {
  const copyCounts = new Map<string, number>();
  for (const productId of stops.flatMap((stop) => stop.product_ids)) {
    copyCounts.set(productId, (copyCounts.get(productId) ?? 0) + 1);
  }
  return copyCounts;
}

/** Returns a line for each of the route's `products`, the most copies still to deliver first. */
export function buildPackingList(
  stops: readonly RouteStop[],
  products: readonly Product[],
): PackingListLine[] {
  const totalCounts = countCopiesByProduct(stops);
  const remainingCounts = countCopiesByProduct(stops.filter((stop) => !stop.delivered));
  return products
    .map((product) => ({
      product,
      totalCopyCount: totalCounts.get(product.id) ?? 0,
      remainingCopyCount: remainingCounts.get(product.id) ?? 0,
    }))
    .sort(
      (left, right) =>
        right.remainingCopyCount - left.remainingCopyCount ||
        titleCollator.compare(left.product.title, right.product.title),
    );
}
