import {
  createEmptyStock,
  LIMITS,
  type CalendarDate,
  type StockLevel,
  type StockSnapshot,
} from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useCallback, useMemo } from "react";
import { useGetAssortmentQuery } from "@/src/api/assortment";
import { useGetProductStockQuery } from "@/src/api/stock";
import { useLiveStock } from "./use-live-stock";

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
  const assortment = useGetAssortmentQuery(posId ? { pos_id: posId, date } : skipToken).currentData;
  const assortmentSnapshots = useMemo(() => {
    const snapshots = new Map<string, StockSnapshot>();
    for (const { product, stock } of assortment?.items ?? []) {
      snapshots.set(product.id, stock ?? createEmptyStock(product.id));
    }
    return snapshots;
  }, [assortment]);

  const otherIds = productIds
    .filter((id) => !assortmentSnapshots.has(id))
    .slice(0, LIMITS.pageSize);
  const otherSnapshots = useGetProductStockQuery(
    posId && otherIds.length > 0 ? { posId, productIds: otherIds } : skipToken,
  ).currentData;

  return useCallback(
    (productId) => {
      const snapshot =
        assortmentSnapshots.get(productId) ??
        otherSnapshots?.find((other) => other.product_id === productId);
      return snapshot && getLiveLevel(snapshot);
    },
    [assortmentSnapshots, otherSnapshots, getLiveLevel],
  );
}
