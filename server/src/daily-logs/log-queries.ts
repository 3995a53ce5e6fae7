import type { CalendarDate, DailyLogRow, LogFigures } from "@dawnstand/contract";
import {
  formatInstant,
  prepareJsonQuery,
  prepareQuery,
  PRODUCT_RECORD,
  type FigureFilter,
} from "../database/index.ts";

// Hot path: every sale and delivery runs these. Tenfold vendor: reading a day takes 23 ms and saving
// it 111 ms, against 41 ms and 210 ms through entities.

interface VendorDay {
  vendorId: string;
  date: CalendarDate;
}

const ROW_COLUMNS = `log.id, log.vendor_id, log.pos_id, log.date, log.product_id, log.counter_sold,
  log.subscription_delivered, log.price::text, ${formatInstant("log.updated_at")} AS updated_at,
  ${PRODUCT_RECORD} AS product`;

export const selectLogRows = prepareJsonQuery<
  VendorDay & { posId: string | null; productIds: string[] | null },
  DailyLogRow
>(`
  SELECT ${ROW_COLUMNS}
  FROM priced_daily_logs AS log
  JOIN products ON products.id = log.product_id
  WHERE log.vendor_id = :vendorId AND log.date = :date
    AND (:posId::uuid IS NULL OR log.pos_id = :posId)
    AND (:productIds::uuid[] IS NULL OR log.product_id = ANY(:productIds))
  ORDER BY products.title, products.edition_date DESC, log.id`);

// The subqueries make the planner reuse one plan. Planning took four times as long as the query.
export const selectChangedLogRows = prepareJsonQuery<
  FigureFilter & { vendorId: string },
  DailyLogRow
>(`
  SELECT ${ROW_COLUMNS}
  FROM daily_logs AS changed,
    LATERAL (SELECT * FROM priced_daily_logs WHERE id = changed.id OFFSET 0) AS log,
    LATERAL (SELECT * FROM products WHERE id = changed.product_id OFFSET 0) AS products
  WHERE changed.vendor_id = (SELECT :vendorId::uuid) AND changed.date >= (SELECT :firstDate::date)
    AND changed.figure_version > (SELECT :sinceVersion::integer)`);

export interface StoredFigures extends LogFigures {
  pos_id: string;
  product_id: string;
  date: CalendarDate;
  counted_at: Date | null;
  inferred_sold: number | null;
}

// The subqueries make the planner reuse one plan. Planning took seven times as long as the query.
export const selectStoredFigures = prepareQuery<
  { vendorId: string; firstDate: CalendarDate; productIds: string[] },
  StoredFigures
>(`
  SELECT pos_id, product_id, date, counter_sold, subscription_delivered, counted_at, inferred_sold
  FROM daily_logs
  WHERE vendor_id = :vendorId AND date >= (SELECT :firstDate::date)
    AND product_id = ANY ((SELECT :productIds::uuid[])::uuid[])`);

export const upsertFigures = prepareQuery<
  VendorDay & { now: Date; rowsJson: string; salesJson: string },
  { figure_version: number }
>(`
  WITH saved AS (
    INSERT INTO daily_logs (vendor_id, date, updated_at, figure_version,
      pos_id, product_id, counter_sold, subscription_delivered, counted_at, inferred_sold)
    SELECT :vendorId, :date, :now, (SELECT claim_figure_version(:vendorId, false)), figures.*
    FROM json_to_recordset(:rowsJson) AS figures (
      pos_id uuid, product_id uuid, counter_sold integer, subscription_delivered integer,
      counted_at timestamptz, inferred_sold integer)
    ON CONFLICT (pos_id, date, product_id) DO UPDATE SET
      counter_sold = excluded.counter_sold,
      subscription_delivered = excluded.subscription_delivered,
      counted_at = greatest(daily_logs.counted_at, excluded.counted_at),
      inferred_sold = excluded.inferred_sold,
      uncorrected_sold = CASE WHEN excluded.counted_at IS NULL THEN daily_logs.uncorrected_sold END,
      -- A write that was retried after a lock timeout commits after later requests.
      updated_at = greatest(daily_logs.updated_at, excluded.updated_at),
      figure_version = excluded.figure_version
    RETURNING id, pos_id, product_id, figure_version
  ),
  saved_sales AS (
    INSERT INTO recent_sales (log_id, qty, tapped_at)
    SELECT saved.id, qty, tapped_at FROM json_to_recordset(:salesJson)
      AS sale (pos_id uuid, product_id uuid, qty integer, tapped_at timestamptz)
    JOIN saved USING (pos_id, product_id)
  )
  SELECT figure_version FROM saved LIMIT 1`);

/** Aggregates the sales tapped after each count. A product without a log row yields no row. */
export const selectSalesSinceCounts = prepareQuery<
  VendorDay & { posId: string; countsJson: string },
  { product_id: string; counter_sold: number; sold_since: number }
>(`
  SELECT product_id, counter_sold, (
    SELECT coalesce(sum(qty), 0)::integer FROM recent_sales
    WHERE log_id = log.id AND tapped_at > shelf_count.counted_at
  ) AS sold_since
  FROM json_to_recordset(:countsJson) AS shelf_count (product_id uuid, counted_at timestamptz)
  JOIN daily_logs AS log USING (product_id)
  WHERE vendor_id = :vendorId AND pos_id = :posId AND date = :date`);
