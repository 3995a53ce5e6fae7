import type { StockLevel, StockSnapshot } from "@dawnstand/contract";
import { useCallback } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { reservationsApi } from "@/src/store/outbox/reservation-query";
import { routeStopsApi } from "@/src/store/outbox/route-query";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { getLiveStockLevel } from "@/src/utils/stock/live-stock";

/**
 * Returns a function that brings a fetched snapshot up to date with the phone's logs and round.
 * `posId` is the point of sale that the snapshots describe, or undefined for the whole vendor.
 */
export function useLiveStock(posId: string | undefined): (snapshot: StockSnapshot) => StockLevel {
  const today = useToday();
  // The owed and reserved copies come from these, so they are refetched together with the snapshots.
  routeStopsApi.endpoints.getRoute.useQuerySubscription(today);
  reservationsApi.endpoints.getReservations.useQuerySubscription();
  const localState = useAppSelector((state) => selectLocalStockState(state, today));
  return useCallback(
    (snapshot) => getLiveStockLevel(snapshot, posId ?? null, localState),
    [localState, posId],
  );
}
