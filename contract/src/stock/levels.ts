import type { CalendarDate } from "../common/calendar.ts";
import type { LoggedEdition, StockCounts, StockLevel } from "./schemas.ts";

/** What a day's route takes from stock. */
export interface RoundDemand {
  date: CalendarDate;
  /** The point of sale that the round leaves from. */
  posId: string | null;
  /** The copies on the route, delivered or not, by product id. */
  copyCounts: ReadonlyMap<string, number>;
}

/** `posId` is null for the whole vendor. A delivery logged at any point of sale lowers the result. */
export function countOwedCopies(
  edition: LoggedEdition,
  posId: string | null,
  round: RoundDemand,
): number {
  if (posId !== null && posId !== round.posId) return 0;
  const deliveredCount = edition.recent_logs
    .filter((log) => log.date === round.date)
    .reduce((total, log) => total + log.subscription_delivered, 0);
  return Math.max(0, (round.copyCounts.get(edition.product_id) ?? 0) - deliveredCount);
}

export function countCopiesToSell(
  onHand: number,
  { damaged, owed, reserved }: Pick<StockCounts, "damaged" | "owed" | "reserved">,
): number {
  return onHand - damaged - owed - reserved;
}

export function calculateStockLevel(counts: StockCounts): StockLevel {
  const { received, moved, sold, delivered, returned, lost } = counts;
  const onHand = received + moved - sold - delivered - returned - lost;
  return { ...counts, on_hand: onHand, to_sell: countCopiesToSell(onHand, counts) };
}

/** An edition without history has no stock figure, not a figure of 0. */
export function hasStockHistory(counts: StockCounts): boolean {
  const { received, moved, sold, delivered, returned, lost, damaged } = counts;
  return received + Math.abs(moved) + sold + delivered + returned + lost + damaged > 0;
}
