import { mergeCopies } from "@dawnstand/contract";
import { predictDelivery, type DeliveryWrite } from "@/src/store/outbox/kinds/delivery";
import { findTappedStop, selectRoute, type LiveStop } from "@/src/store/outbox/route-overlay";
import type { RootState } from "@/src/store/types";
import { getLatestTapMs } from "@/src/utils/route/stop-status";

/** `productIds` defaults to all the copies of `stop` if `delivered` is true, and otherwise to none. */
export interface DeliveryRequest extends Pick<
  DeliveryWrite,
  "delivered" | "posId" | "productIds" | "reason" | "note"
> {
  /** The stop as its card showed it. */
  stop: LiveStop;
}

/** Returns what `stop` is now, after the taps and reads that its card has not shown yet. */
export function selectCurrentStop(state: RootState, stop: LiveStop): LiveStop {
  const stops = selectRoute(state, stop.date)?.stops ?? [];
  const reference = { stop, subscriberId: stop.subscriber_id, shownStops: stop.shownStops };
  return findTappedStop(stops, reference) ?? stop;
}

function createDeliveryWrite(
  state: RootState,
  { stop, ...request }: DeliveryRequest,
  currentStop: LiveStop,
  now: string,
): DeliveryWrite {
  const shownIds = mergeCopies(stop.product_ids, stop.counted_product_ids);
  const namedIds = new Set([...shownIds, ...currentStop.counted_product_ids]);
  // A correction of the phone's clock must not date this tap before one that it follows.
  const tappedAt = new Date(Math.max(Date.parse(now), getLatestTapMs(currentStop))).toISOString();
  return {
    ...request,
    kind: "delivery",
    date: stop.date,
    tappedAt,
    subscriberId: stop.subscriber_id,
    productIds: request.productIds ?? (request.delivered ? shownIds : []),
    shownStops: stop.shownStops,
    stop: { ...currentStop, id: stop.id, product_ids: stop.product_ids },
    products: selectRoute(state, stop.date)?.products.filter(({ id }) => namedIds.has(id)) ?? [],
  };
}

/** A write sees its stop as the earlier writes of the same call leave it. */
export function createDeliveryWrites(
  state: RootState,
  requests: DeliveryRequest[],
  now: string,
): DeliveryWrite[] {
  const updatedStops = new Map<LiveStop, LiveStop>();
  return requests.map((request) => {
    const stop = updatedStops.get(request.stop) ?? selectCurrentStop(state, request.stop);
    const write = createDeliveryWrite(state, request, stop, now);
    updatedStops.set(request.stop, { ...stop, ...predictDelivery(write)?.delivery });
    return write;
  });
}
