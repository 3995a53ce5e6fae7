import type { CalendarDate, StockLevel } from "@dawnstand/contract";
import { useCallback, useMemo } from "react";
import { createEmptyStock } from "@/src/utils/stock/live-stock";
import { useAssortment } from "./use-assortment";
import { useLiveStock } from "./use-live-stock";
import { useStockSnapshots } from "./use-stock-snapshots";

/**
 * Returns a function that gives the live stock of any of `productIds` at `posId`, or undefined
 * while it is unknown. Editions in the assortment of `date` need no request of their own.
 */
export function useStockLookup(
  posId: string | undefined,
  date: CalendarDate,
  productIds: readonly string[],
): (productId: string) => StockLevel | undefined {
  const getLiveLevel = useLiveStock(posId);
  const { items } = useAssortment(posId, date);
  const assortmentSnapshots = useMemo(
    () => items?.map((item) => item.stock ?? createEmptyStock(item.product.id)) ?? [],
    [items],
  );
  const { snapshotsById } = useStockSnapshots(posId, posId ? productIds : [], assortmentSnapshots);

  return useCallback(
    (productId) => {
      const snapshot = snapshotsById.get(productId);
      return snapshot && getLiveLevel(snapshot);
    },
    [snapshotsById, getLiveLevel],
  );
}
