import {
  getPublicationKey,
  type AssortmentItem,
  type CalendarDate,
  type Product,
} from "@dawnstand/contract";

const isInStock = ({ stock }: AssortmentItem) => stock !== null && stock.on_hand > 0;

function compareNewestFirst({ product: left }: AssortmentItem, { product: right }: AssortmentItem) {
  if (left.edition_date === right.edition_date) return right.edition - left.edition;
  return left.edition_date > right.edition_date ? -1 : 1;
}

/**
 * A daily sells the edition of `date`, even before its delivery is recorded. A magazine sells the
 * newest that has arrived, whatever its cover date, and until then an earlier one that is in stock.
 */
function chooseEdition(
  editions: AssortmentItem[],
  date: CalendarDate,
  hasArrived: (item: AssortmentItem) => boolean,
): AssortmentItem | undefined {
  const newestFirst = [...editions].sort(compareNewestFirst);
  const current =
    newestFirst.find(({ product }) => product.edition_date <= date) ?? newestFirst.at(-1);
  if (!current || current.is_daily) return current;
  const arrived = newestFirst.slice(0, newestFirst.indexOf(current) + 1).find(hasArrived);
  return arrived ?? newestFirst.find(isInStock) ?? current;
}

/**
 * Returns the edition of each publication that is on the stand on `date`, best sellers first.
 * `unsentArrivals` came with a check-in or a move that the stock of `items` may not include.
 */
export function chooseTillEditions(
  items: readonly AssortmentItem[],
  date: CalendarDate,
  unsentArrivals: readonly Product[] = [],
): AssortmentItem[] {
  const arrivedIds = new Set(unsentArrivals.map(({ id }) => id));
  const hasArrived = (item: AssortmentItem) =>
    isInStock(item) || (item.stock?.received ?? 0) > 0 || arrivedIds.has(item.product.id);
  const editionsByPublication = new Map<string, AssortmentItem[]>();
  for (const item of items) {
    const key = getPublicationKey(item.product);
    editionsByPublication.set(key, [...(editionsByPublication.get(key) ?? []), item]);
  }
  return [...editionsByPublication.values()]
    .flatMap((editions) => chooseEdition(editions, date, hasArrived) ?? [])
    .sort((left, right) => right.recent_sold - left.recent_sold);
}

/** Orders search results: the stand's tiles, its other stock, released editions, then future ones. */
export function sortOnStandFirst(
  products: readonly Product[],
  { items = [], tiles }: { items?: readonly AssortmentItem[]; tiles: readonly AssortmentItem[] },
  date: CalendarDate,
): Product[] {
  const collectIds = (list: AssortmentItem[]) => new Set(list.map(({ product }) => product.id));
  const tileIds = collectIds(tiles.filter((item) => item.is_carried));
  const stockedIds = collectIds(items.filter(isInStock));

  function getRank({ id, edition_date }: Product): number {
    if (tileIds.has(id)) return 0;
    if (stockedIds.has(id)) return 1;
    return edition_date <= date ? 2 : 3;
  }
  return [...products].sort((left, right) => getRank(left) - getRank(right));
}
