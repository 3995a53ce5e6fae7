import type { CalendarDate } from "../common/calendar.ts";
import { removeInvisibleCharacters } from "../common/text.ts";
import { findBarcodeMatches } from "./barcode.ts";
import { compareNewestFirst } from "./ordering.ts";
import type { Product } from "./schemas.ts";

const APOSTROPHES = /[‘’‛ʼʻ′´`]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UNDECOMPOSABLE_LETTERS = /[ßæœøłđðıς]/g;
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ς: "σ",
};

/**
 * Removes the differences that search ignores: case, accents and the style of apostrophe.
 * The SQL function `normalize_search_text` applies the same rules to the catalog.
 */
export function normalizeSearchText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the distinct normalised words of `query`. */
export function getSearchWords(query: string): string[] {
  return [...new Set(normalizeSearchText(query).match(/\S+/g))];
}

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
