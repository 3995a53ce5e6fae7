import { listOwedCopies, subtractCopies, type MissReason } from "@dawnstand/contract";
import { getLatestTapMs, getStopStatus } from "@/src/utils/route/stop-status";
import type { LiveStop } from "../outbox/route-overlay";
import { setDelivered } from "../outbox/writes";
import type { AppThunk, RootState } from "../types";
import { selectCurrentStop, type DeliveryRequest } from "./delivery-writes";

/** Resolves to false when the outbox could not store a write. */
type DeliveryThunk = AppThunk<Promise<boolean>>;

export interface StopReport {
  /** Everything delivered at the stop so far. */
  productIds: string[];
  reason: MissReason | null;
  note: string | null;
}

export interface UndoableDelivery {
  previousStop: LiveStop;
  tappedAtMs: number;
}

function listReportRequests(stop: LiveStop, posId: string, report: StopReport): DeliveryRequest[] {
  const { productIds, reason, note } = report;
  const request = { stop, posId, productIds, delivered: productIds.length > 0 };
  if (!reason && !note) return [request];
  // A write with a reason never removes copies, so a correction goes ahead of it.
  const removesCopies = subtractCopies(stop.counted_product_ids, productIds).length > 0;
  return [...(removesCopies ? [request] : []), { ...request, reason, note }];
}

function createDeliveryRequest(
  stop: LiveStop,
  posId: string,
  lateIds: readonly string[],
): DeliveryRequest {
  const owedIds = listOwedCopies(stop);
  const availableIds = owedIds.filter((id) => !lateIds.includes(id));
  if (availableIds.length === owedIds.length) return { stop, posId, delivered: true };
  const productIds = [...stop.counted_product_ids, ...availableIds];
  return { stop, posId, productIds, delivered: productIds.length > 0, reason: "no_copy" };
}

function listRestoreRequests(state: RootState, previousStop: LiveStop, posId: string) {
  const { counted_product_ids: productIds, reason, note } = previousStop;
  const stop = selectCurrentStop(state, previousStop);
  return listReportRequests(stop, posId, { productIds, reason, note });
}

export function reportStop(stop: LiveStop, posId: string, report: StopReport): DeliveryThunk {
  return setDelivered(...listReportRequests(stop, posId, report));
}

/** Delivers the owed copies of `stop`, except those of `lateIds`, which stay owed. */
export function deliverStop(
  stop: LiveStop,
  posId: string,
  lateIds: readonly string[],
): DeliveryThunk {
  return setDelivered(createDeliveryRequest(stop, posId, lateIds));
}

/** Gives a stop the copies and the reason that it had as `previousStop`. */
export function restoreStop(previousStop: LiveStop, posId: string): DeliveryThunk {
  return (dispatch, getState) =>
    dispatch(setDelivered(...listRestoreRequests(getState(), previousStop, posId)));
}

/** Delivers those of `stops` that are still pending, and resolves to the stored deliveries. */
export function deliverStops(
  stops: readonly LiveStop[],
  posId: string,
  lateIds: readonly string[],
): AppThunk<Promise<UndoableDelivery[]>> {
  return async (dispatch, getState) => {
    const getCurrentStop = (stop: LiveStop) => selectCurrentStop(getState(), stop);
    const isPending = (stop: LiveStop) => getStopStatus(getCurrentStop(stop)) === "pending";
    const pendingStops = stops.filter(isPending);
    const requests = pendingStops.map((stop) => createDeliveryRequest(stop, posId, lateIds));
    await dispatch(setDelivered(...requests));
    return pendingStops
      .filter((stop) => !isPending(stop))
      .map((stop) => ({ previousStop: stop, tappedAtMs: getLatestTapMs(getCurrentStop(stop)) }));
  };
}

/** Skips a stop that has been tapped since its delivery. */
export function undoDeliveries(
  deliveries: readonly UndoableDelivery[],
  posId: string,
): DeliveryThunk {
  return (dispatch, getState) => {
    const state = getState();
    const requests = deliveries.flatMap(({ previousStop, tappedAtMs }) =>
      getLatestTapMs(selectCurrentStop(state, previousStop)) > tappedAtMs
        ? []
        : listRestoreRequests(state, previousStop, posId),
    );
    return dispatch(setDelivered(...requests));
  };
}
