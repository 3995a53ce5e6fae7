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
import { EntityManager, IsNull, MoreThanOrEqual, Not } from "typeorm";
import { DailyLogEntity } from "../database/entities/daily-log.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { selectShortages, selectUncheckedDeliveries } from "./delivery-queries.ts";
import { selectCheckedReturns } from "./select-checked-returns.ts";
import { selectRouteShortfalls } from "./select-route-shortfalls.ts";

type DeliveryRow<Task> = Omit<Task, "delivered_at"> & { delivered_at: Date };

function getPastDayStart(scope: VendorScope, pastDayCount: number): Date {
  return getStartOfDay(addDays(getToday(scope), -pastDayCount), scope.timeZone);
}

@Injectable()
export class TasksService {
  constructor(private readonly manager: EntityManager) {}

  async getTasks(scope: VendorScope): Promise<VendorTasks> {
    const owner = { vendor_id: scope.vendorId };
    return {
      deliveries: await selectUncheckedDeliveries(this.manager, {
        vendorId: scope.vendorId,
        deliveredSince: getPastDayStart(scope, 1),
        timeZone: scope.timeZone,
        today: getToday(scope),
      }),
      shortages: await this.listShortages(scope),
      reservations: await this.listReservations(scope),
      route_shortfalls: await this.listRouteShortfalls(scope),
      checked_returns: await selectCheckedReturns(this.manager, scope),
      has_order: await this.manager.existsBy(OrderEntity, { ...owner, state: Not("draft") }),
      // The condition on the date admits the partial index.
      has_daily_log: await this.manager.existsBy(DailyLogEntity, { ...owner, date: Not(IsNull()) }),
    };
  }

  private async listShortages(scope: VendorScope): Promise<DeliveryShortage[]> {
    const rows = await selectShortages(this.manager, {
      vendorId: scope.vendorId,
      deliveredSince: getPastDayStart(scope, COMPLAINT_WINDOW_DAYS),
      openStates: OPEN_ORDER_COMPLAINT_STATES,
    });
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  private async listReservations(scope: VendorScope): Promise<ReservedDelivery[]> {
    const rows = await this.manager
      .createQueryBuilder(OrderEntity, "order")
      .innerJoin("order.totals", "totals")
      .select("order.id", "order_id")
      .addSelect("order.number", "order_number")
      .addSelect("order.delivered_at", "delivered_at")
      .addSelect("totals.note_count", "note_count")
      .where({
        vendor_id: scope.vendorId,
        state: "delivered",
        delivered_at: MoreThanOrEqual(getPastDayStart(scope, 1)),
      })
      .andWhere("totals.note_count > 0")
      .orderBy({ "order.delivered_at": "ASC", "order.number": "ASC" })
      .getRawMany<DeliveryRow<ReservedDelivery>>();
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  private async listRouteShortfalls(scope: VendorScope): Promise<RouteShortfall[]> {
    const date = getToday(scope);
    const rows = await selectRouteShortfalls(this.manager, { vendorId: scope.vendorId, date });
    return rows.map((row) => ({
      date,
      product: mapProductRow(row, date),
      needed: row.needed,
      received: row.received,
      covering_order_id: row.covering_order_id,
    }));
  }
}
