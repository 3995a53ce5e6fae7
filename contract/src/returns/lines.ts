import { getCoverValue, sumQuantities } from "../common/line-totals.ts";
import type { Money } from "../common/money.ts";
import type { Product } from "../products/schemas.ts";
import type { CountGroup, ReturnCount, ReturnLine } from "./schemas.ts";

export interface ProductQuantity {
  product: Product;
  qty: number;
}

export interface ReturnTotals {
  copyCount: number;
  editionCount: number;
  coverValue: Money;
}

export function sumQuantitiesByProduct(lines: readonly ReturnLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { product_id, qty } of lines) {
    quantities.set(product_id, (quantities.get(product_id) ?? 0) + qty);
  }
  return quantities;
}

/**
 * Returns counts that add up to `lines`. SQL can write `lines` alone, and a line that differs from
 * its counts becomes one count of unknown point of sale and origin.
 */
export function reconcileReturnCounts(
  lines: readonly ReturnLine[],
  counts: readonly ReturnCount[],
): ReturnCount[] {
  const lineQuantities = sumQuantitiesByProduct(lines);
  const countQuantities = sumQuantitiesByProduct(counts);
  const isConsistent = (productId: string) =>
    (lineQuantities.get(productId) ?? 0) === countQuantities.get(productId);
  return [
    ...counts.filter((count) => isConsistent(count.product_id)),
    ...[...lineQuantities]
      .filter(([productId]) => !isConsistent(productId))
      .map(([product_id, qty]) => ({ product_id, qty, pos_id: null, source: null })),
  ];
}

export function groupReturnCounts(counts: readonly ReturnCount[]): CountGroup[] {
  const groupsByKey = new Map<string, CountGroup>();
  for (const { product_id, pos_id, source, qty } of counts) {
    const key = `${pos_id}/${source}/${qty}`;
    const group = groupsByKey.get(key) ?? { pos_id, source, qty, product_ids: [] };
    group.product_ids.push(product_id);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function joinReturnLines(
  lines: readonly ReturnLine[],
  products: readonly Product[],
): ProductQuantity[] {
  const productsById = new Map(products.map((product) => [product.id, product]));
  return lines.flatMap(({ product_id, qty }) => {
    const product = productsById.get(product_id);
    return product ? [{ product, qty }] : [];
  });
}

export function getReturnTotals(lines: readonly ProductQuantity[]): ReturnTotals {
  const filledLines = lines.filter(({ qty }) => qty > 0);
  return {
    copyCount: sumQuantities(filledLines),
    editionCount: filledLines.length,
    coverValue: getCoverValue(filledLines),
  };
}

/** Returns the short code by which a bundle's packing slip and the app name the same return. */
export function getReturnReference(returnId: string): string {
  return returnId.slice(0, 8).toUpperCase();
}
