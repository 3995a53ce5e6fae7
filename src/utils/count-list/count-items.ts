import {
  type CalendarDate,
  normalizeSearchText,
  parseBarcode,
  type Product,
} from "@dawnstand/contract";
import { compareNewestFirst } from "../products/compare-products";
import { findBarcodeMatches } from "../products/find-barcode-matches";
import { searchProducts } from "../products/search-products";

/** A row of a list that the vendor counts through. */
export interface CountItem {
  /** Unique in the list. It is also the field id of the row's typed text. */
  id: string;
  product: Product;
  expected: number;
}

const getProduct = (item: CountItem) => item.product;

/** Orders by title from A to Z, then by date. Rows that expect no copies come last. */
export function sortCountItems<Item extends CountItem>(items: readonly Item[]): Item[] {
  return items
    .map((item) => {
      const rank = item.expected > 0 ? 0 : 1;
      return { item, sortKey: `${rank} ${normalizeSearchText(item.product.title)}` };
    })
    .sort((a, b) => {
      if (a.sortKey === b.sortKey) return compareNewestFirst(b.item.product, a.item.product);
      return a.sortKey < b.sortKey ? -1 : 1;
    })
    .map(({ item }) => item);
}

/** As `searchProducts`, but keeps the order of `items`. */
export function searchCountItems<Item extends CountItem>(
  items: readonly Item[],
  query: string,
  today: CalendarDate,
): readonly Item[] {
  const matches = new Set(searchProducts(items, query, today, getProduct));
  return matches.size === items.length ? items : items.filter((item) => matches.has(item));
}

/** Returns the editions that share `barcode`, the likeliest first: one that expects copies. */
export function findScannedItems<Item extends CountItem>(
  items: readonly Item[],
  barcode: string,
  today: CalendarDate,
): Item[] {
  const addOn = parseBarcode(barcode)?.addOn;
  function getRank({ product, expected }: Item): number {
    const hasEqualAddOn = Boolean(addOn) && parseBarcode(product.barcode)?.addOn === addOn;
    return (hasEqualAddOn ? 0 : 2) + (expected > 0 ? 0 : 1);
  }
  return findBarcodeMatches(items, barcode, today, getProduct).sort(
    (a, b) => getRank(a) - getRank(b),
  );
}
