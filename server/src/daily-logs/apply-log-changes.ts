import {
  applyLogChange,
  LIMITS,
  listLogConflicts,
  type CalendarDate,
  type LogChange,
  type LogConflict,
  type LogFigures,
} from "@dawnstand/contract";
import { clampToNow, enforceRule } from "../http/index.ts";
import type { StoredFigures } from "./log-queries.ts";

type RowKey = Pick<LogChange, "pos_id" | "product_id">;
type ChangedRow = RowKey & LogFigures & Pick<StoredFigures, "inferred_sold">;

const serializeKey = ({ pos_id, product_id }: RowKey) => `${pos_id}/${product_id}`;

function checkLogFigures(figures: LogFigures): "max_99999_copies" | null {
  const largestFigure = Math.max(figures.counter_sold, figures.subscription_delivered);
  return largestFigure > LIMITS.copyCount ? "max_99999_copies" : null;
}

/** Maps each row key to its latest shelf count, on whichever day that was recorded. */
function indexCountTimes(storedRows: StoredFigures[]): Map<string, number> {
  const countTimes = new Map<string, number>();
  for (const { counted_at, ...row } of storedRows) {
    if (!counted_at) continue;
    const key = serializeKey(row);
    countTimes.set(key, Math.max(counted_at.getTime(), countTimes.get(key) ?? -Infinity));
  }
  return countTimes;
}

/** Returns `inferred_sold` after `change`, which has set `counter_sold` to `soldCount`. */
function getInferredAfterTotal(
  previous: ChangedRow | undefined,
  change: LogChange,
  soldCount: number,
): number | null {
  if (!change.shelfCount) return null;
  const enteredCount = (previous?.counter_sold ?? 0) - Math.max(0, previous?.inferred_sold ?? 0);
  return soldCount - enteredCount;
}

/**
 * Applies `changes` in order to the logs of `date`, and returns what to store. `storedRows` includes
 * the adjacent days, because a shelf count includes the earlier sales of either open day.
 */
export function applyLogChanges(
  storedRows: StoredFigures[],
  date: CalendarDate,
  changes: LogChange[],
  now: Date,
) {
  const dayRows = storedRows.filter((row) => row.date === date);
  const storedByKey = new Map(dayRows.map((row) => [serializeKey(row), row]));
  const countTimes = indexCountTimes(storedRows);
  const changedByKey = new Map<string, ChangedRow & { counted_at?: Date }>();
  const sales: (RowKey & { qty: number; tapped_at: Date })[] = [];
  const countedSales: typeof sales = [];
  const conflicts: LogConflict[] = [];

  for (const change of changes) {
    const { pos_id, product_id, shelfCount } = change;
    const key = serializeKey(change);
    const previous = changedByKey.get(key) ?? storedByKey.get(key);
    const tappedAt = clampToNow(change.tappedAt, now);
    const isTap = change.operation === "add";
    const isCounted =
      isTap && !change.isReserved && tappedAt.getTime() < (countTimes.get(key) ?? -Infinity);

    const figures = applyLogChange(previous, isCounted ? { ...change, counter_sold: 0 } : change);
    enforceRule(checkLogFigures(figures));
    conflicts.push(...listLogConflicts(previous, change));

    const qty = figures.counter_sold - (previous?.counter_sold ?? 0);
    if (isTap && qty !== 0) sales.push({ pos_id, product_id, qty, tapped_at: tappedAt });
    if (isCounted && change.counter_sold) {
      countedSales.push({ pos_id, product_id, qty: change.counter_sold, tapped_at: tappedAt });
    }
    const countedAt = shelfCount
      ? clampToNow(shelfCount.at, now)
      : changedByKey.get(key)?.counted_at;

    let inferred_sold = previous?.inferred_sold ?? null;
    const isSavedTotal = !isTap && change.counter_sold === figures.counter_sold;
    if (isSavedTotal) inferred_sold = getInferredAfterTotal(previous, change, figures.counter_sold);
    changedByKey.set(key, { pos_id, product_id, ...figures, inferred_sold, counted_at: countedAt });
  }
  return { rows: [...changedByKey.values()], sales, countedSales, conflicts };
}
