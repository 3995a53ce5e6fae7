import type { CalendarDate, Money } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";
import { buildJsonPageColumns, type JsonPageRow } from "../http/index.ts";

export interface PageParameters {
  vendorId: string;
  from: CalendarDate;
  /** With `boundSeq`, the page's exclusive upper bound. */
  boundDate: CalendarDate;
  boundSeq: number;
  limit: number;
}

export const ITEM_COLUMNS = `id, vendor_id, date, concept, debit::text, credit::text, due_date,
  receipt_path, order_id, return_id`;

/** Returns one row. The balance at the bound is the total through its month, less that month's rest. */
export const selectMovementPage = prepareQuery<PageParameters, JsonPageRow & { balance: Money }>(`
  WITH balances AS (
    SELECT
      coalesce(sum(net), 0.00) AS total,
      coalesce(sum(net) FILTER (WHERE month <= :boundDate), 0.00) - (
        SELECT coalesce(sum(credit - debit), 0) FROM account_movements
        WHERE vendor_id = :vendorId AND (date, seq) >= (:boundDate, :boundSeq)
          AND date < (get_month_start(:boundDate) + interval '1 month')::date
      ) AS at_bound
    FROM monthly_movement_totals WHERE vendor_id = :vendorId
  ), movements AS (
    SELECT *,
      row_number() OVER newer_rows AS position,
      coalesce(sum(credit - debit) OVER newer_rows, 0) AS newer_net
    FROM account_movements
    WHERE vendor_id = :vendorId AND date >= :from AND (date, seq) < (:boundDate, :boundSeq)
    WINDOW newer_rows AS (
      ORDER BY date DESC, seq DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY date DESC, seq DESC
    LIMIT :limit + 1
  )
  SELECT total AS balance, page.* FROM balances, LATERAL (
    SELECT ${buildJsonPageColumns("item.date, seq")}
    FROM movements, LATERAL (
      SELECT ${ITEM_COLUMNS}, (at_bound - newer_net)::text AS running_balance
    ) AS item
  ) AS page`);
