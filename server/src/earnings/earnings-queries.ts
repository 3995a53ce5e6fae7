import type { CalendarDate, Earnings, EarningsEntry, Money } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

export interface EarningsPeriod {
  vendorId: string;
  /** Null for every point of sale. */
  posId: string | null;
  from: CalendarDate;
  to: CalendarDate;
}

const POS_IDS = `ARRAY(
  SELECT id FROM points_of_sale WHERE vendor_id = :vendorId AND (:posId::uuid IS NULL OR id = :posId))`;

/**
 * The mean cost of the copies of `edition.product_id` that reached the vendor, rounded half up to the
 * cent. It is null if none did, or if any has no cost.
 */
const UNIT_COST = `(
  SELECT round(sum(unit_cost * coalesce(delivered_qty, qty)) / sum(coalesce(delivered_qty, qty)), 2)
  FROM order_lines AS line
  WHERE product_id = edition.product_id AND order_vendor_id = :vendorId
    AND coalesce(delivered_qty, qty) > 0
    AND ((SELECT state FROM orders WHERE id = line.order_id) = 'delivered' OR (
      SELECT sum(counted_qty) FROM delivery_counts
      WHERE order_id = line.order_id AND product_id = line.product_id) > 0)
  HAVING every(unit_cost IS NOT NULL))`;

/** Aggregates the period's sales and losses. Each publication's latest edition comes first. */
export const selectEarningsEntries = prepareQuery<EarningsPeriod, EarningsEntry>(`
  WITH copies AS (
    SELECT product_id, price, sum(counter_sold) AS sold_count, 0 AS lost_count
    FROM priced_daily_logs
    WHERE vendor_id = :vendorId AND (:posId::uuid IS NULL OR pos_id = :posId)
      AND date BETWEEN :from AND :to AND counter_sold > 0
    GROUP BY product_id, price
    UNION ALL
    SELECT product_id, 0.00, 0, sum(qty) FROM stock_adjustments
    WHERE pos_id = ANY(${POS_IDS}) AND date BETWEEN :from AND :to
      AND reason = 'lost' AND undone_at IS NULL
    GROUP BY product_id
  )
  SELECT publication_id, title, edition.price, ${UNIT_COST} AS unit_cost,
    (array_agg(cover_url ORDER BY edition_date DESC, id))[1] AS cover_url,
    sum(sold_count)::integer AS sold_count, sum(lost_count)::integer AS lost_count
  FROM copies AS edition JOIN products ON products.id = product_id
  GROUP BY 1, 2, 3, 4
  ORDER BY max(edition_date) DESC, title, publication_id`);

export const selectUnitCosts = prepareQuery<
  { vendorId: string; productIds: string[] },
  { product_id: string; unit_cost: Money | null }
>(`
  SELECT product_id, ${UNIT_COST} AS unit_cost
  FROM (SELECT DISTINCT unnest(:productIds::uuid[]) AS product_id) AS edition`);

export const selectLosses = prepareQuery<EarningsPeriod, Earnings["losses"][number]>(`
  SELECT id, product_id, undone_at IS NOT NULL AS is_undone FROM stock_adjustments
  WHERE pos_id = ANY(${POS_IDS}) AND date BETWEEN :from AND :to AND reason = 'lost'
  ORDER BY id`);

/** The products of each stand's `lineLimit` newest order lines, and those logged from `firstLogDate`. */
export const selectRecentProducts = prepareQuery<
  { vendorId: string; lineLimit: number; firstLogDate: CalendarDate },
  { product_id: string }
>(`
  SELECT product_id FROM points_of_sale AS pos, LATERAL (
    SELECT product_id FROM order_lines WHERE order_pos_id = pos.id AND product_edition_date IS NOT NULL
    ORDER BY product_edition_date DESC LIMIT :lineLimit
  ) AS line
  WHERE pos.vendor_id = :vendorId
  UNION SELECT product_id FROM daily_logs WHERE vendor_id = :vendorId AND date >= :firstLogDate`);
