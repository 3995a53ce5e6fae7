import { type Money, parseCents, serializeCents, sumLineAmounts } from "../common/money.ts";
import type { OrderLine } from "../orders/schemas.ts";
import type { MovementRecord } from "./schemas.ts";

export type BilledLine = Pick<OrderLine, "qty" | "delivered_qty" | "counted_qty" | "unit_cost">;

/** Returns the copies that the distributor says it sent, which are those that it bills. */
export function getBilledQuantity(line: BilledLine): number {
  return line.delivered_qty ?? line.qty;
}

/** A line that the vendor has not counted keeps the distributor's figure. */
export function getCountedQuantity(line: BilledLine): number {
  return line.counted_qty ?? getBilledQuantity(line);
}

/** Returns null if any line with copies has an unknown `unit_cost`. */
export function sumCosts<Line extends { unit_cost: Money | null }>(
  lines: readonly Line[],
  getQuantity: (line: Line) => number,
): Money | null {
  if (lines.some((line) => line.unit_cost === null && getQuantity(line) > 0)) return null;
  return sumLineAmounts(lines, (line) => line.unit_cost ?? "0.00", getQuantity);
}

/**
 * Returns by how much an order's debits, less its credits, exceed the cost of the counted copies.
 * Returns null if they do not, if nothing was counted, or if the cost is unknown.
 */
export function getOverbilledAmount(
  lines: readonly BilledLine[],
  movements: readonly Pick<MovementRecord, "debit" | "credit">[],
): Money | null {
  const cost = sumCosts(lines, getCountedQuantity);
  if (cost === null || lines.every((line) => line.counted_qty === null)) return null;
  const excessCents = movements.reduce(
    (total, { debit, credit }) => total + parseCents(debit) - parseCents(credit),
    -parseCents(cost),
  );
  return excessCents > 0n ? serializeCents(excessCents) : null;
}
