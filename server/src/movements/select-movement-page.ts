import type { Money } from "@dawnstand/contract";
import { prepareStatement } from "../database/index.ts";
import { buildJsonPageColumns, type JsonPageRow } from "../http/index.ts";

/**
 * Takes the vendor id, the first date, an exclusive upper bound (date, seq) and the page size.
 * Returns one row. The balance at the bound is the total through its month, less that month's rest.
 */
export const selectMovementPage = prepareStatement<JsonPageRow & { balance: Money }>(`
  WITH balances AS (
    SELECT
      coalesce(sum(net), 0.00) AS total,
      coalesce(sum(net) FILTER (WHERE month <= $3), 0.00) - (
        SELECT coalesce(sum(credit - debit), 0) FROM account_movements
        WHERE vendor_id = $1 AND (date, seq) >= ($3, $4)
          AND date < (get_month_start($3) + interval '1 month')::date
      ) AS at_bound
    FROM monthly_movement_totals WHERE vendor_id = $1
  ), movements AS (
    SELECT *,
      row_number() OVER newer_rows AS position,
      coalesce(sum(credit - debit) OVER newer_rows, 0) AS newer_net
    FROM account_movements
    WHERE vendor_id = $1 AND date >= $2 AND (date, seq) < ($3, $4)
    WINDOW newer_rows AS (
      ORDER BY date DESC, seq DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY date DESC, seq DESC
    LIMIT $5 + 1
  )
  SELECT total AS balance, page.* FROM balances, LATERAL (
    SELECT ${buildJsonPageColumns("$5", "item.date, seq")}
    FROM movements, LATERAL (
      SELECT id, vendor_id, date, concept, debit::text, credit::text, receipt_path, order_id,
        return_id, (at_bound - newer_net)::text AS running_balance
    ) AS item
  ) AS page`);
