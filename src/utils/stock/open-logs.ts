import type {
  DailyLogKey,
  LogFigures,
  LoggedEdition,
  Money,
  Product,
  RecentLog,
} from "@dawnstand/contract";

interface OpenLogRow extends LogFigures {
  product: Product;
  price: Money;
  syncStatus: string;
  /** Absent if the phone has never read the row from the server. */
  updated_at?: string;
}

/** The phone's copy of a daily log that can still change, with the outbox applied. */
export interface OpenLog extends DailyLogKey {
  rows: ReadonlyMap<string, OpenLogRow>;
  isLoaded: boolean;
}

function sumFigures(logs: readonly LogFigures[]): LogFigures {
  return {
    counter_sold: logs.reduce((total, log) => total + log.counter_sold, 0),
    subscription_delivered: logs.reduce((total, log) => total + log.subscription_delivered, 0),
  };
}

/** Chooses between the phone's row and the same row as another response included it. */
function getCurrentFigures(row: OpenLogRow, isLogLoaded: boolean, fetched: RecentLog): LogFigures {
  // Such a row holds only what the outbox adds.
  if (!isLogLoaded && !row.updated_at) return sumFigures([fetched, row]);
  const isOutdated =
    row.syncStatus === "sent" && (row.updated_at ?? "") < (fetched.updated_at ?? "");
  return isOutdated ? fetched : row;
}

/**
 * Returns `edition.recent_logs` as the phone now knows them, and how far they add to the fetched
 * ones at `posId`, or at every point of sale if that is null. Rows are replaced, not added, so the
 * result does not depend on whether `edition` was fetched before or after a write was sent.
 */
export function applyOpenLogs(
  edition: LoggedEdition,
  posId: string | null,
  openLogs: readonly OpenLog[],
): { recentLogs: RecentLog[]; soldChange: number; deliveredChange: number } {
  let recentLogs = edition.recent_logs;
  for (const { pos_id, date, rows, isLoaded } of openLogs) {
    const row = rows.get(edition.product_id);
    if (!row) continue;
    const fetched = recentLogs.find((log) => log.pos_id === pos_id && log.date === date);
    const { counter_sold, subscription_delivered } = fetched
      ? getCurrentFigures(row, isLoaded, fetched)
      : row;
    recentLogs = [
      ...recentLogs.filter((log) => log !== fetched),
      { pos_id, date, counter_sold, subscription_delivered },
    ];
  }

  const isAtPos = (log: RecentLog) => posId === null || log.pos_id === posId;
  const before = sumFigures(edition.recent_logs.filter(isAtPos));
  const after = sumFigures(recentLogs.filter(isAtPos));
  return {
    recentLogs,
    soldChange: after.counter_sold - before.counter_sold,
    deliveredChange: after.subscription_delivered - before.subscription_delivered,
  };
}
