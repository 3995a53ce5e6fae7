import type { CalendarDate, DueAmount, OverbilledDebit } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

/**
 * Splits the debt by due date. Credits pay the debits that fall due first, as in `vendor_balances`,
 * so the query reads from the last due date backwards and stops once it has covered the debt.
 */
export const selectDueAmounts = prepareQuery<{ vendorId: string }, DueAmount>(`
  WITH debt AS (
    SELECT -sum(net) AS amount FROM monthly_movement_totals WHERE vendor_id = :vendorId
  ), debits AS NOT MATERIALIZED (
    SELECT due_date, debit, coalesce(due_date, date) AS sort_date, seq,
      row_number() OVER latest_first AS position, sum(debit) OVER latest_first AS running_total
    FROM account_movements WHERE vendor_id = :vendorId AND debit > 0
    WINDOW latest_first AS (ORDER BY coalesce(due_date, date) DESC, seq DESC ROWS UNBOUNDED PRECEDING)
  )
  SELECT due_date, sum(least(debit, debt.amount - running_total + debit)) AS amount
  FROM debt, (
    SELECT * FROM debits ORDER BY sort_date DESC, seq DESC LIMIT (
      SELECT position FROM debits WHERE running_total >= (SELECT coalesce(amount, 0) FROM debt)
      ORDER BY sort_date DESC, seq DESC LIMIT 1)
  ) AS unpaid
  WHERE debt.amount > 0
  GROUP BY due_date ORDER BY due_date`);

/** The contract's `getOverbilledAmount` for many orders, as an aggregate that returns no line. */
export const selectOverbilledDebits = prepareQuery<
  { vendorId: string; from: CalendarDate },
  OverbilledDebit
>(`
  SELECT movement_id, order_id, amount FROM (
    SELECT DISTINCT ON (order_id) id AS movement_id, order_id FROM account_movements
    WHERE vendor_id = :vendorId AND date >= :from AND debit > credit
    ORDER BY order_id, date DESC, seq DESC
  ) AS bill, LATERAL (
    SELECT (SELECT sum(debit - credit) FROM account_movements WHERE order_id = bill.order_id)
      - coalesce(sum(copy_count * unit_cost), 0) AS amount
    FROM list_counted_lines(bill.order_id),
      LATERAL (SELECT coalesce(counted_qty, delivered_qty, qty) AS copy_count) AS copies
    WHERE EXISTS (SELECT FROM delivery_counts WHERE order_id = bill.order_id)
    HAVING every(unit_cost IS NOT NULL OR copy_count = 0)
  ) AS excess
  WHERE amount > 0`);
