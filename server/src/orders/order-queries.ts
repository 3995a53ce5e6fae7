import {
  getCoverValue,
  getToday,
  instantSchema,
  OPEN_ORDER_COMPLAINT_STATES,
  type Order,
  type OrderLine,
  type OrderQuery,
  type OrderSummary,
  type Page,
} from "@dawnstand/contract";
import { type EntityManager, In } from "typeorm";
import { z } from "zod";
import { OrderComplaintEntity } from "../database/entities/order-complaint.entity.ts";
import { OrderEventEntity } from "../database/entities/order-event.entity.ts";
import type { OrderEntity } from "../database/entities/order.entity.ts";
import { createPage, decodeCursor, NotFoundError, type VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";

type SummaryRow = OrderEntity & Omit<OrderSummary, keyof OrderEntity>;
type LineRow = ProductRow & Pick<OrderLine, "qty" | "delivered_qty" | "note"> & { line_id: string };

const sortKeySchema = z.tuple([instantSchema, z.int32()]);

const SELECT_SUMMARIES = `
  SELECT id, number, vendor_id, pos_id, type, state, origin, created_at, submitted_at, delivered_at,
    coalesce(line_count, 0) AS line_count,
    coalesce(item_count, 0) AS item_count,
    coalesce(note_count, 0) AS note_count,
    CASE WHEN state = 'delivered' THEN coalesce(short_count, 0) ELSE 0 END AS short_count,
    ARRAY(SELECT (SELECT title FROM products WHERE id = product_id) FROM order_lines
          WHERE order_id = orders.id ORDER BY seq LIMIT 3) AS first_titles
  FROM orders LEFT JOIN order_totals ON order_totals.order_id = orders.id`;

function mapSummaryRow(row: SummaryRow): OrderSummary {
  return {
    ...row,
    created_at: row.created_at.toISOString(),
    submitted_at: row.submitted_at?.toISOString() ?? null,
    delivered_at: row.delivered_at?.toISOString() ?? null,
  };
}

export async function loadOrderPage(
  manager: EntityManager,
  scope: VendorScope,
  query: OrderQuery,
): Promise<Page<OrderSummary>> {
  const [createdAt, number] = decodeCursor(query.after, sortKeySchema) ?? [];
  const rows = await manager.query<SummaryRow[]>(
    `${SELECT_SUMMARIES}
     WHERE vendor_id = $1 AND ($2::text IS NULL OR type = $2) AND ($3::text IS NULL OR state = $3)
       AND ($4::timestamptz IS NULL OR (created_at, number) < ($4, $5))
     ORDER BY created_at DESC, number DESC LIMIT $6`,
    [
      scope.vendorId,
      query.type,
      query.state,
      createdAt && new Date(createdAt),
      number,
      query.limit + 1,
    ],
  );
  return createPage(rows, query.limit, (row) => [row.created_at, row.number], mapSummaryRow);
}

async function loadLines(
  manager: EntityManager,
  scope: VendorScope,
  orderId: string,
): Promise<OrderLine[]> {
  const rows = await manager.query<LineRow[]>(
    `SELECT order_lines.id AS line_id, qty, delivered_qty, note, ${PRODUCT_COLUMNS}
     FROM order_lines JOIN products ON products.id = product_id
     WHERE order_id = $1 ORDER BY seq`,
    [orderId],
  );
  const today = getToday(scope);
  return rows.map((row) => ({
    id: row.line_id,
    order_id: orderId,
    product_id: row.id,
    qty: row.qty,
    delivered_qty: row.delivered_qty,
    note: row.note,
    product: mapProductRow(row, today),
  }));
}

export async function findOpenComplaintId(
  manager: EntityManager,
  orderId: string,
): Promise<string | null> {
  const complaint = await manager.findOne(OrderComplaintEntity, {
    select: { id: true },
    where: { order_id: orderId, state: In(OPEN_ORDER_COMPLAINT_STATES) },
  });
  return complaint?.id ?? null;
}

export async function loadOrder(
  manager: EntityManager,
  scope: VendorScope,
  orderId: string,
): Promise<Order> {
  const [row] = await manager.query<SummaryRow[]>(
    `${SELECT_SUMMARIES} WHERE id = $1 AND vendor_id = $2`,
    [orderId, scope.vendorId],
  );
  if (!row) throw new NotFoundError();

  const lines = await loadLines(manager, scope, orderId);
  const events = await manager.find(OrderEventEntity, {
    where: { order_id: orderId },
    order: { seq: "ASC" },
  });
  return {
    ...mapSummaryRow(row),
    lines,
    events: events.map(({ state, at }) => ({ state, at: at.toISOString() })),
    cover_value: getCoverValue(lines),
    open_complaint_id: await findOpenComplaintId(manager, orderId),
  };
}
