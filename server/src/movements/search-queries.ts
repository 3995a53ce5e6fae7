import type { CalendarDate, Money, MovementTotals } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";
import { buildJsonPageColumns, type JsonPageRow } from "../http/index.ts";
import { ITEM_COLUMNS, type PageParameters } from "./select-movement-page.ts";

interface ConceptFilter {
  /** LIKE patterns. An empty list matches every concept. */
  patterns: string[];
}

/** Returns one row. The matches are not consecutive, so each one's balance comes from its own month. */
export const selectMatchingPage = prepareQuery<
  PageParameters & ConceptFilter,
  JsonPageRow & { balance: Money }
>(`
  WITH matches AS (
    SELECT *, row_number() OVER (ORDER BY date DESC, seq DESC) AS position
    FROM account_movements
    WHERE vendor_id = :vendorId AND date >= :from AND (date, seq) < (:boundDate, :boundSeq)
      AND search_concept LIKE ALL (:patterns)
    ORDER BY date DESC, seq DESC
    LIMIT :limit + 1
  ), monthly_totals AS (
    SELECT month, net FROM monthly_movement_totals WHERE vendor_id = :vendorId
  )
  SELECT (SELECT coalesce(sum(net), 0.00) FROM monthly_totals) AS balance,
    ${buildJsonPageColumns("item.date, seq")}
  FROM matches, get_month_start(matches.date) AS month_start, LATERAL (
    SELECT ${ITEM_COLUMNS}, (
      (SELECT coalesce(sum(net), 0) FROM monthly_totals WHERE month < month_start) + (
        SELECT sum(credit - debit) FROM account_movements
        WHERE vendor_id = :vendorId AND date BETWEEN month_start AND matches.date
          AND (date, seq) <= (matches.date, matches.seq))
    )::text AS running_balance
  ) AS item`);

/** Returns one row. */
export const selectMovementTotals = prepareQuery<
  { vendorId: string; from: CalendarDate; to: CalendarDate } & ConceptFilter,
  MovementTotals
>(`
  SELECT count(*)::integer AS count, coalesce(sum(debit), 0.00) AS debit,
    coalesce(sum(credit), 0.00) AS credit
  FROM account_movements
  WHERE vendor_id = :vendorId AND date BETWEEN :from AND :to AND search_concept LIKE ALL (:patterns)`);
