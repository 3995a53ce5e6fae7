import {
  type CalendarDate,
  getCoverValue,
  getToday,
  OPEN_ORDER_COMPLAINT_STATES,
  type Order,
  type OrderLine,
  type OrderQuery,
  type OrderSummary,
  type Page,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { OrderLineEntity } from "../database/entities/order-line.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { loadPage, mapProductRow, sortDescending } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { type OrderLineRow, type OrderSummaryRow, selectOrder } from "./select-order.ts";

const FIRST_TITLE_COUNT = 3;

const NEWEST_FIRST = [
  sortDescending("coalesce(order.submitted_at, order.created_at)", "timestamptz"),
  sortDescending("order.number", "integer"),
];

function mapOrderSummary(order: OrderSummaryRow, firstTitles: string[]): OrderSummary {
  const { totals } = order;
  return {
    id: order.id,
    number: order.number,
    version: order.version,
    vendor_id: order.vendor_id,
    pos_id: order.pos_id,
    type: order.type,
    state: order.state,
    origin: order.origin,
    created_at: order.created_at.toISOString(),
    submitted_at: order.submitted_at?.toISOString() ?? null,
    delivered_at: order.delivered_at?.toISOString() ?? null,
    line_count: totals?.line_count ?? 0,
    item_count: totals?.item_count ?? 0,
    note_count: totals?.note_count ?? 0,
    short_count: totals && order.state === "delivered" ? totals.short_count : 0,
    first_titles: firstTitles,
  };
}

export function loadOrderPage(
  manager: EntityManager,
  scope: VendorScope,
  { type, state, origin, ...pageQuery }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const query = manager
    .createQueryBuilder(OrderEntity, "order")
    .leftJoinAndSelect("order.totals", "totals")
    .where({ vendor_id: scope.vendorId });
  if (type) query.andWhere({ type });
  if (state) query.andWhere({ state });
  if (origin) query.andWhere({ origin });

  const firstTitlesQuery = query
    .subQuery()
    .select("product.title")
    .from(OrderLineEntity, "line")
    .innerJoin("line.product", "product")
    .where("line.order_id = order.id")
    .orderBy("line.seq")
    .limit(FIRST_TITLE_COUNT);
  query.addSelect(`ARRAY${firstTitlesQuery.getQuery()}`, "first_titles");

  return loadPage(query, NEWEST_FIRST, pageQuery, (order, row: { first_titles: string[] }) =>
    mapOrderSummary(order, row.first_titles),
  );
}

function mapOrderLine(line: OrderLineRow, orderId: string, today: CalendarDate): OrderLine {
  return {
    id: line.id,
    order_id: orderId,
    product_id: line.product.id,
    qty: line.qty,
    delivered_qty: line.delivered_qty,
    counted_qty: line.counted_qty,
    unit_price: line.unit_price,
    unit_cost: line.unit_cost,
    note: line.note,
    product: mapProductRow(line.product, today),
  };
}

export async function loadOrder(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<Order> {
  const openStates = OPEN_ORDER_COMPLAINT_STATES;
  const [order] = await selectOrder(manager, { id, vendorId: scope.vendorId, openStates });
  if (!order) throw new NotFoundError();

  const today = getToday(scope);
  const mapLine = (line: OrderLineRow) => mapOrderLine(line, order.id, today);
  const lines = order.lines.filter((line) => !line.is_removed).map(mapLine);
  const firstTitles = lines.slice(0, FIRST_TITLE_COUNT).map((line) => line.product.title);
  return {
    ...mapOrderSummary(order, firstTitles),
    lines,
    counted_at: order.counted_at?.toISOString() ?? null,
    removed_lines: order.lines.filter((line) => line.is_removed).map(mapLine),
    events: order.events.map(({ state, at }) => ({ state, at: new Date(at).toISOString() })),
    cover_value: getCoverValue(lines),
    movements: order.movements,
    open_complaint_id: order.open_complaint_id,
  };
}
