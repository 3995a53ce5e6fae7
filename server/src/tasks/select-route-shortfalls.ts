import type { CalendarDate, RouteShortfall } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";

/** Aggregates a day's route by product, and keeps the products that the vendor has too few of. */
export const selectRouteShortfalls = prepareQuery<
  { vendorId: string; date: CalendarDate },
  ProductRow & Omit<RouteShortfall, "date" | "product">
>(`
  WITH demand AS (
    SELECT product_id, count(*)::integer AS needed
    FROM route_stops, unnest(product_ids) AS product_id
    WHERE vendor_id = :vendorId AND date = :date
    GROUP BY product_id
  ), supply AS (
    SELECT product_id, sum(received)::integer AS received_count
    FROM get_stock_by_pos(:vendorId, ARRAY(SELECT product_id FROM demand), '{}') GROUP BY product_id
  )
  SELECT ${PRODUCT_COLUMNS}, needed, received, (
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
  ORDER BY needed - received DESC, title`);
