import { sumLineAmounts, type Money } from "../common/money.ts";
import type { DailyLogInput, DailyLogRow, SaleInput } from "./schemas.ts";

export type LogFigures = Pick<DailyLogRow, "counter_sold" | "subscription_delivered">;

/** What a write does to one row of a day's log. An omitted figure is left as it is. */
export interface LogChange extends Partial<LogFigures> {
  operation: "set" | "add";
  pos_id: string;
  product_id: string;
}

export function getSaveChanges({ pos_id, rows }: DailyLogInput): LogChange[] {
  return rows.map((row) => ({ operation: "set", pos_id, ...row }));
}

export function getSaleChanges({ pos_id, product_id, qty }: SaleInput): LogChange[] {
  return [{ operation: "add", pos_id, product_id, counter_sold: qty }];
}

/** `figures` is undefined for a row that does not exist yet. No figure goes below 0. */
export function applyLogChange(figures: LogFigures | undefined, change: LogChange): LogFigures {
  const applyTo = (name: keyof LogFigures) => {
    const current = figures?.[name] ?? 0;
    const operand = change[name];
    if (operand === undefined) return current;
    return change.operation === "set" ? operand : Math.max(0, current + operand);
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
