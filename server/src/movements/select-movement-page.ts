import type { Money } from "@dawnstand/contract";
import type { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { prepareStatement } from "../database/index.ts";

/** A page without movements is one row that holds only the balance. */
type MovementPageRow = { balance: Money } & (
  (AccountMovementEntity & { running_balance: Money }) | { id: null }
);

/**
 * Takes the vendor id, the first date, an exclusive upper bound (date, seq) and a row count.
 * The balance at the bound is the total through its month, less the rest of that month.
 */
export const selectMovementPage = prepareStatement<MovementPageRow>(`
  WITH balances AS (
    SELECT
      coalesce(sum(net), 0.00) AS total,
      coalesce(sum(net) FILTER (WHERE month <= $3), 0.00) - (
        SELECT coalesce(sum(credit - debit), 0) FROM account_movements
        WHERE vendor_id = $1 AND (date, seq) >= ($3, $4)
          AND date < (get_month_start($3) + interval '1 month')::date
      ) AS at_bound
    FROM monthly_movement_totals WHERE vendor_id = $1
  ), page AS (
    SELECT id, vendor_id, date, concept, debit, credit, receipt_path, order_id, return_id, seq,
      sum(credit - debit) OVER newer_rows AS newer_net
    FROM account_movements
    WHERE vendor_id = $1 AND date >= $2 AND (date, seq) < ($3, $4)
    WINDOW newer_rows AS (ORDER BY date DESC, seq DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY date DESC, seq DESC
    LIMIT $5
  )
  SELECT id, vendor_id, date, concept, debit, credit, receipt_path, order_id, return_id, seq,
    at_bound - coalesce(newer_net, 0) AS running_balance, total AS balance
  FROM balances LEFT JOIN page ON true
  ORDER BY date DESC, seq DESC`);
