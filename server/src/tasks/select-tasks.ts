import type { CalendarDate, OrderComplaintState, VendorTasks } from "@dawnstand/contract";
import { formatInstant, prepareQuery, PRODUCT_RECORD, selectJsonArray } from "../database/index.ts";

interface TaskParameters {
  vendorId: string;
  timeZone: string;
  now: Date;
  today: CalendarDate;
  yesterdayStart: Date;
  complaintWindowStart: Date;
  openStates: readonly OrderComplaintState[];
}

/**
 * A union, so that each state is read through its own index. The subqueries make the planner reuse
 * one plan, and each OFFSET 0 keeps it from scanning every vendor's rows.
 */
const selectRecentDeliveries = (sinceSql: string) => `(
  SELECT * FROM orders WHERE vendor_id = (SELECT :vendorId::uuid) AND state = 'dispatched'
  UNION ALL
  SELECT * FROM orders WHERE vendor_id = (SELECT :vendorId::uuid) AND state = 'delivered'
    AND delivered_at >= (SELECT ${sinceSql}::timestamptz)
) AS orders, LATERAL (SELECT * FROM order_totals WHERE order_id = orders.id OFFSET 0) AS totals`;

const UNCHECKED_DELIVERIES = `
  SELECT id AS order_id, number AS order_number, pos_id, date, line_count
  FROM ${selectRecentDeliveries(":yesterdayStart")},
    coalesce((delivered_at AT TIME ZONE :timeZone)::date, delivery_date, :today) AS date
  WHERE line_count > 0 AND CASE
    WHEN EXISTS (SELECT FROM delivery_counts WHERE order_id = orders.id)
    THEN EXISTS (SELECT FROM list_counted_lines(orders.id) WHERE counted_qty IS NULL) ELSE true END
  ORDER BY date, number`;

/** `missing_count` follows the app's `getShortQuantity`. */
const SHORTAGES = `
  SELECT id AS order_id, number AS order_number, missing_count,
    ${formatInstant("coalesce(delivered_at, counted_at)")} AS delivered_at
  FROM ${selectRecentDeliveries(":complaintWindowStart")}, LATERAL (
    SELECT max(counted_at) AS counted_at, CASE
      WHEN count(*) > 0 THEN (
        SELECT sum(greatest(0, CASE
          WHEN counted_qty IS NOT NULL THEN greatest(qty, delivered_qty) - counted_qty
          WHEN state = 'delivered' THEN qty - delivered_qty END))::integer
        FROM list_counted_lines(orders.id))
      WHEN state = 'delivered' THEN short_count END AS missing_count
    FROM delivery_counts WHERE order_id = orders.id
  ) AS shortage
  -- A "missing" complaint has claimed the shortage; any open complaint forbids a second one.
  WHERE missing_count > 0 AND NOT EXISTS (
    SELECT FROM order_complaints AS complaint WHERE complaint.order_id = orders.id
      AND (reason = 'missing' OR complaint.state = ANY(:openStates)) OFFSET 0)
  ORDER BY coalesce(orders.delivered_at, counted_at), number`;

const DELIVERIES_WITH_NOTES = `
  SELECT id AS order_id, number AS order_number, note_count,
    ${formatInstant("delivered_at")} AS delivered_at
  FROM ${selectRecentDeliveries(":yesterdayStart")}
  WHERE state = 'delivered' AND note_count > 0
  ORDER BY orders.delivered_at, number`;

/** Aggregates today's route by product, and keeps the products that the vendor has too few of. */
const ROUTE_SHORTFALLS = `
  WITH demand AS (
    SELECT product_id, count(*)::integer AS needed
    FROM route_stops, unnest(product_ids) AS product_id
    WHERE vendor_id = :vendorId AND date = :today
    GROUP BY product_id
  ), supply AS (
    SELECT product_id, sum(received)::integer AS received_count
    FROM get_stock_by_pos(:vendorId, ARRAY(SELECT product_id FROM demand), '{}') GROUP BY product_id
  )
  SELECT :today::date AS date, ${PRODUCT_RECORD} AS product, needed, received, (
    SELECT (array_agg(orders.id ORDER BY orders.created_at DESC))[1]
    FROM order_lines AS line JOIN orders ON orders.id = line.order_id
    WHERE line.order_vendor_id = :vendorId AND line.product_id = products.id
      AND orders.state IN ('submitted', 'accepted', 'dispatched')
      AND NOT EXISTS (SELECT FROM delivery_counts WHERE order_id = orders.id AND product_id = products.id)
    HAVING sum(qty) >= needed - received
  ) AS covering_order_id
  FROM demand LEFT JOIN supply USING (product_id) JOIN products ON products.id = product_id,
    coalesce(received_count, 0) AS received
  WHERE needed > received
  ORDER BY needed - received DESC, title`;

/** The unread checks. One with neither a difference nor a note expires after 7 days. */
const CHECKED_RETURNS = `
  SELECT returns.id AS return_id, period_start, period_end, submitted_copy_count, copy_count,
    has_differences
  FROM returns JOIN return_forms ON return_forms.id = form_id,
  LATERAL (SELECT EXISTS (
    SELECT FROM return_lines WHERE return_id = returns.id AND counted_qty <> submitted_qty
  )) AS comparison (has_differences)
  WHERE vendor_id = :vendorId AND is_check_unread AND (
    has_differences OR check_note <> '' OR EXISTS (
      SELECT FROM return_events
      WHERE return_id = returns.id AND at > :now::timestamptz - interval '7 days'))
  ORDER BY submitted_at DESC, returns.id`;

/** Hot path: most changes refetch the tasks. One statement also gives them one snapshot. */
export const selectTasks = prepareQuery<TaskParameters, VendorTasks>(`
  SELECT ${selectJsonArray(UNCHECKED_DELIVERIES)} AS deliveries,
    ${selectJsonArray(SHORTAGES)} AS shortages,
    ${selectJsonArray(DELIVERIES_WITH_NOTES)} AS reservations,
    ${selectJsonArray(ROUTE_SHORTFALLS)} AS route_shortfalls,
    ${selectJsonArray(CHECKED_RETURNS)} AS checked_returns,
    EXISTS (SELECT FROM orders WHERE vendor_id = :vendorId AND state <> 'draft') AS has_order,
    -- The condition on the date admits the partial index.
    EXISTS (SELECT FROM daily_logs WHERE vendor_id = :vendorId AND date IS NOT NULL) AS has_daily_log`);
