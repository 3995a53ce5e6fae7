import { listOwedCopies, type RouteStop } from "@dawnstand/contract";
import { getStopStatus } from "./stop-status";

interface RouteProgress {
  stopCount: number;
  deliveredCount: number;
  remainingCopyCount: number;
}

export function getRouteProgress(stops: readonly RouteStop[]): RouteProgress {
  const statuses = stops.map(getStopStatus);
  return {
    stopCount: statuses.filter((status) => status !== "withdrawn").length,
    deliveredCount: statuses.filter((status) => status === "delivered").length,
    remainingCopyCount: stops.flatMap(listOwedCopies).length,
  };
}

function findLatestVisitIndex(stops: readonly RouteStop[]): number {
  let latestIndex = -1;
  let latestTimeMs = 0;
  stops.forEach((stop, index) => {
    const visitedAt = stop.delivered_at ?? stop.reason_at ?? stop.counted_at;
    const timeMs = visitedAt ? Date.parse(visitedAt) : 0;
    if (getStopStatus(stop) !== "pending" && timeMs >= latestTimeMs) {
      latestIndex = index;
      latestTimeMs = timeMs;
    }
  });
  return latestIndex;
}

/**
 * Returns the pending stops in the order that the vendor will reach them: onward from the latest
 * visit, then the skipped ones. A skipped stop therefore does not remain the next stop.
 */
export function listPendingStops<Stop extends RouteStop>(stops: readonly Stop[]): Stop[] {
  const startIndex = findLatestVisitIndex(stops) + 1;
  return [...stops.slice(startIndex), ...stops.slice(0, startIndex)].filter(
    (stop) => getStopStatus(stop) === "pending",
  );
}

/** Returns -1 when no stop is pending. */
export function findNextStopIndex(stops: readonly RouteStop[]): number {
  const [nextStop] = listPendingStops(stops);
  return nextStop ? stops.indexOf(nextStop) : -1;
}
