import type { RouteStop } from "@dawnstand/contract";

interface RouteProgress {
  stopCount: number;
  deliveredCount: number;
  remainingCopyCount: number;
}

export function getRouteProgress(stops: readonly RouteStop[]): RouteProgress {
  const remainingStops = stops.filter((stop) => !stop.delivered);
  return {
    stopCount: stops.length,
    deliveredCount: stops.length - remainingStops.length,
    remainingCopyCount: remainingStops.reduce((sum, stop) => sum + stop.product_ids.length, 0),
  };
}

function findLatestDeliveryIndex(stops: readonly RouteStop[]): number {
  let latestIndex = -1;
  let latestTimeMs = 0;
  stops.forEach((stop, index) => {
    const timeMs = stop.delivered_at ? Date.parse(stop.delivered_at) : 0;
    if (stop.delivered && timeMs >= latestTimeMs) {
      latestIndex = index;
      latestTimeMs = timeMs;
    }
  });
  return latestIndex;
}

/**
 * Returns the undelivered stops in the order that the vendor will reach them: onward from the
 * latest delivery, then the skipped ones. A skipped stop therefore does not remain the next stop.
 */
export function listRemainingStops<Stop extends RouteStop>(stops: readonly Stop[]): Stop[] {
  const startIndex = findLatestDeliveryIndex(stops) + 1;
  return [...stops.slice(startIndex), ...stops.slice(0, startIndex)].filter(
    (stop) => !stop.delivered,
  );
}

/** Returns -1 when every stop is delivered. */
export function findNextStopIndex(stops: readonly RouteStop[]): number {
  const [nextStop] = listRemainingStops(stops);
  return nextStop ? stops.indexOf(nextStop) : -1;
}
