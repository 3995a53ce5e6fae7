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
import { EntityManager, MoreThanOrEqual, Not } from "typeorm";
import { DailyLogEntity } from "../database/entities/daily-log.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { selectCheckedReturns } from "./select-checked-returns.ts";
import { selectRouteShortfalls } from "./select-route-shortfalls.ts";

type DeliveryRow<Task> = Omit<Task, "delivered_at"> & { delivered_at: Date };

@Injectable()
export class TasksService {
  constructor(private readonly manager: EntityManager) {}

  async getTasks(scope: VendorScope): Promise<VendorTasks> {
    const owner = { vendor_id: scope.vendorId };
    return {
      shortages: await this.listShortages(scope),
      reservations: await this.listReservations(scope),
      route_shortfalls: await this.listRouteShortfalls(scope),
      checked_returns: await selectCheckedReturns(this.manager, scope),
      has_order: await this.manager.existsBy(OrderEntity, { ...owner, state: Not("draft") }),
      has_daily_log: await this.manager.existsBy(DailyLogEntity, owner),
    };
  }

  private async listShortages(scope: VendorScope): Promise<DeliveryShortage[]> {
    const rows = await this.createDeliveryQuery(scope, COMPLAINT_WINDOW_DAYS)
      .addSelect("totals.short_count", "missing_count")
      // A "missing" complaint has claimed the shortage; any open complaint forbids a second one.
      .leftJoin(
        "order.complaints",
        "complaint",
        "complaint.reason = 'missing' OR complaint.state = ANY(:openStates)",
        { openStates: OPEN_ORDER_COMPLAINT_STATES },
      )
      .andWhere("totals.short_count > 0 AND complaint.id IS NULL")
      .getRawMany<DeliveryRow<DeliveryShortage>>();
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  private async listReservations(scope: VendorScope): Promise<ReservedDelivery[]> {
    const rows = await this.createDeliveryQuery(scope, 1)
      .addSelect("totals.note_count", "note_count")
      .andWhere("totals.note_count > 0")
      .getRawMany<DeliveryRow<ReservedDelivery>>();
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at.toISOString() }));
  }

  /** Selects the orders delivered today or in the `pastDayCount` days before, oldest first. */
  private createDeliveryQuery(scope: VendorScope, pastDayCount: number) {
    const firstDate = addDays(getToday(scope), -pastDayCount);
    return this.manager
      .createQueryBuilder(OrderEntity, "order")
      .innerJoin("order.totals", "totals")
      .select("order.id", "order_id")
      .addSelect("order.number", "order_number")
      .addSelect("order.delivered_at", "delivered_at")
      .where({
        vendor_id: scope.vendorId,
        state: "delivered",
        delivered_at: MoreThanOrEqual(getStartOfDay(firstDate, scope.timeZone)),
      })
      .orderBy({ "order.delivered_at": "ASC", "order.number": "ASC" });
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
