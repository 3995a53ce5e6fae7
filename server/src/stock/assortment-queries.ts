import type { AssortmentItem, CalendarDate } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";

/** An edition received or logged within this many days is listed even if a later one exists. */
const RECENT_DAY_COUNT = 7;
/** Long enough to keep the latest delivery of a quarterly. */
const DELIVERY_DAY_COUNT = 100;
const BEST_SELLER_DAY_COUNT = 14;
/** The gap between a weekday paper's Friday and Monday editions. */
const DAILY_GAP_DAY_COUNT = 3;
const CARRIED_LIMIT = 600;
const OTHER_LIMIT = 200;
/** Bounds the catalog scan when the back office never retires a current edition. */
const CATALOG_SCAN_LIMIT = 2000;

const IS_RELEASED = "kind = 'future' AND edition_date <= :date";
const NEAREST_FIRST = "edition_date > :date, abs(edition_date - :date), edition DESC";
const EDITION_RANK = `row_number() OVER (PARTITION BY publication_id ORDER BY ${NEAREST_FIRST})`;

/** One index range for each kind: with OR, the scan first passes every announced edition. */
const selectNewestEditions = (kindCondition: string) => `(
  SELECT id, publication_id, title, edition, edition_date FROM products
  WHERE distributor_id = :distributorId AND ${kindCondition}
  ORDER BY edition_date DESC, id DESC LIMIT ${CATALOG_SCAN_LIMIT})`;

interface AssortmentParameters {
  vendorId: string;
  posId: string;
  distributorId: string;
  date: CalendarDate;
  /** The first instant of `date`. */
  dayStart: Date;
}

export type RankedEdition = { id: string } & Pick<AssortmentItem, "is_carried" | "recent_sold">;

/** Aggregates the route, the deliveries and the logs into one ranking of editions. */
export const selectRankedEditions = prepareQuery<AssortmentParameters, RankedEdition>(`
  WITH routed AS (
    SELECT DISTINCT unnest(product_ids) AS id FROM route_stops WHERE vendor_id = :vendorId AND date = :date
  ),
  arrivals AS (
    SELECT product_id, delivered_at FROM orders
    JOIN order_lines ON order_lines.order_id = orders.id AND coalesce(delivered_qty, qty) > 0
    WHERE vendor_id = :vendorId AND pos_id = :posId AND state = 'delivered'
    UNION ALL
    SELECT product_id, counted_at FROM delivery_counts WHERE pos_id = :posId AND counted_qty > 0
    UNION ALL
    SELECT product_id, created_at FROM stock_adjustments WHERE to_pos_id = :posId AND undone_at IS NULL
  ),
  activity AS (
    SELECT product_id AS id, max(delivered_at) AS delivered_at,
      max(date) >= :date - ${RECENT_DAY_COUNT} AS is_logged,
      sum(counter_sold) FILTER (WHERE date < :date)::integer AS earlier_sold
    FROM (
      SELECT product_id, delivered_at, NULL::date AS date, NULL::integer AS counter_sold FROM arrivals
      WHERE delivered_at BETWEEN :dayStart::timestamptz - interval '${DELIVERY_DAY_COUNT} days'
        AND :dayStart::timestamptz + interval '${RECENT_DAY_COUNT} days'
      UNION ALL
      SELECT product_id, NULL, date, counter_sold FROM daily_logs
      WHERE pos_id = :posId AND date BETWEEN :date - ${BEST_SELLER_DAY_COUNT} AND :date
        AND counter_sold + subscription_delivered > 0
    ) AS entry
    GROUP BY product_id
  ),
  publications AS (
    SELECT publication_id, sum(earlier_sold)::integer AS sold, bool_or(is_logged) AS is_logged,
      (array_agg(id) FILTER (WHERE delivered_at IS NOT NULL))[1] AS received_id
    FROM (
      SELECT activity.*, publication_id FROM activity JOIN products USING (id)
      ORDER BY publication_id, ${NEAREST_FIRST}
    ) AS nearest_first
    GROUP BY publication_id
  ),
  carried_ids AS (
    SELECT id FROM routed
    UNION SELECT received_id FROM publications WHERE received_id IS NOT NULL
    UNION SELECT id FROM activity
      WHERE is_logged OR delivered_at >= (SELECT :dayStart::timestamptz - interval '${RECENT_DAY_COUNT} days')
    UNION SELECT product_id FROM orders JOIN order_lines ON order_lines.order_id = orders.id
      WHERE vendor_id = :vendorId AND pos_id = :posId AND state = 'dispatched'
        AND product_edition_date <= :date
    -- A publication's new edition is on the stand before any delivery of it is recorded.
    UNION SELECT latest.id
      -- Tenfold vendor: the query takes 255 ms with this lateral join, 457 ms with DISTINCT ON.
      FROM publications, LATERAL (
        SELECT id, kind, edition_date FROM products
        WHERE publication_id = publications.publication_id AND edition_date <= :date
        ORDER BY edition_date DESC LIMIT 1
      ) AS latest
      WHERE is_logged AND (kind = 'current' OR ${IS_RELEASED})
  ),
  carried AS (
    SELECT id, sold, row_number() OVER (
      ORDER BY edition_rank > 1 AND id NOT IN (SELECT id FROM routed),
        coalesce(sold, 0) DESC, title, publication_id, edition_rank) AS position
    FROM (
      SELECT id, publication_id, title, ${EDITION_RANK} AS edition_rank
      FROM carried_ids JOIN products USING (id)
    ) AS ranked
    LEFT JOIN publications USING (publication_id)
    ORDER BY position LIMIT ${CARRIED_LIMIT}
  ),
  current_editions AS (
    ${selectNewestEditions("kind = 'current'")}
    UNION ALL ${selectNewestEditions(IS_RELEASED)}
    ORDER BY edition_date DESC, id DESC LIMIT ${CATALOG_SCAN_LIMIT}
  ),
  others AS (
    SELECT id, sold, row_number() OVER (ORDER BY edition_rank, title, id) AS position
    FROM (
      SELECT * FROM (
        SELECT id, publication_id, title, ${EDITION_RANK} AS edition_rank FROM current_editions
      ) AS ranked
      WHERE id NOT IN (SELECT id FROM carried_ids)
      ORDER BY edition_rank, title, id LIMIT ${OTHER_LIMIT}
    ) AS first_others
    LEFT JOIN publications USING (publication_id)
  )
  SELECT id, is_carried, coalesce(sold, 0) AS recent_sold
  FROM (SELECT *, true AS is_carried FROM carried UNION ALL SELECT *, false FROM others) AS listed
  ORDER BY is_carried DESC, position`);

export const selectEditions = prepareQuery<
  { productIds: string[] },
  ProductRow & Pick<AssortmentItem, "is_daily">
>(`
  SELECT ${PRODUCT_COLUMNS}, EXISTS (
    SELECT FROM products AS neighbor
    WHERE neighbor.publication_id = products.publication_id
      AND neighbor.edition_date <> products.edition_date
      AND neighbor.edition_date BETWEEN products.edition_date - ${DAILY_GAP_DAY_COUNT}
        AND products.edition_date + ${DAILY_GAP_DAY_COUNT}
  ) AS is_daily
  FROM products WHERE id = ANY (:productIds)`);
