import { type CalendarDate, getIssnCode, parseBarcode, type Product } from "@dawnstand/contract";
import { compareLatestReleasedFirst } from "./compare-products";

/**
 * Returns the items whose product has the main code of `scannedCode`, or else its ISSN: an equal
 * add-on first, then the latest released edition.
 */
export function findBarcodeMatches<Item>(
  items: readonly Item[],
  scannedCode: string,
  today: CalendarDate,
  getProduct: (item: Item) => Product,
): Item[] {
  const scanned = parseBarcode(scannedCode);
  if (!scanned) return [];

  const candidates = items.flatMap((item) => {
    const product = getProduct(item);
    const barcode = parseBarcode(product.barcode);
    if (!barcode) return [];
    const hasEqualAddOn = scanned.addOn !== null && barcode.addOn === scanned.addOn;
    return [{ item, product, mainCode: barcode.mainCode, rank: hasEqualAddOn ? 0 : 1 }];
  });

  const issnCode = getIssnCode(scanned);
  let matches = candidates.filter(({ mainCode }) => mainCode === scanned.mainCode);
  if (matches.length === 0 && issnCode) {
    matches = candidates.filter(({ mainCode }) => mainCode.startsWith(issnCode));
  }
  return matches
    .sort((a, b) => a.rank - b.rank || compareLatestReleasedFirst(a.product, b.product, today))
    .map(({ item }) => item);
}
