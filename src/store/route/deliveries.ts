import { listOwedCopies, subtractCopies, type MissReason } from "@dawnstand/contract";
import { getLatestTapMs } from "@/src/utils/route/stop-status";
import type { LiveStop } from "../outbox/route-overlay";
import { setDelivered } from "../outbox/writes";
import type { AppThunk } from "../types";
import { selectCurrentStop } from "./create-delivery-write";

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

export function reportStop(stop: LiveStop, posId: string, report: StopReport): DeliveryThunk {
  return async (dispatch) => {
    const { productIds, reason, note } = report;
    const request = { stop, posId, productIds, delivered: productIds.length > 0 };
    const removesCopies = subtractCopies(stop.counted_product_ids, productIds).length > 0;
    // A write with a reason never removes copies, so a correction goes ahead of it.
    if (removesCopies && (reason || note) && !(await dispatch(setDelivered(request)))) return false;
    return dispatch(setDelivered({ ...request, reason, note }));
  };
}

/** Delivers the owed copies of `stop`, except those of `lateIds`, which stay owed. */
export function deliverStop(
  stop: LiveStop,
  posId: string,
  lateIds: readonly string[],
): DeliveryThunk {
  const owedIds = listOwedCopies(stop);
  const availableIds = owedIds.filter((id) => !lateIds.includes(id));
  if (availableIds.length === owedIds.length) return setDelivered({ stop, posId, delivered: true });
  const productIds = [...stop.counted_product_ids, ...availableIds];
  return reportStop(stop, posId, { productIds, reason: "no_copy", note: null });
}

/** Gives a stop the copies and the reason that it had as `previousStop`. */
export function restoreStop(previousStop: LiveStop, posId: string): DeliveryThunk {
  return (dispatch, getState) => {
    const { counted_product_ids: productIds, reason, note } = previousStop;
    const stop = selectCurrentStop(getState(), previousStop);
    return dispatch(reportStop(stop, posId, { productIds, reason, note }));
  };
}

/** Resolves to the deliveries that were stored, which end at the first storage failure. */
export function deliverStops(
  stops: readonly LiveStop[],
  posId: string,
  lateIds: readonly string[],
): AppThunk<Promise<UndoableDelivery[]>> {
  return async (dispatch, getState) => {
    const deliveries = [];
    for (const stop of stops) {
      const previousStop = selectCurrentStop(getState(), stop);
      if (!(await dispatch(deliverStop(stop, posId, lateIds)))) break;
      const tappedAtMs = getLatestTapMs(selectCurrentStop(getState(), stop));
      deliveries.push({ previousStop, tappedAtMs });
    }
    return deliveries;
  };
}

/** Skips a stop that has been tapped since its delivery. */
export function undoDeliveries(
  deliveries: readonly UndoableDelivery[],
  posId: string,
): DeliveryThunk {
  return async (dispatch, getState) => {
    for (const { previousStop, tappedAtMs } of deliveries) {
      if (getLatestTapMs(selectCurrentStop(getState(), previousStop)) > tappedAtMs) continue;
      if (!(await dispatch(restoreStop(previousStop, posId)))) return false;
    }
    return true;
  };
}
