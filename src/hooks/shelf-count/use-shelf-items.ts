import type { DailyLogKey } from "@dawnstand/contract";
import { useMemo } from "react";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useStockLookup } from "@/src/hooks/stock/use-stock-lookup";
import { useTillEditions } from "@/src/hooks/till/use-till-editions";
import { useAppStore } from "@/src/store/hooks";
import { countDraft } from "@/src/store/record-day/count-drafts";
import type { CountItem } from "@/src/utils/count-list/count-items";

export interface ShelfItem extends CountItem {
  /** Unlike `expected`, negative for a shortfall. */
  toSell: number;
}

/**
 * Returns the editions that the stand had for sale that day, and those already counted. Earlier
 * dailies are left out: they wait in the returns pile, where a count of 0 would invent sales.
 */
export function useShelfItems(logKey: DailyLogKey) {
  const { pos_id: posId, date } = logKey;
  const store = useAppStore();
  const { items: assortment, tiles, query } = useTillEditions(posId, date);
  const { log, query: logQuery } = useDailyLog(posId, date);

  const { products, countedIds } = useMemo(() => {
    const latestEditions = new Set(tiles);
    const listed = assortment?.filter((item) => !item.is_daily || latestEditions.has(item)) ?? [];
    // Read without a subscription, so that a keystroke does not rebuild the list.
    const edits = countDraft.selectEdits(store.getState(), logKey);
    const productsById = new Map([...edits, ...listed].map(({ product }) => [product.id, product]));
    return {
      products: [...productsById.values()],
      countedIds: new Set(edits.map(({ product }) => product.id)),
    };
  }, [assortment, logKey, store, tiles]);

  const getLevel = useStockLookup(posId, date, [...countedIds]);
  const items = useMemo(
    () =>
      products.flatMap((product): ShelfItem[] => {
        const level = getLevel(product.id);
        const toSell = level?.to_sell ?? 0;
        const soldCount = log.rows.get(product.id)?.counter_sold ?? 0;
        const isListed = (level && toSell + soldCount > 0) || countedIds.has(product.id);
        return isListed ? [{ id: product.id, product, expected: Math.max(0, toSell), toSell }] : [];
      }),
    [countedIds, getLevel, log, products],
  );

  return { items, query, refetch: () => Promise.all([query.refetch(), logQuery.refetch()]) };
}
