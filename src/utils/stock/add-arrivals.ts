import {
  type AssortmentItem,
  getPublicationKey,
  type Product,
  type StockItem,
} from "@dawnstand/contract";
import { createEmptyStock } from "./live-stock";

/** Returns `items` with each of `arrivals` carried. */
export function addAssortmentArrivals(
  items: AssortmentItem[],
  arrivals: readonly Product[],
): AssortmentItem[] {
  const carriedItems = items.filter((item) => item.is_carried);
  const itemsById = new Map(items.map((item) => [item.product.id, item]));
  const itemsByPublication = new Map(items.map((item) => [getPublicationKey(item.product), item]));
  const addedItems = arrivals
    .filter(({ id }) => !itemsById.get(id)?.is_carried)
    .map((product): AssortmentItem => {
      const { is_daily = false, recent_sold = 0 } =
        itemsByPublication.get(getPublicationKey(product)) ?? {};
      const stock = itemsById.get(product.id)?.stock ?? null;
      return { product, is_carried: true, is_daily, recent_sold, stock };
    });
  if (addedItems.length === 0) return items;
  const addedIds = new Set(addedItems.map(({ product }) => product.id));
  const otherItems = items.filter((item) => !item.is_carried && !addedIds.has(item.product.id));
  return [...carriedItems, ...addedItems, ...otherItems];
}

/** Adds `arrivals` to the stock list, except those that a later page may hold with more history. */
export function addStockArrivals(
  items: readonly StockItem[],
  arrivals: readonly Product[],
  hasNextPage: boolean,
): readonly StockItem[] {
  const listedIds = new Set(items.map((item) => item.product_id));
  const lastDate = items.at(-1)?.product.edition_date ?? "";
  const addedItems = arrivals
    .filter(
      ({ id, edition_date }) => !listedIds.has(id) && (!hasNextPage || edition_date > lastDate),
    )
    .map((product) => ({ ...createEmptyStock(product.id), product }));
  return addedItems.length === 0 ? items : [...addedItems, ...items];
}
