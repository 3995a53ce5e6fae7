import {
  createShownStop,
  findCurrentStop,
  LIMITS,
  type CalendarDate,
  type DeliveryRoute,
  type Product,
  type RouteChange,
  type RouteStop,
  type ShownStop,
} from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { getStopKey } from "@/src/utils/route/stop-status";
import { shareStructure } from "@/src/utils/share-structure";
import { selectVendor } from "../session/slice";
import type { RootState } from "../types";
import type { EntryOutcome, OutboxEntry, SyncStatus } from "./entry";
import { predictDelivery, type DeliveryWrite } from "./kinds/delivery";
import { routeStopsApi } from "./route-query";
import { createUnreadEntriesSelector } from "./unread-entries";

export interface LiveStop extends RouteStop {
  /** Null for an undelivered stop with no write in the outbox. */
  syncStatus: SyncStatus | null;
  change: RouteChange["kind"] | null;
  /** All of the subscriber's stops, which a tap sends to tell this one from the others. */
  shownStops: ShownStop[];
}

export interface LiveRoute {
  stops: LiveStop[];
  products: Product[];
  /** The point of sale that the round leaves from. */
  posId: string | null;
  droppedSubscribers: RouteChange["subscriber"][];
}

/** Identifies a stop as it was when tapped. */
type StopReference = Pick<DeliveryWrite, "subscriberId" | "shownStops"> & { stop: { id: string } };

/** Returns the one of `stops` that the referenced stop has become, unless it was removed. */
export function findTappedStop(
  stops: readonly LiveStop[],
  { stop: { id }, subscriberId, shownStops }: StopReference,
): LiveStop | undefined {
  if (!shownStops) return stops.find((stop) => stop.id === id);
  const subscriberStops = stops.filter((stop) => stop.subscriber_id === subscriberId);
  return (
    subscriberStops.find((stop) => stop.id === id) ??
    findCurrentStop(id, shownStops, subscriberStops)
  );
}

// Memoised, because a poll replaces a few stops of a long route.
const createSavedStop = weakMapMemoize(
  (stop: RouteStop, change: LiveStop["change"], ...subscriberStops: RouteStop[]): LiveStop => ({
    ...stop,
    syncStatus: stop.delivered ? "sent" : null,
    change,
    shownStops: subscriberStops.map(createShownStop),
  }),
);

function createSavedRoute(route: DeliveryRoute): LiveRoute {
  const changes = new Map(route.changes.map(({ subscriber, kind }) => [subscriber.id, kind]));
  const groupsBySubscriber = new Map<string, RouteStop[]>();
  const groupedStops = route.items.map((stop) => {
    const earlierStops = groupsBySubscriber.get(stop.subscriber_id) ?? [];
    const group = earlierStops.length < LIMITS.shownStopCount ? earlierStops : [];
    group.push(stop);
    groupsBySubscriber.set(stop.subscriber_id, group);
    return { stop, group };
  });
  const stops = groupedStops.map(({ stop, group }) =>
    createSavedStop(stop, changes.get(stop.subscriber_id) ?? null, ...group),
  );
  const droppedSubscribers = route.changes
    .filter(({ kind, subscriber }) => kind === "dropped" && !groupsBySubscriber.has(subscriber.id))
    .map(({ subscriber }) => subscriber);
  return { stops, products: route.products, posId: route.pos_id, droppedSubscribers };
}

// Memoised, so that a toggle on a long route builds only its own stop.
const applyWrite = weakMapMemoize(
  (stop: LiveStop, write: DeliveryWrite, outcome: EntryOutcome): LiveStop => ({
    ...stop,
    ...(outcome.status === "waiting" && predictDelivery(write, stop)?.delivery),
    ...(outcome.status === "sent" && outcome.delivery),
    syncStatus: outcome.status,
  }),
);

/** Rebuilds a stop that left the route before the server received its mark. */
function createRemovedStop(write: DeliveryWrite, vendorId: string): LiveStop | undefined {
  const { stop, date, subscriberId, shownStops } = write;
  const shownStop = shownStops?.find(({ id }) => id === stop.id);
  if (!subscriberId || !shownStops || !shownStop) return undefined;
  return {
    ...stop,
    vendor_id: vendorId,
    date,
    seq: shownStop.seq,
    subscriber_id: subscriberId,
    subscriber: {
      ...stop.subscriber,
      id: subscriberId,
      phone: null,
      lat: null,
      lng: null,
      note: null,
    },
    is_removed: true,
    recent_complaint_date: null,
    syncStatus: null,
    change: null,
    shownStops,
  };
}

const indexStops = weakMapMemoize(
  (stops: readonly LiveStop[]) => new Map(stops.map(({ id }, index) => [id, index])),
);

function overlayEntries(route: LiveRoute, entries: OutboxEntry[], vendorId: string): LiveRoute {
  const indexesById = indexStops(route.stops);
  const stops = [...route.stops];

  function findIndex(write: DeliveryWrite): number {
    // Each tap lays the whole backlog over the route again, so the usual case is a look-up.
    const index = indexesById.get(write.stop.id);
    if (index !== undefined && stops[index]?.subscriber_id === write.subscriberId) return index;
    const stop = findTappedStop(stops, write);
    return stop ? stops.indexOf(stop) : stops.length;
  }

  for (const { write, outcome } of entries) {
    if (write.kind !== "delivery") continue;
    const index = findIndex(write);
    const stop = stops[index] ?? createRemovedStop(write, vendorId);
    if (stop) stops[index] = applyWrite(stop, write, outcome);
  }
  if (stops.length > route.stops.length) stops.sort((left, right) => left.seq - right.seq);
  return { ...route, stops };
}

const getRouteSelector = weakMapMemoize((date: CalendarDate) => {
  const selectQuery = routeStopsApi.endpoints.getRoute.select(date);
  const selectSnapshot = (state: RootState) => selectQuery(state).data;
  // Shared separately, or every tap after a new snapshot would compare each stop field by field.
  const selectSavedRoute = createSelector(
    [selectSnapshot],
    shareStructure((snapshot) => snapshot && createSavedRoute(snapshot)),
  );
  const selectUnreadMarks = createUnreadEntriesSelector(
    selectSnapshot,
    (write) => write.kind === "delivery" && write.date === date,
  );
  return createSelector(
    [selectSavedRoute, selectUnreadMarks, (state: RootState) => selectVendor(state)?.id],
    shareStructure((route, entries, vendorId) =>
      route && vendorId ? overlayEntries(route, entries, vendorId) : undefined,
    ),
  );
});

/** Returns a day's route with the outbox laid over it. An unchanged stop keeps its identity. */
export function selectRoute(state: RootState, date: CalendarDate): LiveRoute | undefined {
  return getRouteSelector(date)(state);
}

const indexStopsByKey = weakMapMemoize(
  (stops: readonly LiveStop[] = []) => new Map(stops.map((stop) => [getStopKey(stop), stop])),
);

export function selectStop(state: RootState, date: CalendarDate, stopKey: string) {
  return indexStopsByKey(selectRoute(state, date)?.stops).get(stopKey);
}
