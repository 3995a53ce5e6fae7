import {
  listOwedCopies,
  type CalendarDate,
  type MissReason,
  type RouteStop,
  type SubscriberComplaint,
} from "@dawnstand/contract";
import { listPendingStops } from "@/src/utils/route/route-progress";
import { listDeliveredCopies } from "@/src/utils/route/stop-status";

/** What the route of a complaint's `issue_date` records about the missing copy. */
export type RouteEvidence =
  | { kind: "delivered"; deliveredAt: string | null }
  | { kind: "missed"; reason: MissReason; note: string | null; reportedAt: string }
  | { kind: "upcoming"; precedingStopCount: number }
  | { kind: "owed" }
  | { kind: "scheduled" }
  | { kind: "not_marked" }
  | { kind: "not_on_route" };

/** `stops` is the whole route of `complaint.issue_date`, in route order. */
export function getRouteEvidence(
  complaint: Pick<SubscriberComplaint, "subscriber_id" | "product_id" | "issue_date">,
  stops: readonly RouteStop[],
  today: CalendarDate,
): RouteEvidence {
  const { product_id: productId, issue_date: date } = complaint;
  const subscriberStops = stops.filter((stop) => stop.subscriber_id === complaint.subscriber_id);

  // An owed copy takes precedence: where another was delivered, it explains the complaint.
  const owingStop = subscriberStops.find((stop) => listOwedCopies(stop).includes(productId));
  if (owingStop) {
    const { reason, note, reason_at: reportedAt } = owingStop;
    if (reason && reportedAt) return { kind: "missed", reason, note, reportedAt };
    if (date < today) return { kind: "not_marked" };
    if (date > today) return { kind: "scheduled" };
    const precedingStopCount = listPendingStops(stops).indexOf(owingStop);
    return precedingStopCount < 0 ? { kind: "owed" } : { kind: "upcoming", precedingStopCount };
  }

  const stop = subscriberStops.find((each) => listDeliveredCopies(each).includes(productId));
  if (!stop) return { kind: "not_on_route" };
  const deliveredAt = stop.earlier_times[productId] ?? stop.counted_at ?? stop.delivered_at;
  return { kind: "delivered", deliveredAt };
}
