import { mergeCopies, type RouteStop } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";

/** A `withdrawn` stop was removed from the route and has no delivered copies. */
export type StopStatus = "pending" | "missed" | "partial" | "delivered" | "withdrawn";

export function getStopStatus(stop: RouteStop): StopStatus {
  if (stop.delivered) return "delivered";
  const hasCopies = stop.counted_product_ids.length > 0;
  if (stop.is_removed) return hasCopies ? "delivered" : "withdrawn";
  if (hasCopies) return "partial";
  return stop.reason ? "missed" : "pending";
}

/** True for a stop that the vendor has been to, and must return to. */
export function isStillOwed(stop: RouteStop): boolean {
  const status = getStopStatus(stop);
  return status === "missed" || status === "partial";
}

/** A stop that only the back office marked is delivered without any counted copy. */
export function listDeliveredCopies(stop: RouteStop): string[] {
  return mergeCopies(stop.counted_product_ids, stop.delivered ? stop.product_ids : []);
}

/** Returns 0 for a stop that was never tapped. */
export function getLatestTapMs({ marked_at, reason_at }: RouteStop): number {
  return Math.max(marked_at ? Date.parse(marked_at) : 0, reason_at ? Date.parse(reason_at) : 0);
}

/** The id alone is not unique: the back office can give a tapped stop to another subscriber. */
export const getStopKey = weakMapMemoize(
  ({ id, subscriber_id }: RouteStop) => `${id}/${subscriber_id}`,
);
