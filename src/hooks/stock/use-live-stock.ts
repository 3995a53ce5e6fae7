import type { StockLevel, StockSnapshot } from "@dawnstand/contract";
import { useCallback } from "react";
import { useOpenLogs } from "@/src/hooks/record-day/use-open-logs";
import { applyLiveLogs } from "@/src/utils/stock/live-stock";

/**
 * Returns a function that brings a fetched snapshot up to date with the phone's daily logs.
 * `posId` is the point of sale that the snapshots describe, or undefined for the whole vendor.
 */
export function useLiveStock(posId: string | undefined): (snapshot: StockSnapshot) => StockLevel {
  const openLogs = useOpenLogs(posId);
  return useCallback(
    (snapshot) => {
      const entries = openLogs.flatMap(({ pos_id, date, rows }) => {
        const row = rows.get(snapshot.product_id);
        return row ? { pos_id, date, ...row } : [];
      });
      return applyLiveLogs(snapshot, posId ?? null, entries);
    },
    [openLogs, posId],
  );
}
