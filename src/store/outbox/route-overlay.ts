import type { CalendarDate, DeliveryRoute, Product, RouteStop } from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shareStructure } from "@/src/utils/share-structure";
import type { RootState } from "../types";
import type { EntryOutcome, OutboxEntry, SyncStatus } from "./entry";
import { predictDelivery, type DeliveryWrite } from "./kinds/delivery";
import { routeStopsApi } from "./route-query";
import { selectEntries } from "./slice";
import type { Snapshot } from "./snapshots";

export interface LiveStop extends RouteStop {
  /** Null for an undelivered stop with no write in the outbox. */
  syncStatus: SyncStatus | null;
}

export interface LiveRoute {
  stops: LiveStop[];
  products: Product[];
}

// Both are memoised, so that a toggle on a long route builds only its own stop.
const createLiveStop = weakMapMemoize((stop: RouteStop): LiveStop => ({
  ...stop,
  syncStatus: stop.delivered ? "sent" : null,
}));

const applyWrite = weakMapMemoize(
  (stop: LiveStop, write: DeliveryWrite, outcome: EntryOutcome): LiveStop => ({
    ...stop,
    ...(outcome.status === "waiting" && predictDelivery(write, stop)?.delivery),
    ...(outcome.status === "sent" && outcome.delivery),
    syncStatus: outcome.status,
  }),
);

function overlayEntries(snapshot: Snapshot<DeliveryRoute>, entries: OutboxEntry[]): LiveRoute {
  const includedIds = new Set(snapshot.includedEntryIds);
  const stopsById = new Map(snapshot.items.map((stop) => [stop.id, createLiveStop(stop)]));
  for (const { id, write, outcome } of entries) {
    if (write.kind !== "delivery" || includedIds.has(id)) continue;
    const stop = stopsById.get(write.stop.id);
    if (stop) stopsById.set(stop.id, applyWrite(stop, write, outcome));
  }
  return { stops: [...stopsById.values()], products: snapshot.products };
}

const getRouteSelector = weakMapMemoize((date: CalendarDate) => {
  const selectQuery = routeStopsApi.endpoints.getRoute.select(date);
  return createSelector(
    [(state: RootState) => selectQuery(state).data, selectEntries],
    shareStructure((snapshot, entries) => snapshot && overlayEntries(snapshot, entries)),
  );
});

/** Returns a day's route with the outbox laid over it. An unchanged stop keeps its identity. */
export function selectRoute(state: RootState, date: CalendarDate): LiveRoute | undefined {
  return getRouteSelector(date)(state);
}
