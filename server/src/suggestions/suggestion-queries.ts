import { type CalendarDate, LIMITS } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";
import { type EditionOutcome, FORECAST_HISTORY_LENGTH } from "./forecast.ts";

const RECENT_DAY_COUNT = 35;
const HORIZON_DAY_COUNT = 7;

interface SuggestionParameters {
  vendorId: string;
  posId: string;
  distributorId: string;
  today: CalendarDate;
}

/**
 * The titles that a point of sale sold most of lately, one cart's worth, each with the outcomes of
 * its off-sale editions. An edition is left out if nothing at all was logged while it was on sale:
 * its sales are unknown, not zero.
 */
export const selectTitleHistories = prepareQuery<
  SuggestionParameters,
  { title: string; history: EditionOutcome[] }
>(`
  WITH recent_titles AS (
    -- Usual vendor: the query takes 47 ms with this subquery, 65 ms with a join.
    SELECT (SELECT title FROM products WHERE id = product_id) FROM (
      SELECT product_id, sum(counter_sold + subscription_delivered) AS copy_count FROM daily_logs
      WHERE pos_id = :posId AND date > :today::date - ${RECENT_DAY_COUNT} GROUP BY product_id
    ) AS recent_logs
    GROUP BY title ORDER BY sum(copy_count) DESC, title LIMIT ${LIMITS.orderLineCount}
  ), past_editions AS (
    -- Tenfold vendor: the query takes 154 ms with this lateral join, 221 ms with a window.
    SELECT title, edition.* FROM recent_titles, LATERAL (
      SELECT id, edition_date, lag(edition_date) OVER (ORDER BY edition_date DESC) AS next_date
      FROM products
      WHERE distributor_id = :distributorId AND title = recent_titles.title
        AND edition_date <= :today
      ORDER BY edition_date DESC LIMIT ${FORECAST_HISTORY_LENGTH + 1}
    ) AS edition WHERE next_date IS NOT NULL
  )
  SELECT title, json_agg(json_build_object(
    'edition_date', edition_date, 'received', received, 'sold', sold, 'delivered', delivered
  ) ORDER BY edition_date DESC) AS history
  FROM past_editions
  JOIN get_stock_levels(:vendorId, :posId, ARRAY(SELECT id FROM past_editions)) ON product_id = id
  WHERE sold + delivered > 0 OR (received > 0 AND EXISTS (
    SELECT FROM daily_logs WHERE pos_id = :posId AND date >= edition_date AND date < next_date))
  GROUP BY title`);

/**
 * Each title's next edition, and any others of the coming week, soonest first.
 * `already_ordered` aggregates the orders of the point of sale.
 */
export const selectUpcomingEditions = prepareQuery<
  SuggestionParameters & { titles: string[] },
  ProductRow & { already_ordered: number }
>(`
  SELECT ${PRODUCT_COLUMNS}, (
    SELECT coalesce(sum(qty), 0)::integer FROM vendor_order_lines AS line
    JOIN order_lines ON order_lines.id = line.line_id
    JOIN orders ON orders.id = line.order_id
    WHERE line.vendor_id = :vendorId AND line.product_id = products.id
      AND orders.pos_id = :posId AND orders.state NOT IN ('draft', 'cancelled')
  ) AS already_ordered
  FROM (
    SELECT *, row_number() OVER (PARTITION BY title ORDER BY edition_date, id) AS position
    FROM products
    WHERE distributor_id = :distributorId AND title = ANY(:titles)
      AND edition_date > :today AND orderable
  ) AS products
  WHERE position = 1 OR edition_date <= :today::date + ${HORIZON_DAY_COUNT}
  ORDER BY products.edition_date, products.title, products.id`);

/**
 * Each title's latest released edition and those after it, oldest first. Tenfold vendor: the request
 * takes 40 ms with this lateral join, 310 ms with a subquery for each edition.
 */
export const selectCurrentAndFutureEditions = prepareQuery<
  { distributorId: string; today: CalendarDate; titles: string[] },
  ProductRow
>(`
  SELECT ${PRODUCT_COLUMNS} FROM unnest(:titles::text[]) AS listed (title), LATERAL (
    SELECT coalesce(max(edition_date), :today) AS first_date FROM products
    WHERE distributor_id = :distributorId AND title = listed.title AND edition_date <= :today
  ) AS released, products
  WHERE distributor_id = :distributorId AND products.title = listed.title
    AND edition_date >= first_date AND orderable
  ORDER BY edition_date, id`);
