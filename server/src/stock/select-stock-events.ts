import type { StockEvent } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

/** Merges one edition's deliveries, daily logs and returns, newest first. */
export const selectStockEvents = prepareQuery<
  { vendorId: string; productId: string; timeZone: string },
  StockEvent
>(`
  SELECT 'received' AS kind, pos_id, received AS qty,
    (least(delivered_at, counted_at) AT TIME ZONE :timeZone)::date AS date,
    jsonb_build_object('id', id, 'number', number, 'listed_qty', (
      SELECT coalesce(sum(coalesce(delivered_qty, qty)), 0) FROM order_lines
      WHERE order_id = orders.id AND product_id = :productId
    )) AS order
  FROM (
    SELECT source_id AS id, sum(received)::integer AS received, max(changed_at) AS counted_at
    FROM stock_entries WHERE vendor_id = :vendorId AND product_id = :productId GROUP BY source_id
  ) AS source
  JOIN orders USING (id)
  WHERE state = 'delivered' OR counted_at IS NOT NULL
  UNION ALL
  SELECT kind, pos_id, qty, date, NULL FROM daily_logs,
    LATERAL (VALUES ('sold', counter_sold), ('delivered', subscription_delivered)) AS figure (kind, qty)
  WHERE vendor_id = :vendorId AND product_id = :productId AND qty > 0
  UNION ALL
  SELECT 'returned', pos_id, qty, (coalesce(submitted_at, created_at) AT TIME ZONE :timeZone)::date, NULL
  FROM return_shares AS share JOIN returns ON returns.id = return_id
  WHERE share.vendor_id = :vendorId AND product_id = :productId AND qty > 0
  ORDER BY date DESC, kind, pos_id, "order", qty`);
