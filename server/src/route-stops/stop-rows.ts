import {
  addDays,
  type CalendarDate,
  getStartOfDay,
  getToday,
  type RouteStop,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import {
  formatInstant,
  prepareJsonQuery,
  prepareQuery,
  SUBSCRIBER_JSON,
  type FigureFilter,
} from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const RECENT_COMPLAINT_DAY_COUNT = 7;

export interface SubscriberDay {
  date: CalendarDate;
  subscriberId: string;
}

/** A stop with its mark, or a mark whose stop was removed. */
export interface StoredStop extends RouteStop {
  mark_id: string | null;
  tapped_stop_ids: string[];
}

/** A removed stop keeps its id, unless the back office gave that row to another subscriber or date. */
const REMOVED_STOP_ID = `CASE
  WHEN EXISTS (SELECT FROM route_stops WHERE id = mark.tapped_stop_ids[1] OFFSET 0) OR EXISTS (
    SELECT FROM delivery_marks WHERE vendor_id = mark.vendor_id AND date = mark.date
      AND id <> mark.id AND tapped_stop_ids[1] = mark.tapped_stop_ids[1])
  THEN mark.id ELSE mark.tapped_stop_ids[1] END`;

const filterBy = (condition: string) => (table: string) =>
  `SELECT * FROM ${table} WHERE vendor_id = :vendorId AND ${condition}`;

/** Hot path, and a full join, which TypeORM cannot express. */
function prepareStopQuery<Filter, Stop>(selectRows: (table: string) => string, extraColumns = "") {
  return prepareJsonQuery<Filter & { vendorId: string; complaintsSince: Date }, Stop>(`
    WITH recent_complaints AS (
      SELECT subscriber_id, max(issue_date) AS issue_date FROM subscriber_complaints
      WHERE vendor_id = :vendorId AND created_at >= :complaintsSince
      GROUP BY subscriber_id
    )
    SELECT coalesce(stop.id, ${REMOVED_STOP_ID}) AS id, subscriber.vendor_id,
      coalesce(stop.date, mark.date) AS date, coalesce(stop.seq, mark.seq) AS seq,
      subscriber.id AS subscriber_id,
      coalesce(product_ids, listed_product_ids) AS product_ids,
      delivered IS TRUE AS delivered, ${formatInstant("delivered_at")} AS delivered_at,
      stop.id IS NULL AS is_removed,
      counted_pos_id, coalesce(counted_product_ids, '{}') AS counted_product_ids,
      ${formatInstant("counted_at")} AS counted_at, coalesce(earlier_times, '{}') AS earlier_times,
      ${formatInstant("marked_at")} AS marked_at,
      reason, mark.note, ${formatInstant("reason_at")} AS reason_at,
      coalesce(reason_product_ids, '{}') AS reason_product_ids,
      ${SUBSCRIBER_JSON} AS subscriber,
      recent_complaints.issue_date AS recent_complaint_date ${extraColumns}
    FROM (${selectRows("route_stops")}) AS stop
    FULL JOIN (${selectRows("delivery_marks")}) AS mark
      ON mark.stop_id = stop.id
    JOIN subscribers AS subscriber
      ON subscriber.id = coalesce(stop.subscriber_id, mark.subscriber_id)
    LEFT JOIN recent_complaints ON recent_complaints.subscriber_id = subscriber.id
    ORDER BY seq, id`);
}

const selectRouteStops = prepareStopQuery<{ date: CalendarDate }, RouteStop>(
  filterBy("date = :date"),
);
const selectSubscriberStops = prepareStopQuery<SubscriberDay, StoredStop>(
  filterBy("date = :date AND subscriber_id = :subscriberId"),
  ", mark.id AS mark_id, coalesce(tapped_stop_ids, '{}') AS tapped_stop_ids",
);
// Apart from the stop query, which PostgreSQL would otherwise plan again for each poll.
const selectChangedDays = prepareQuery<FigureFilter & { vendorId: string }>(`
  SELECT DISTINCT date, subscriber_id FROM delivery_marks
  WHERE vendor_id = :vendorId AND date >= (SELECT :firstDate::date)
    AND figure_version > (SELECT :sinceVersion::integer)`);
const selectStopsOfDays = prepareStopQuery<{ daysJson: string }, RouteStop>(
  (table) => `
    SELECT subscriber_rows.*
    FROM json_to_recordset(:daysJson) AS changed (date date, subscriber_id uuid), LATERAL (
      ${filterBy("date = changed.date AND subscriber_id = changed.subscriber_id")(table)} OFFSET 0
    ) AS subscriber_rows`,
);

function getScopeParameters(scope: VendorScope) {
  const firstComplaintDate = addDays(getToday(scope), -RECENT_COMPLAINT_DAY_COUNT);
  return {
    vendorId: scope.vendorId,
    complaintsSince: getStartOfDay(firstComplaintDate, scope.timeZone),
  };
}

export function loadRouteStops(
  manager: EntityManager,
  scope: VendorScope,
  date: CalendarDate,
): Promise<RouteStop[]> {
  return selectRouteStops(manager, { ...getScopeParameters(scope), date });
}

export function loadSubscriberStops(
  manager: EntityManager,
  scope: VendorScope,
  day: SubscriberDay,
): Promise<StoredStop[]> {
  return selectSubscriberStops(manager, { ...getScopeParameters(scope), ...day });
}

/** Loads every stop of each subscriber and date that has a changed mark. */
export async function loadChangedStops(
  manager: EntityManager,
  scope: VendorScope,
  filter: FigureFilter,
): Promise<RouteStop[]> {
  const days = await selectChangedDays(manager, { ...filter, vendorId: scope.vendorId });
  if (days.length === 0) return [];
  const daysJson = JSON.stringify(days);
  return selectStopsOfDays(manager, { ...getScopeParameters(scope), daysJson });
}

/** A removed stop owes nothing, so its delivered copies are all of its products. */
function settleRemovedStop(stop: RouteStop): RouteStop {
  if (!stop.is_removed || stop.counted_pos_id === null) return stop;
  const { counted_product_ids: product_ids, counted_at: delivered_at } = stop;
  return { ...stop, product_ids, delivered: true, delivered_at };
}

/** Builds the wire stop. A reason explains owed copies, so a delivered stop shows none. */
export function mapStop(storedStop: RouteStop): RouteStop {
  const stop = settleRemovedStop(storedStop);
  return stop.delivered && stop.reason ? { ...stop, reason: null, note: null } : stop;
}
