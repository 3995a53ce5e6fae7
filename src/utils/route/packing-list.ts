import {
  countCopiesById,
  listOwedCopies,
  mergeCopies,
  type Product,
  type RouteStop,
} from "@dawnstand/contract";

const titleCollator = new Intl.Collator();

export interface PackingListLine {
  product: Product;
  totalCopyCount: number;
  remainingCopyCount: number;
}

/** Returns a line for each of the route's `products`, the most copies still to deliver first. */
export function buildPackingList(
  stops: readonly RouteStop[],
  products: readonly Product[],
): PackingListLine[] {
  const totalCounts = countCopiesById(
    stops.flatMap((stop) => mergeCopies(stop.product_ids, stop.counted_product_ids)),
  );
  const remainingCounts = countCopiesById(stops.flatMap(listOwedCopies));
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
