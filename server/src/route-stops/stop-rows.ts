import { addDays, getToday, type RouteStop } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";

const RECENT_COMPLAINT_DAY_COUNT = 7;

type StopRow = Omit<RouteStop, "delivered_at"> & { delivered_at: Date | null };

/** `condition` compares a column of `stop` with $4. */
function prepareStopQuery(condition: string) {
  const selectStops = prepareStatement<StopRow>(`
    WITH recent_complaints AS MATERIALIZED (
      SELECT subscriber_id, max(issue_date) AS issue_date FROM subscriber_complaints
      WHERE vendor_id = $1 AND created_at >= $2::timestamp AT TIME ZONE $3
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
    WHERE stop.vendor_id = $1 AND ${condition}
    ORDER BY stop.seq, stop.id`);

  return async (
    manager: EntityManager,
    scope: VendorScope,
    value: string,
  ): Promise<RouteStop[]> => {
    const firstComplaintDate = addDays(getToday(scope), -RECENT_COMPLAINT_DAY_COUNT);
    const rows = await selectStops(manager, [
      scope.vendorId,
      firstComplaintDate,
      scope.timeZone,
      value,
    ]);
    return rows.map((row) => ({ ...row, delivered_at: row.delivered_at?.toISOString() ?? null }));
  };
}

export const loadStopsByDate = prepareStopQuery("stop.date = $4");

const loadStopsById = prepareStopQuery("stop.id = $4");

export async function loadStop(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<RouteStop> {
  const [stop] = await loadStopsById(manager, scope, id);
  if (!stop) throw new NotFoundError();
  return stop;
}
