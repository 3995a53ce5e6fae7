import { type CalendarDate, LIMITS, type Money } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";
import { type EditionOutcome, FORECAST_HISTORY_LENGTH } from "./forecast.ts";

const RECENT_DAY_COUNT = 35;
const HORIZON_DAY_COUNT = 7;

/**
 * The publications that a point of sale sold most of lately, one cart's worth, each with the
 * outcomes of its off-sale editions. An edition is left out if nothing at all was logged while it
 * was on sale: its sales are unknown, not zero. Collected reservations are taken out, because the
 * open ones are added to the forecast.
 */
export const selectPublicationHistories = prepareQuery<
  { vendorId: string; posId: string; today: CalendarDate },
  { publication_id: string; history: EditionOutcome[] }
>(`
  WITH recent_publications AS (
    -- Usual vendor: the query takes 47 ms with this subquery, 65 ms with a join.
    SELECT (SELECT publication_id FROM products WHERE id = product_id) FROM (
      SELECT product_id, sum(counter_sold + subscription_delivered) AS copy_count FROM daily_logs
      WHERE pos_id = :posId AND date > :today::date - ${RECENT_DAY_COUNT} GROUP BY product_id
    ) AS recent_logs
    GROUP BY publication_id
    ORDER BY sum(copy_count) DESC, publication_id LIMIT ${LIMITS.orderLineCount}
  ), past_editions AS (
    -- Tenfold vendor: the query takes 154 ms with this lateral join, 221 ms with a window.
    SELECT publication_id, edition.* FROM recent_publications, LATERAL (
      SELECT id, edition_date, lag(edition_date) OVER (ORDER BY edition_date DESC) AS next_date
      FROM products
      WHERE publication_id = recent_publications.publication_id AND edition_date <= :today
      ORDER BY edition_date DESC LIMIT ${FORECAST_HISTORY_LENGTH + 1}
    ) AS edition WHERE next_date IS NOT NULL
  ), collections AS (
    SELECT outcome.product_id AS id, sum(qty)::integer AS collected
    FROM hold_outcomes AS outcome
    JOIN reservations ON (reservations.id, reservations.vendor_id) = (reservation_id, outcome.vendor_id)
    WHERE outcome.product_id = ANY (ARRAY(SELECT id FROM past_editions))
      AND outcome.vendor_id = :vendorId AND pos_id = :posId AND is_collected
    GROUP BY outcome.product_id
  ), damages AS (
    -- A stock level omits the damaged copies that have been returned.
    SELECT product_id AS id, sum(qty)::integer AS damaged_count FROM stock_adjustments
    WHERE pos_id = :posId AND reason = 'damaged' AND undone_at IS NULL GROUP BY product_id
  )
  SELECT publication_id, json_agg(json_build_object(
    'edition_date', edition_date, 'delivered', delivered,
    'received', for_sale_count - coalesce(collected, 0),
    'sold', greatest(sold - coalesce(collected, 0), 0)
  ) ORDER BY edition_date DESC) AS history
  FROM past_editions LEFT JOIN collections USING (id) LEFT JOIN damages USING (id)
  JOIN get_stock_levels(:vendorId, :posId, ARRAY(SELECT id FROM past_editions)) ON product_id = id,
  LATERAL (SELECT received + moved - lost - coalesce(damaged_count, 0) AS for_sale_count) AS supply
  WHERE sold + delivered > 0 OR (for_sale_count > 0 AND EXISTS (
    SELECT FROM daily_logs WHERE pos_id = :posId AND date >= edition_date AND date < next_date))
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
