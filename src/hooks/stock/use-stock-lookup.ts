import type { CalendarDate, StockLevel } from "@dawnstand/contract";
import { useCallback } from "react";
import { useEditionSnapshots } from "./use-edition-snapshots";
import { useLiveStock } from "./use-live-stock";

/**
 * Returns a function that gives the live stock of any of `productIds` at `posId`, or undefined
 * while it is unknown.
 */
export function useStockLookup(
  posId: string | undefined,
  date: CalendarDate,
  productIds: readonly string[],
): (productId: string) => StockLevel | undefined {
  const getLiveLevel = useLiveStock(posId);
  const snapshotsById = useEditionSnapshots(posId, date, productIds);

  return useCallback(
    (productId) => {
      const snapshot = snapshotsById.get(productId);
      return snapshot && getLiveLevel(snapshot);
    },
    [snapshotsById, getLiveLevel],
  );
}
