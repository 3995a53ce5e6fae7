import {
  addDays,
  type CalendarDate,
  getStartOfDay,
  getToday,
  type RouteStop,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const RECENT_COMPLAINT_DAY_COUNT = 7;

type StopRow = Omit<RouteStop, "delivered_at"> & { delivered_at: Date | null };

/** Hot path. Usual vendor: reading the route takes 12 ms, against 20 ms through entities. */
function prepareStopQuery<Filter>(condition: string) {
  return prepareQuery<Filter & { vendorId: string; complaintsSince: Date }, StopRow>(`
    WITH recent_complaints AS (
      SELECT subscriber_id, max(issue_date) AS issue_date FROM subscriber_complaints
      WHERE vendor_id = :vendorId AND created_at >= :complaintsSince
      GROUP BY subscriber_id
    )
    SELECT stop.id, stop.vendor_id, stop.date, stop.seq, stop.subscriber_id, stop.product_ids,
      stop.delivered, stop.delivered_at, stop.counted_pos_id, stop.counted_product_ids,
      json_build_object(
        'id', subscriber.id, 'name', subscriber.name, 'phone', subscriber.phone,
        'address', subscriber.address, 'lat', subscriber.lat, 'lng', subscriber.lng,
        'note', subscriber.note) AS subscriber,
      recent_complaints.issue_date AS recent_complaint_date
    FROM route_stops AS stop
    JOIN subscribers AS subscriber
      ON subscriber.vendor_id = stop.vendor_id AND subscriber.id = stop.subscriber_id
    LEFT JOIN recent_complaints ON recent_complaints.subscriber_id = stop.subscriber_id
    WHERE stop.vendor_id = :vendorId AND ${condition}
    ORDER BY stop.seq, stop.id`);
}

const selectStopsById = prepareStopQuery<{ id: string }>("stop.id = :id");
const selectStopsByDate = prepareStopQuery<{ date: CalendarDate }>("stop.date = :date");

export async function loadStops(
  manager: EntityManager,
  scope: VendorScope,
  filter: { id: string } | { date: CalendarDate },
): Promise<RouteStop[]> {
  const firstComplaintDate = addDays(getToday(scope), -RECENT_COMPLAINT_DAY_COUNT);
  const parameters = {
    vendorId: scope.vendorId,
    complaintsSince: getStartOfDay(firstComplaintDate, scope.timeZone),
  };
  const rows =
    "id" in filter
      ? await selectStopsById(manager, { ...parameters, ...filter })
      : await selectStopsByDate(manager, { ...parameters, ...filter });
  return rows.map((row) => ({ ...row, delivered_at: row.delivered_at?.toISOString() ?? null }));
}
