import {
  calculateStockLevel,
  countOwedCopies,
  type RoundDemand,
  type StockLevel,
  type StockSnapshot,
} from "@dawnstand/contract";
import { applyOpenLogs, type OpenLog } from "./open-logs";

/** What the phone knows that a fetched stock figure may not include. */
export interface LocalStockState {
  openLogs: readonly OpenLog[];
  /** Undefined while today's route is not cached. */
  round: RoundDemand | undefined;
}

export function createEmptyStock(productId: string): StockSnapshot {
  const counts = {
    product_id: productId,
    received: 0,
    sold: 0,
    delivered: 0,
    returned: 0,
    owed: 0,
  };
  return { ...calculateStockLevel(counts), vendor_on_hand: 0, recent_logs: [] };
}

/** `posId` is the point of sale that `snapshot` describes, or null for the whole vendor. */
export function getLiveStockLevel(
  snapshot: StockSnapshot,
  posId: string | null,
  { openLogs, round }: LocalStockState,
): StockLevel {
  const { product_id, received, returned } = snapshot;
  const { recentLogs, soldChange, deliveredChange } = applyOpenLogs(snapshot, posId, openLogs);
  return calculateStockLevel({
    product_id,
    received,
    sold: snapshot.sold + soldChange,
    delivered: snapshot.delivered + deliveredChange,
    returned,
    owed: round
      ? countOwedCopies({ product_id, recent_logs: recentLogs }, posId, round)
      : Math.max(0, snapshot.owed - Math.max(0, deliveredChange)),
  });
}

/** Returns the copies to show as left. Only a mismatch is negative, not a round that lacks copies. */
export function getCopiesLeft(level: StockLevel): number {
  return level.on_hand < 0 ? level.on_hand : Math.max(0, level.to_sell);
}
