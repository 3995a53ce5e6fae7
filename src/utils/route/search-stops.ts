import {
  getSearchWords,
  normalizeSearchText,
  type Product,
  type RouteStop,
  type Subscriber,
} from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";

// A route is searched on every keystroke, and normalisation is most of the cost.
const getSubscriberText = weakMapMemoize(({ address, name }: Subscriber) =>
  normalizeSearchText(`${address} ${name}`),
);

/** Returns the stops whose address, subscriber and titles contain every word of `query`. */
export function searchStops<Stop extends RouteStop>(
  stops: readonly Stop[],
  products: readonly Product[],
  query: string,
): readonly Stop[] {
  const words = getSearchWords(query);
  if (words.length === 0) return stops;
  const titlesById = new Map(products.map(({ id, title }) => [id, normalizeSearchText(title)]));
  return stops.filter(({ subscriber, product_ids }) => {
    const titles = product_ids.map((id) => titlesById.get(id));
    const text = [getSubscriberText(subscriber), ...titles].join(" ");
    return words.every((word) => text.includes(word));
  });
}
