import {
  getCoverValue,
  getToday,
  OPEN_ORDER_COMPLAINT_STATES,
  type Order,
  type OrderLine,
  type OrderQuery,
  type OrderSummary,
  type Page,
} from "@dawnstand/contract";
import { type EntityManager, In } from "typeorm";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { OrderLineEntity } from "../database/entities/order-line.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { loadPage, mapMovementRow, mapProductRow, sortDescending } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { type CountedLine, selectCounts } from "./count-queries.ts";

const FIRST_TITLE_COUNT = 3;

const NEWEST_FIRST = [
  sortDescending("coalesce(order.submitted_at, order.created_at)", "timestamptz"),
  sortDescending("order.number", "integer"),
];

function createOrderQuery(manager: EntityManager, scope: VendorScope) {
  return manager
    .createQueryBuilder(OrderEntity, "order")
    .leftJoinAndSelect("order.totals", "totals")
    .where({ vendor_id: scope.vendorId });
}

function mapOrderSummary(order: OrderEntity, firstTitles: string[]): OrderSummary {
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
  const query = createOrderQuery(manager, scope);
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

async function loadRemovedLines(
  manager: EntityManager,
  scope: VendorScope,
  orderId: string,
  counts: CountedLine[],
): Promise<OrderLine[]> {
  if (counts.length === 0) return [];
  const products = await manager.find(ProductEntity, {
    where: { id: In(counts.map((count) => count.product_id)) },
    order: { title: "ASC", id: "ASC" },
  });
  return products.flatMap((product) =>
    counts
      .filter((count) => count.product_id === product.id)
      .map((count) => ({
        id: count.line_id,
        order_id: orderId,
        product_id: product.id,
        qty: 0,
        delivered_qty: null,
        counted_qty: count.counted_qty,
        unit_price: product.price,
        unit_cost: null,
        note: null,
        product: mapProductRow(product, getToday(scope)),
      })),
  );
}

async function loadOrderLines(
  manager: EntityManager,
  scope: VendorScope,
  order: OrderEntity,
): Promise<Pick<Order, "lines" | "removed_lines" | "counted_at">> {
  const lines = await manager.find(OrderLineEntity, {
    relations: { product: true },
    where: { order_id: order.id },
    order: { seq: "ASC" },
  });
  const today = getToday(scope);
  const counts = await selectCounts(manager, { orderId: order.id });
  const countsByLineId = new Map(counts.map((count) => [count.line_id, count.counted_qty]));
  const orderLines = lines.map((line) => ({
    id: line.id,
    order_id: line.order_id,
    product_id: line.product_id,
    qty: line.qty,
    delivered_qty: line.delivered_qty,
    counted_qty: countsByLineId.get(line.id) ?? null,
    unit_price: line.unit_price,
    unit_cost: line.unit_cost,
    note: line.note,
    product: mapProductRow(line.product, today),
  }));
  const removedCounts = counts.filter((count) => count.is_removed);
  return {
    counted_at: counts[0]?.last_counted_at.toISOString() ?? null,
    lines: orderLines,
    removed_lines: await loadRemovedLines(manager, scope, order.id, removedCounts),
  };
}

export async function loadOrder(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<Order> {
  const order = await createOrderQuery(manager, scope)
    .leftJoinAndSelect("order.events", "event")
    .leftJoinAndSelect("order.complaints", "complaint", "complaint.state = ANY(:openStates)", {
      openStates: OPEN_ORDER_COMPLAINT_STATES,
    })
    .andWhere({ id })
    .orderBy("event.seq")
    .getOneOrFail();

  const { lines, ...counts } = await loadOrderLines(manager, scope, order);
  const movements = await manager.find(AccountMovementEntity, {
    where: { order_id: id },
    order: { date: "ASC", seq: "ASC" },
  });
  const firstTitles = lines.slice(0, FIRST_TITLE_COUNT).map((line) => line.product.title);
  return {
    ...mapOrderSummary(order, firstTitles),
    lines,
    ...counts,
    events: order.events.map(({ state, at }) => ({ state, at: at.toISOString() })),
    cover_value: getCoverValue(lines),
    movements: movements.map(mapMovementRow),
    open_complaint_id: order.complaints[0]?.id ?? null,
  };
}
