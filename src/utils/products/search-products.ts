import {
  type CalendarDate,
  getCompactTitle,
  getPublicationKey,
  getTitleWords,
  normalizeSearchText,
  parseSearchQuery,
  type Product,
  removeOptionalMarks,
  type SearchQuery,
} from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { compareNewestFirst, compareText } from "./compare-products";
import { findBarcodeMatches } from "./find-barcode-matches";
import { listFeaturedEditions } from "./group-editions";

/** In the order of the results. */
const MATCHED_FIELDS = ["title", "edition", "description"] as const;

interface Match {
  field: (typeof MATCHED_FIELDS)[number];
  /** Orders the publications that match in one field: by rank, then by title. */
  publicationKey: string;
}

// A list is searched on every keystroke, and normalisation is most of the cost.
const getSearchFields = weakMapMemoize((product: Product) => {
  const title = normalizeSearchText(product.title);
  return {
    compactTitle: getCompactTitle(title),
    titleWords: getTitleWords(title),
    fullText: removeOptionalMarks(`${title} ${normalizeSearchText(product.description)}`),
  };
});

const hasEveryWord = (text: string, words: string[]) => words.every((word) => text.includes(word));

function rankTitle(product: Product, words: string[]): number {
  const { compactTitle, titleWords } = getSearchFields(product);
  if (compactTitle === getCompactTitle(words.join(""))) return 0;
  return words.every((word) => titleWords.includes(` ${word}`)) ? 1 : 2;
}

function matchProduct(product: Product, { words, edition }: SearchQuery): Match | null {
  const { compactTitle, titleWords, fullText } = getSearchFields(product);
  const createMatch = (field: Match["field"], rank: number) => ({
    field,
    publicationKey: `${rank} ${compactTitle} ${getPublicationKey(product)}`,
  });

  if (hasEveryWord(titleWords, words)) return createMatch("title", rankTitle(product, words));
  if (product.edition === edition?.number && hasEveryWord(titleWords, edition.titleWords)) {
    return createMatch("edition", rankTitle(product, edition.titleWords));
  }
  return hasEveryWord(fullText, words) ? createMatch("description", 0) : null;
}

/** Orders the matches of one field: every publication's featured editions, then the rest. */
function sortMatches<Row extends Match & { product: Product }>(
  rows: Row[],
  { edition }: SearchQuery,
  today: CalendarDate,
): Row[] {
  const keys = new Map(rows.map((row) => [row.product, row.publicationKey]));
  const featured = new Set(
    listFeaturedEditions([...keys.keys()], today, (product) => keys.get(product)),
  );
  const isFeatured = ({ product }: Row) =>
    featured.has(product) || product.edition === edition?.number;

  return rows.sort(
    (a, b) =>
      Number(isFeatured(b)) - Number(isFeatured(a)) ||
      compareText(a.publicationKey, b.publicationKey) ||
      (isFeatured(a) ? compareText(a.product.edition_date, b.product.edition_date) : 0) ||
      compareNewestFirst(a.product, b.product),
  );
}

/**
 * Applies the server's `GET /products?q=` semantics to a local list; see docs/search-and-orders.md. A blank
 * `query` returns `items` unchanged.
 */
export function searchProducts<Item>(
  items: readonly Item[],
  query: string,
  today: CalendarDate,
  getProduct: (item: Item) => Product,
): readonly Item[] {
  const search = parseSearchQuery(query);
  if (search.words.length === 0) return items;

  const barcodeMatches = findBarcodeMatches(items, query, today, getProduct);
  if (barcodeMatches.length > 0) return barcodeMatches;

  const rows = items.flatMap((item) => {
    const product = getProduct(item);
    const match = matchProduct(product, search);
    return match ? { ...match, item, product } : [];
  });
  return MATCHED_FIELDS.flatMap((field) => {
    const fieldRows = rows.filter((row) => row.field === field);
    return sortMatches(fieldRows, search, today).map(({ item }) => item);
  });
}
