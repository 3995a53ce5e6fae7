import { sumLineAmounts, type Money } from "../common/money.ts";
import {
  LOG_FIELDS,
  type DailyLogInput,
  type DailyLogRow,
  type LogConflict,
  type LogField,
  type SaleInput,
  type ShelfCountInput,
} from "./schemas.ts";

export type LogFigures = Pick<DailyLogRow, LogField>;

/** What a write does to one row of a day's log. An omitted figure is left as it is. */
export interface LogChange extends Partial<LogFigures> {
  operation: "set" | "add";
  pos_id: string;
  product_id: string;
  /** For "set": the figures that the vendor saw. An omitted one is replaced whatever it is. */
  expected?: Partial<LogFigures>;
  shelfCount?: ShelfCountInput;
  /** For "add": the time of the tap, by default now. */
  tappedAt?: string;
  /** For "add": the copies were held off the shelf, so no shelf count includes their sale. */
  isReserved?: boolean;
}

export function getSaveChanges({ pos_id, rows }: DailyLogInput): LogChange[] {
  return rows.flatMap(({ product_id, taps = [], ...row }) => {
    const totals: LogChange = {
      operation: "set",
      pos_id,
      product_id,
      counter_sold: row.counter_sold,
      subscription_delivered: row.subscription_delivered,
      expected: {
        counter_sold: row.expected_counter_sold,
        subscription_delivered: row.expected_subscription_delivered,
      },
      shelfCount: row.shelf_count,
    };
    const additions = taps.map(({ field, qty, at }): LogChange => ({
      operation: "add",
      pos_id,
      product_id,
      [field]: qty,
      tappedAt: at,
    }));
    return [totals, ...additions];
  });
}

export function getSaleChanges({ pos_id, product_id, qty, at }: SaleInput): LogChange[] {
  return [{ operation: "add", pos_id, product_id, counter_sold: qty, tappedAt: at }];
}

function isConflict(stored: number, change: LogChange, field: LogField): boolean {
  const [total, expected] = [change[field], change.expected?.[field]];
  return total !== undefined && expected !== undefined && stored !== expected && stored !== total;
}

/** Returns the totals of `change` whose stored figure is neither the expected nor the new one. */
export function listLogConflicts(
  figures: Partial<LogFigures> | undefined,
  change: LogChange,
): LogConflict[] {
  return LOG_FIELDS.flatMap((field) => {
    const stored = figures?.[field] ?? 0;
    return isConflict(stored, change, field)
      ? { product_id: change.product_id, field, stored }
      : [];
  });
}

/**
 * `figures` is undefined for a row that does not exist yet. A figure in conflict stays as it is,
 * and none goes below 0.
 */
export function applyLogChange(figures: LogFigures | undefined, change: LogChange): LogFigures {
  const applyTo = (field: LogField) => {
    const stored = figures?.[field] ?? 0;
    const operand = change[field];
    if (operand === undefined || isConflict(stored, change, field)) return stored;
    return Math.max(0, change.operation === "set" ? operand : stored + operand);
  };
  return {
    counter_sold: applyTo("counter_sold"),
    subscription_delivered: applyTo("subscription_delivered"),
  };
}

/** Subscription deliveries do not count toward the total. */
export function calculateSalesTotal(
  rows: readonly Pick<DailyLogRow, "counter_sold" | "price">[],
): Money {
  return sumLineAmounts(
    rows,
    (row) => row.price,
    (row) => row.counter_sold,
  );
}
