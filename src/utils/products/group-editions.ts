import {
  type CalendarDate,
  getPublicationKey,
  parseSearchQuery,
  type Product,
} from "@dawnstand/contract";
import { compareNewestFirst } from "./compare-products";

export type EditionGroup = [Product, ...Product[]];

type GetKey = (product: Product) => unknown;

/** Groups by publication. Groups and their editions keep the order of `products`. */
export function groupEditions(
  products: readonly Product[],
  getKey: GetKey = getPublicationKey,
): EditionGroup[] {
  const groups = new Map<unknown, EditionGroup>();
  for (const product of products) {
    const key = getKey(product);
    const group = groups.get(key);
    if (group) group.push(product);
    else groups.set(key, [product]);
  }
  return [...groups.values()];
}

/** Returns each publication's latest released edition and its next one. */
export function listFeaturedEditions(
  products: readonly Product[],
  today: CalendarDate,
  getKey?: GetKey,
): Product[] {
  return groupEditions(products, getKey).flatMap((editions) => {
    editions.sort(compareNewestFirst);
    const onSale = editions.find(({ edition_date }) => edition_date <= today);
    const next = editions.filter(({ edition_date }) => edition_date > today).pop();
    return [onSale, next].filter((edition) => edition !== undefined);
  });
}

/** Applies `editions=featured` to the ordered local `matches` of `query`. */
export function keepFeaturedEditions(
  matches: readonly Product[],
  query: string,
  today: CalendarDate,
): Product[] {
  const featured = new Set([matches[0], ...listFeaturedEditions(matches, today)]);
  const editionNumber = parseSearchQuery(query).edition?.number;
  return matches.filter((product) => featured.has(product) || product.edition === editionNumber);
}
