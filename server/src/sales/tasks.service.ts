import {
  addDays,
  COMPLAINT_WINDOW_DAYS,
  type DeliveryShortage,
  getStartOfDay,
  getToday,
  OPEN_ORDER_COMPLAINT_STATES,
  type ReservedDelivery,
  type RouteShortfall,
  type VendorTasks,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
import { DailyLogEntity } from "../database/entities/daily-log.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { prepareStatement } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";

type ShortageRow = Omit<DeliveryShortage, "delivered_at"> & { delivered_at: Date };

// A "missing" complaint has claimed the shortage; any open complaint forbids a second one.
const selectShortages = prepareStatement<ShortageRow>(`
  SELECT id AS order_id, number AS order_number, delivered_at, short_count AS missing_count
  FROM orders JOIN order_totals ON order_totals.order_id = orders.id
  WHERE vendor_id = $1 AND state = 'delivered' AND delivered_at >= $2 AND short_count > 0
    AND NOT EXISTS (
      SELECT FROM order_complaints
      WHERE order_id = orders.id AND (reason = 'missing' OR state = ANY($3)))
  ORDER BY delivered_at, number`);

type ReservationRow = Omit<ReservedDelivery, "delivered_at"> & { delivered_at: Date };

const selectReservations = prepareStatement<ReservationRow>(`
  SELECT id AS order_id, number AS order_number, delivered_at, note_count
  FROM orders JOIN order_totals ON order_totals.order_id = orders.id
  WHERE vendor_id = $1 AND state = 'delivered' AND delivered_at >= $2 AND note_count > 0
  ORDER BY delivered_at, number`);

type ShortfallRow = ProductRow & Omit<RouteShortfall, "date" | "product">;

const selectRouteShortfalls = prepareStatement<ShortfallRow>(`
  SELECT ${PRODUCT_COLUMNS}, needed, received, (
    SELECT (array_agg(orders.id ORDER BY orders.created_at DESC))[1]
    FROM vendor_order_lines AS line
    JOIN order_lines ON order_lines.id = line.line_id
    JOIN orders ON orders.id = line.order_id
    WHERE line.vendor_id = $1 AND line.product_id = products.id
      AND orders.state IN ('submitted', 'accepted', 'dispatched')
    HAVING sum(qty) >= needed - received
  ) AS covering_order_id
  FROM (
    SELECT product_id, count(*)::integer AS needed
    FROM route_stops, unnest(product_ids) AS product_id
    WHERE vendor_id = $1 AND date = $2
    GROUP BY product_id
  ) AS demand
  JOIN products ON products.id = demand.product_id,
  LATERAL get_stock_levels($1, NULL, ARRAY[demand.product_id])
  WHERE needed > received
  ORDER BY needed - received DESC, title`);

@Injectable()
export class TasksService {
  constructor(private readonly manager: EntityManager) {}

  async getTasks(scope: VendorScope): Promise<VendorTasks> {
    const owner = { vendor_id: scope.vendorId };
    return {
      shortages: await this.listShortages(scope),
      reservations: await this.listReservations(scope),
      route_shortfalls: await this.listRouteShortfalls(scope),
      has_order: await this.manager.existsBy(OrderEntity, { ...owner, state: Not("draft") }),
      has_daily_log: await this.manager.existsBy(DailyLogEntity, owner),
    };
  }

  private async listShortages(scope: VendorScope): Promise<DeliveryShortage[]> {
    const firstDate = addDays(getToday(scope), -COMPLAINT_WINDOW_DAYS);
    const rows = await selectShortages(this.manager, [
      scope.vendorId,
      getStartOfDay(firstDate, scope.timeZone),
      OPEN_ORDER_COMPLAINT_STATES,
    ]);
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  private async listReservations(scope: VendorScope): Promise<ReservedDelivery[]> {
    const yesterdayStart = getStartOfDay(addDays(getToday(scope), -1), scope.timeZone);
    const rows = await selectReservations(this.manager, [scope.vendorId, yesterdayStart]);
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  private async listRouteShortfalls(scope: VendorScope): Promise<RouteShortfall[]> {
    const today = getToday(scope);
    const rows = await selectRouteShortfalls(this.manager, [scope.vendorId, today]);
    return rows.map((row) => ({
      date: today,
      product: mapProductRow(row, today),
      needed: row.needed,
      received: row.received,
      covering_order_id: row.covering_order_id,
    }));
  }
}
