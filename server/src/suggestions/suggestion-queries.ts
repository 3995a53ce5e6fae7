import { type CalendarDate, LIMITS, type Money } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";
import type { PublicationHistory } from "./advice.ts";
import { FORECAST_HISTORY_LENGTH, MAX_COMPARED_EDITIONS } from "./forecast.ts";

const RECENT_DAY_COUNT = 35;
const HORIZON_DAY_COUNT = 7;

/** The publications that a point of sale sold most of lately, one cart's worth. */
export const selectBestSellers = prepareQuery<
  { posId: string; today: CalendarDate },
  { publication_id: string }
>(`
  SELECT (SELECT publication_id FROM products WHERE id = product_id) FROM (
    SELECT product_id, sum(counter_sold + subscription_delivered) AS copy_count FROM daily_logs
    WHERE pos_id = :posId AND date > :today::date - ${RECENT_DAY_COUNT} GROUP BY product_id
  ) AS recent_logs
  GROUP BY publication_id
  ORDER BY sum(copy_count) DESC, publication_id LIMIT ${LIMITS.orderLineCount}`);

interface HistoryParameters {
  vendorId: string;
  posId: string;
  today: CalendarDate;
  publicationIds: string[];
  /** Those of `publicationIds` whose forecast uses every outcome, and not only the latest. */
  dailyIds: string[];
}

/**
 * The outcomes of each publication's off-sale editions. An edition is left out if nothing at all was
 * logged while it was on sale: its sales are unknown, not zero. Collected reservations are taken out,
 * because the open ones are added to the forecast.
 */
export const selectPublicationHistories = prepareQuery<
  HistoryParameters,
  PublicationHistory & { publication_id: string }
>(`
  WITH past_editions AS MATERIALIZED (
    SELECT publication_id, edition.*, EXISTS (
      SELECT FROM daily_logs
      WHERE product_id = edition.id AND vendor_id = :vendorId
        -- Without IS TRUE, the planner hashes every log that the point of sale has ever had.
        AND (pos_id = :posId AND counter_sold + subscription_delivered > 0) IS TRUE
    ) AS has_sales
    FROM unnest(:publicationIds::uuid[]) AS listed (publication_id), LATERAL (
      SELECT id, edition_date, lag(edition_date) OVER (ORDER BY edition_date DESC) AS next_date
      FROM products WHERE publication_id = listed.publication_id AND edition_date <= :today
      ORDER BY edition_date DESC LIMIT ${FORECAST_HISTORY_LENGTH + 1}
    ) AS edition WHERE next_date IS NOT NULL
  ), measured_ids AS (
    -- The editions that a forecast compares, and those without sales, whose stock decides if they count.
    SELECT id FROM (
      SELECT *, count(*) FILTER (WHERE has_sales) OVER (
        PARTITION BY publication_id ORDER BY edition_date DESC ROWS UNBOUNDED PRECEDING) AS position
      FROM past_editions
    ) AS edition
    WHERE CASE WHEN has_sales THEN position <= ${MAX_COMPARED_EDITIONS} OR publication_id = ANY (:dailyIds)
      ELSE EXISTS (
        SELECT FROM daily_logs WHERE pos_id = :posId AND date >= edition_date AND date < next_date) END
  ), collections AS (
    SELECT outcome.product_id, sum(qty)::integer AS collected
    FROM hold_outcomes AS outcome
    JOIN reservations ON (reservations.id, reservations.vendor_id) = (reservation_id, outcome.vendor_id)
    WHERE outcome.product_id = ANY (ARRAY(TABLE measured_ids))
      AND outcome.vendor_id = :vendorId AND pos_id = :posId AND is_collected
    GROUP BY outcome.product_id
  ), damages AS (
    -- A stock level omits the damaged copies that have been returned.
    SELECT product_id, sum(qty)::integer AS damaged_count FROM stock_adjustments
    WHERE pos_id = :posId AND reason = 'damaged' AND undone_at IS NULL GROUP BY product_id
  ), outcomes AS (
    SELECT product_id AS id, delivered, for_sale_count,
      for_sale_count - coalesce(collected, 0) AS received,
      greatest(sold - coalesce(collected, 0), 0) AS sold
    FROM get_stock_by_pos(:vendorId, ARRAY(TABLE measured_ids), '{}')
    LEFT JOIN collections USING (product_id) LEFT JOIN damages USING (product_id),
    LATERAL (SELECT received + moved - lost - coalesce(damaged_count, 0) AS for_sale_count) AS supply
    WHERE pos_id = :posId
  )
  SELECT publication_id, json_agg(edition_date ORDER BY edition_date DESC) AS dates,
    json_agg(json_build_object(
      'edition_date', edition_date, 'delivered', delivered, 'received', received, 'sold', sold
    ) ORDER BY edition_date DESC) FILTER (WHERE outcomes.id IS NOT NULL) AS history
  FROM past_editions FULL JOIN outcomes USING (id)
  WHERE has_sales OR for_sale_count > 0
  GROUP BY publication_id`);

/** Each publication's next edition, any others of the coming week and `reservedIds`, soonest first. */
export const selectUpcomingEditions = prepareQuery<
  { publicationIds: string[]; reservedIds: string[]; today: CalendarDate },
  ProductRow
>(`
  SELECT ${PRODUCT_COLUMNS}
  FROM (
    SELECT *, row_number() OVER (PARTITION BY publication_id ORDER BY edition_date, id) AS position
    FROM products
    WHERE publication_id = ANY(:publicationIds) AND edition_date > :today AND orderable
  ) AS products
  WHERE position = 1 OR edition_date <= :today::date + ${HORIZON_DAY_COUNT} OR id = ANY(:reservedIds)
  ORDER BY products.edition_date, products.title, products.id`);

export interface CopyValue {
  product_id: string;
  price: Money;
  cost: Money | null;
}

/** The cost is the one written on the stand's latest line of the publication, or else the discount's. */
export const selectCopyValues = prepareQuery<
  { vendorId: string; posId: string; productIds: string[] },
  CopyValue
>(`
  SELECT products.id AS product_id, coalesce(line.unit_price, price) AS price,
    coalesce(line.unit_cost, apply_discount(price, discount_percent)) AS cost
  FROM products JOIN vendors ON vendors.id = :vendorId LEFT JOIN LATERAL (
    SELECT own_line.* FROM products AS edition, LATERAL (
      SELECT unit_price, unit_cost, has_explicit_cost FROM order_lines
      WHERE product_id = edition.id AND order_vendor_id = :vendorId AND order_pos_id = :posId
      ORDER BY seq DESC LIMIT 1
    ) AS own_line
    WHERE edition.publication_id = products.publication_id ORDER BY edition_date DESC LIMIT 1
  ) AS line ON has_explicit_cost
  WHERE products.id = ANY(:productIds)`);

/**
 * The latest released edition of each product's publication and those after it, oldest first. Tenfold
 * vendor: the request takes 40 ms with this lateral join, 310 ms with a subquery for each edition.
 */
export const selectCurrentAndFutureEditions = prepareQuery<
  { productIds: string[]; today: CalendarDate },
  ProductRow
>(`
  SELECT ${PRODUCT_COLUMNS}
  FROM (SELECT DISTINCT publication_id FROM products WHERE id = ANY(:productIds)) AS listed, LATERAL (
    SELECT coalesce(max(edition_date), :today) AS first_date FROM products
    WHERE publication_id = listed.publication_id AND edition_date <= :today
  ) AS released, products
  WHERE products.publication_id = listed.publication_id AND edition_date >= first_date AND orderable
  ORDER BY edition_date, id`);
