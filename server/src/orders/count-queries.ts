import { prepareQuery } from "../database/index.ts";

/** A line of an order, or a count whose line was deleted. */
export interface CountedLine {
  line_id: string;
  product_id: string;
  line_index: number;
  counted_qty: number | null;
}

export const selectCountedLines = prepareQuery<{ orderId: string }, CountedLine>(
  "SELECT line_id, product_id, line_index, counted_qty FROM list_counted_lines(:orderId)",
);

/** One statement for any number of counts. An unchanged count keeps its `counted_at`. */
export const upsertCounts = prepareQuery<{ orderId: string; countsJson: string }>(`
  INSERT INTO delivery_counts AS stored
    (order_id, vendor_id, pos_id, product_id, line_index, counted_qty)
  SELECT id, vendor_id, pos_id, product_id, line_index, counted_qty
  FROM orders, jsonb_to_recordset(:countsJson)
    AS line (product_id uuid, line_index integer, counted_qty integer)
  WHERE id = :orderId
  ON CONFLICT (order_id, product_id, line_index) DO UPDATE
  SET counted_qty = excluded.counted_qty, counted_at = excluded.counted_at
  WHERE stored.counted_qty <> excluded.counted_qty`);
