import type { DailyLogKey, LogFigures, StockLevel, StockSnapshot } from "@dawnstand/contract";

/** One product's current figures in one daily log, unsent writes included. */
type LiveLogEntry = DailyLogKey & LogFigures;

export function createEmptyStock(productId: string): StockSnapshot {
  return {
    product_id: productId,
    received: 0,
    sold: 0,
    delivered: 0,
    returned: 0,
    on_hand: 0,
    vendor_on_hand: 0,
    recent_logs: [],
  };
}

/**
 * Replaces what `snapshot` counted from each log in `liveEntries` with that log's current figures.
 * The result does not depend on whether the snapshot was read before or after a write was sent.
 * `posId` is the point of sale that the snapshot describes, or null for the whole vendor.
 */
export function applyLiveLogs(
  snapshot: StockSnapshot,
  posId: string | null,
  liveEntries: readonly LiveLogEntry[],
): StockLevel {
  const { recent_logs: recentLogs, ...level } = snapshot;

  for (const entry of liveEntries) {
    const counted = recentLogs.find(
      (log) => log.pos_id === entry.pos_id && log.date === entry.date,
    );
    const soldChange = entry.counter_sold - (counted?.counter_sold ?? 0);
    const deliveredChange = entry.subscription_delivered - (counted?.subscription_delivered ?? 0);
    level.vendor_on_hand -= soldChange + deliveredChange;
    if (posId === null || entry.pos_id === posId) {
      level.sold += soldChange;
      level.delivered += deliveredChange;
    }
  }

  const unsoldCount = level.received - level.sold - level.delivered;
  return { ...level, on_hand: Math.min(unsoldCount, level.vendor_on_hand) };
}

/** An edition with no delivery and no logged copy has no stock figure, not a figure of 0. */
export function hasStockHistory(level: StockLevel): boolean {
  return level.received > 0 || level.sold > 0 || level.delivered > 0;
}
