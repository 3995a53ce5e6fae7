import type { Page } from "@dawnstand/contract";
import type { QueryState } from "./query-state";

interface CachedList<Item> {
  data?: { pages: Page<Item>[] };
  fulfilledTimeStamp?: number;
}

/** Gives a detail query without data the item `id` of a cached list, so that it opens offline. */
export function addListFallback<Item extends { id: string }>(
  query: QueryState<Item>,
  id: string,
  lists: CachedList<Item>[],
): QueryState<Item> {
  if (query.currentData) return query;
  for (const { data, fulfilledTimeStamp } of lists) {
    const listedItem = data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (listedItem) return { ...query, currentData: listedItem, fulfilledTimeStamp };
  }
  return query;
}
