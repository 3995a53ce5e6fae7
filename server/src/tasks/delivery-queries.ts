import type {
  CalendarDate,
  DeliveryShortage,
  OrderComplaintState,
  UncheckedDelivery,
} from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

interface DeliveryParameters {
  vendorId: string;
  deliveredSince: Date;
}

/**
 * A union, so that each state is read through its own index. The subqueries make the planner reuse
 * one plan; planning took two fifths of these queries' time.
 */
const RECENT_DELIVERIES = `(
  SELECT * FROM orders WHERE vendor_id = (SELECT :vendorId::uuid) AND state = 'dispatched'
  UNION ALL
  SELECT * FROM orders WHERE vendor_id = (SELECT :vendorId::uuid) AND state = 'delivered'
    AND delivered_at >= (SELECT :deliveredSince::timestamptz)
) AS orders JOIN order_totals ON order_totals.order_id = orders.id`;

export const selectUncheckedDeliveries = prepareQuery<
  DeliveryParameters & { timeZone: string; today: CalendarDate },
  UncheckedDelivery
>(`
  SELECT id AS order_id, number AS order_number, pos_id, date, line_count
  FROM ${RECENT_DELIVERIES},
    coalesce((delivered_at AT TIME ZONE :timeZone)::date, delivery_date, :today) AS date
  WHERE line_count > 0 AND CASE
    WHEN EXISTS (SELECT FROM delivery_counts WHERE order_id = orders.id)
    THEN EXISTS (SELECT FROM list_counted_lines(orders.id) WHERE counted_qty IS NULL) ELSE true END
  ORDER BY date, number`);

/** `missing_count` follows the app's `getShortQuantity`. */
export const selectShortages = prepareQuery<
  DeliveryParameters & { openStates: readonly OrderComplaintState[] },
  Omit<DeliveryShortage, "delivered_at"> & { delivered_at: Date }
>(`
  SELECT id AS order_id, number AS order_number, missing_count,
    coalesce(delivered_at, counted_at) AS delivered_at
  FROM ${RECENT_DELIVERIES}, LATERAL (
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
      AND (reason = 'missing' OR complaint.state = ANY(:openStates)))
  ORDER BY 4, number`);
