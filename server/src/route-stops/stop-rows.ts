import {
  addDays,
  type CalendarDate,
  getStartOfDay,
  getToday,
  type RouteStop,
} from "@dawnstand/contract";
import { type EntityManager, MoreThanOrEqual } from "typeorm";
import { RouteStopEntity } from "../database/entities/route-stop.entity.ts";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import type { VendorScope } from "../http/index.ts";

const RECENT_COMPLAINT_DAY_COUNT = 7;

/** Maps each subscriber who complained recently to the latest `issue_date` of those complaints. */
async function loadRecentComplaintDates(
  manager: EntityManager,
  scope: VendorScope,
): Promise<Map<string, CalendarDate>> {
  const firstDate = addDays(getToday(scope), -RECENT_COMPLAINT_DAY_COUNT);
  const complaints = await manager.find(SubscriberComplaintEntity, {
    select: { subscriber_id: true, issue_date: true },
    where: {
      vendor_id: scope.vendorId,
      created_at: MoreThanOrEqual(getStartOfDay(firstDate, scope.timeZone)),
    },
    order: { issue_date: "ASC" },
  });
  return new Map(complaints.map((complaint) => [complaint.subscriber_id, complaint.issue_date]));
}

export async function loadStops(
  manager: EntityManager,
  scope: VendorScope,
  filter: { id: string } | { date: CalendarDate },
): Promise<RouteStop[]> {
  const stops = await manager.find(RouteStopEntity, {
    relations: { subscriber: true },
    where: { ...filter, vendor_id: scope.vendorId },
    order: { seq: "ASC", id: "ASC" },
  });
  const complaintDates = await loadRecentComplaintDates(manager, scope);
  return stops.map((stop) => {
    const { id, name, phone, address, lat, lng, note } = stop.subscriber;
    return {
      id: stop.id,
      vendor_id: stop.vendor_id,
      date: stop.date,
      seq: stop.seq,
      subscriber_id: stop.subscriber_id,
      product_ids: stop.product_ids,
      delivered: stop.delivered,
      delivered_at: stop.delivered_at?.toISOString() ?? null,
      counted_pos_id: stop.counted_pos_id,
      counted_product_ids: stop.counted_product_ids,
      subscriber: { id, name, phone, address, lat, lng, note },
      recent_complaint_date: complaintDates.get(stop.subscriber_id) ?? null,
    };
  });
}
