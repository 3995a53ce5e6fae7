import {
  type CalendarDate,
  getSearchWords,
  normalizeSearchText,
  type Product,
} from "@dawnstand/contract";
import { compareNewestFirst } from "./compare-products";
import { findBarcodeMatches } from "./find-barcode-matches";

interface SearchFields {
  title: string;
  titleAndDescription: string;
}

// A list is searched on every keystroke, and normalisation is most of the cost.
const searchFieldsByProduct = new WeakMap<Product, SearchFields>();

function getSearchFields(product: Product): SearchFields {
  let fields = searchFieldsByProduct.get(product);
  if (!fields) {
    const title = normalizeSearchText(product.title);
    fields = { title, titleAndDescription: `${title} ${normalizeSearchText(product.description)}` };
    searchFieldsByProduct.set(product, fields);
  }
  return fields;
}

/**
 * Applies the server's `GET /products?q=` semantics to a local list: barcode matches if `query` is
 * a known barcode, otherwise the products that contain every word, title matches first, then the
 * newest. A blank `query` returns `items` unchanged.
 */
export function searchProducts<Item>(
  items: readonly Item[],
  query: string,
  today: CalendarDate,
  getProduct: (item: Item) => Product,
): readonly Item[] {
  const words = getSearchWords(query);
  if (words.length === 0) return items;

  const barcodeMatches = findBarcodeMatches(items, query, today, getProduct);
  if (barcodeMatches.length > 0) return barcodeMatches;

  const hasEveryWord = (text: string) => words.every((word) => text.includes(word));
  return items
    .filter((item) => hasEveryWord(getSearchFields(getProduct(item)).titleAndDescription))
    .map((item) => {
      const product = getProduct(item);
      return { item, product, rank: hasEveryWord(getSearchFields(product).title) ? 0 : 1 };
    })
    .sort((a, b) => a.rank - b.rank || compareNewestFirst(a.product, b.product))
    .map(({ item }) => item);
}
