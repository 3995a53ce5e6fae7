import type { Order, OrderComplaintState, OrderLine } from "@dawnstand/contract";
import type { OrderEntity } from "../database/entities/order.entity.ts";
import {
  prepareQuery,
  PRODUCT_JSON_COLUMNS,
  type ProductRow,
  selectJsonArray,
} from "../database/index.ts";

export type OrderSummaryRow = Pick<
  OrderEntity,
  Exclude<keyof OrderEntity & keyof Order, "lines" | "events"> | "totals"
>;

export interface OrderLineRow extends Omit<OrderLine, "order_id" | "product_id" | "product"> {
  product: ProductRow;
  /** True for a count whose line was deleted. */
  is_removed: boolean;
}

interface OrderRow
  extends OrderSummaryRow, Pick<Order, "events" | "movements" | "open_complaint_id"> {
  counted_at: Date | null;
  lines: OrderLineRow[];
}

/**
 * Hot path: a cold start reads up to 12 orders. It is one statement, so that the state, the lines and
 * the events agree without a transaction.
 */
export const selectOrder = prepareQuery<
  { id: string; vendorId: string; openStates: readonly OrderComplaintState[] },
  OrderRow
>(`
  SELECT id, number, version, vendor_id, pos_id, type, state, origin,
    created_at, submitted_at, delivered_at,
    (SELECT to_json(order_totals) FROM order_totals WHERE order_id = :id) AS totals,
    (SELECT max(counted_at) FROM delivery_counts WHERE order_id = :id) AS counted_at,
    (SELECT id FROM order_complaints WHERE order_id = :id AND state = ANY (:openStates))
      AS open_complaint_id,
    ${selectJsonArray("SELECT state, at FROM order_events WHERE order_id = :id ORDER BY seq")} AS events,
    ${selectJsonArray(`
      SELECT id, vendor_id, date, concept, debit::text, credit::text, due_date, receipt_path,
        order_id, return_id
      FROM account_movements WHERE order_id = :id ORDER BY date, seq`)} AS movements,
    ${selectJsonArray(`
      SELECT line_id AS id, qty, delivered_qty, counted_qty, note, is_removed,
        coalesce(unit_price::text, price) AS unit_price, unit_cost::text, product
      FROM list_counted_lines(:id), LATERAL (
        SELECT ${PRODUCT_JSON_COLUMNS} FROM products WHERE id = product_id
      ) AS product
      ORDER BY seq, title, product_id, line_index`)} AS lines
  FROM orders WHERE id = :id AND vendor_id = :vendorId`);
