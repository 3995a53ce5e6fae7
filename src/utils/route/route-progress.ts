import { listOwedCopies, type RouteStop } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { getStopStatus } from "./stop-status";

interface RouteProgress {
  stopCount: number;
  deliveredCount: number;
  remainingCopyCount: number;
}

// Memoised, because a toggle changes one stop of a long route.
const countOwedCopies = weakMapMemoize((stop: RouteStop) => listOwedCopies(stop).length);

export function getRouteProgress(stops: readonly RouteStop[]): RouteProgress {
  const progress = { stopCount: 0, deliveredCount: 0, remainingCopyCount: 0 };
  for (const stop of stops) {
    const status = getStopStatus(stop);
    if (status !== "withdrawn") progress.stopCount += 1;
    if (status === "delivered") progress.deliveredCount += 1;
    progress.remainingCopyCount += countOwedCopies(stop);
  }
  return progress;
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
