import {
  type CalendarDate,
  getIssnCode,
  getPublicationKey,
  parseBarcode,
  type Product,
} from "@dawnstand/contract";
import { compareLatestReleasedFirst } from "./compare-products";

/**
 * Returns the items whose product has the main code of `scannedCode`, or else its ISSN, and the
 * editions of their publications that the catalog lists without a barcode: an equal add-on first,
 * then the latest released edition.
 */
export function findBarcodeMatches<Item>(
  items: readonly Item[],
  scannedCode: string,
  today: CalendarDate,
  getProduct: (item: Item) => Product,
): Item[] {
  const scanned = parseBarcode(scannedCode);
  if (!scanned) return [];

  const candidates = items.map((item) => {
    const product = getProduct(item);
    const barcode = parseBarcode(product.barcode);
    const hasEqualAddOn = scanned.addOn !== null && barcode?.addOn === scanned.addOn;
    return { item, product, mainCode: barcode?.mainCode, rank: hasEqualAddOn ? 0 : 1 };
  });

  const issnCode = getIssnCode(scanned);
  let matches = candidates.filter(({ mainCode }) => mainCode === scanned.mainCode);
  if (matches.length === 0 && issnCode) {
    matches = candidates.filter(({ mainCode }) => mainCode?.startsWith(issnCode));
  }
  const publicationKeys = new Set(matches.map(({ product }) => getPublicationKey(product)));
  const editionsWithoutBarcode = candidates.filter(
    ({ product, mainCode }) => !mainCode && publicationKeys.has(getPublicationKey(product)),
  );
  return [...matches, ...editionsWithoutBarcode]
    .sort((a, b) => a.rank - b.rank || compareLatestReleasedFirst(a.product, b.product, today))
    .map(({ item }) => item);
}
