import {
  calculateStockLevel,
  countOwedCopies,
  type RoundDemand,
  type StockCounts,
  type StockLevel,
  type StockSnapshot,
} from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { countReservedCopies, type LiveReservations } from "../reservations/live-reservations";
import { type LocalSources, sumSourceChanges } from "./local-sources";
import { applyOpenLogs, type OpenLog } from "./open-logs";

/** What the phone knows that a fetched stock figure may not include. */
export interface LocalStockState {
  openLogs: readonly OpenLog[];
  sources: LocalSources;
  reservations: LiveReservations;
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
    moved: 0,
    lost: 0,
    damaged: 0,
    owed: 0,
    reserved: 0,
  };
  return { ...calculateStockLevel(counts), vendor_on_hand: 0, recent_logs: [], sources: [] };
}

/** For use without the route, which alone tells if a lower figure makes a finished round owe again. */
function estimateOwedCopies({ owed }: StockCounts, deliveredChange: number): number {
  return owed === 0 ? 0 : Math.max(0, owed - deliveredChange);
}

/** Memoised, so that an unchanged level keeps its identity and its row is not drawn again. */
export const addLoggedCopies = weakMapMemoize(
  (
    counts: StockCounts,
    soldChange: number,
    deliveredChange: number,
    owed: number = estimateOwedCopies(counts, deliveredChange),
  ): StockLevel =>
    calculateStockLevel({
      ...counts,
      sold: counts.sold + soldChange,
      delivered: counts.delivered + deliveredChange,
      owed,
    }),
);

/** Memoised like `addLoggedCopies`, hence the separate numbers. */
const addSourceChanges = weakMapMemoize(
  (
    counts: StockCounts,
    received: number,
    moved: number,
    lost: number,
    damaged: number,
  ): StockCounts => ({
    ...counts,
    received: counts.received + received,
    moved: counts.moved + moved,
    lost: counts.lost + lost,
    // An undo may concern damaged copies that have been returned.
    damaged: Math.max(0, counts.damaged + damaged),
  }),
);

const setReserved = weakMapMemoize((counts: StockCounts, reserved: number): StockCounts => ({
  ...counts,
  reserved,
}));

/** `posId` is the point of sale that `snapshot` describes, or null for the whole vendor. */
export function getLiveStockLevel(
  snapshot: StockSnapshot,
  posId: string | null,
  { openLogs, round, sources, reservations }: LocalStockState,
): StockLevel {
  const { recentLogs, soldChange, deliveredChange } = applyOpenLogs(snapshot, posId, openLogs);
  const edition = { product_id: snapshot.product_id, recent_logs: recentLogs };
  const owed = round && countOwedCopies(edition, posId, round);
  const { received, moved, lost, damaged } = sumSourceChanges(snapshot, posId, sources);
  const counts = addSourceChanges(snapshot, received, moved, lost, damaged);
  const reserved = countReservedCopies(snapshot, posId, reservations);
  return addLoggedCopies(setReserved(counts, reserved), soldChange, deliveredChange, owed);
}

/** Returns the copies to show as left. Only a mismatch is negative, not a round that lacks copies. */
export function getCopiesLeft(level: StockLevel): number {
  return level.on_hand < 0 ? level.on_hand : Math.max(0, level.to_sell);
}
