import type { CalendarDate, RouteStop, SubscriberComplaint } from "@dawnstand/contract";
import { listRemainingStops } from "@/src/utils/route/route-progress";

/** What the route of a complaint's `issue_date` records about the missing copy. */
export type RouteEvidence =
  | { kind: "delivered"; deliveredAt: string | null }
  | { kind: "upcoming"; precedingStopCount: number }
  | { kind: "scheduled" }
  | { kind: "not_marked" }
  | { kind: "not_on_route" };

/** `stops` is the whole route of `complaint.issue_date`, in route order. */
export function getRouteEvidence(
  complaint: Pick<SubscriberComplaint, "subscriber_id" | "product_id" | "issue_date">,
  stops: readonly RouteStop[],
  today: CalendarDate,
): RouteEvidence {
  const carriesCopy = (stop: RouteStop) =>
    stop.subscriber_id === complaint.subscriber_id &&
    stop.product_ids.includes(complaint.product_id);

  // An undelivered stop takes precedence: with two matching stops, it explains the complaint.
  const precedingStopCount = listRemainingStops(stops).findIndex(carriesCopy);
  if (precedingStopCount >= 0) {
    if (complaint.issue_date < today) return { kind: "not_marked" };
    if (complaint.issue_date > today) return { kind: "scheduled" };
    return { kind: "upcoming", precedingStopCount };
  }

  const deliveredStop = stops.find(carriesCopy);
  return deliveredStop
    ? { kind: "delivered", deliveredAt: deliveredStop.delivered_at }
    : { kind: "not_on_route" };
}
