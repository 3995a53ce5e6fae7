import { getToday, type CalendarDate, type DeliveryRoute } from "@dawnstand/contract";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { selectAssortment } from "@/src/api/assortment";
import { api } from "@/src/api/base-api";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import {
  addRouteEdits,
  hasRouteEdits,
  NO_ROUTE_EDITS,
  routeEditsSchema,
  type RouteEdits,
} from "@/src/utils/route/route-edits";
import { readClock } from "../clock";
import { routeStopsApi } from "../outbox/route-query";
import { definePersistence } from "../persistence/slice-persistence";
import type { RootState, StartListening } from "../types";
import { selectRoundDate } from "./round-drafts";

const stateSchema = z.object({ date: z.string().nullable(), edits: routeEditsSchema });
type RouteEditsState = z.infer<typeof stateSchema>;

const initialState: RouteEditsState = { date: null, edits: NO_ROUTE_EDITS };

export const routeEditsPersistence = definePersistence({
  name: "routeEdits",
  scope: "cache",
  version: 1,
  schema: stateSchema,
});

/** The back office's edits of the current round, until the vendor acknowledges them. */
export const routeEditsSlice = createSlice({
  name: "routeEdits",
  initialState,
  reducers: {
    routeEdited: (_state, action: PayloadAction<{ date: CalendarDate; edits: RouteEdits }>) =>
      action.payload,
    routeEditsAcknowledged: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(routeEditsPersistence.restored, (_state, action) => action.payload)
      .addMatcher(routeStopsApi.endpoints.getRoute.matchFulfilled, ({ edits }, { payload }) => {
        for (const id of payload.erased_subscriber_ids) Reflect.deleteProperty(edits.visits, id);
      });
  },
});

export const { routeEdited, routeEditsAcknowledged } = routeEditsSlice.actions;
/** The current round had no stops and now has `stopCount`. */
export const routePublished = createAction<{ stopCount: number }>("routeEdits/routePublished");

export function selectRouteEdits({ routeEdits }: RootState, date: CalendarDate): RouteEdits {
  return routeEdits.date === date ? routeEdits.edits : NO_ROUTE_EDITS;
}

function listNewProductIds(previous: DeliveryRoute, current: DeliveryRoute): string[] {
  const previousIds = new Set(previous.products.map(({ id }) => id));
  return current.products.map(({ id }) => id).filter((id) => !previousIds.has(id));
}

/** A day's assortment carries the products of its route, at every point of sale. */
function isMissingFromAssortment(state: RootState, date: CalendarDate, productId: string): boolean {
  const pointsOfSale = pointsOfSaleApi.endpoints.getPointsOfSale.select()(state).data ?? [];
  return pointsOfSale.some(
    ({ id, closed_at }) =>
      !closed_at &&
      !selectAssortment(state, id, date)?.items.some(
        ({ product, is_carried }) => is_carried && product.id === productId,
      ),
  );
}

export function startRouteComparison(startListening: StartListening): void {
  const { getRoute } = routeStopsApi.endpoints;
  startListening({
    matcher: getRoute.matchFulfilled,
    effect: ({ meta, payload: current }, { dispatch, getOriginalState }) => {
      const state = getOriginalState();
      const date = meta.arg.originalArgs;
      const previous = getRoute.select(date)(state).data;
      if (!previous) return;
      const newProductIds = listNewProductIds(previous, current);
      if (newProductIds.some((id) => isMissingFromAssortment(state, date, id))) {
        dispatch(api.util.invalidateTags(["Assortment"]));
      }

      const clock = readClock(state);
      if (date !== selectRoundDate(state, getToday(clock), clock.now)) return;
      if (state.routeEdits.date !== date) dispatch(routeEditsAcknowledged());
      const previousEdits = selectRouteEdits(state, date);
      if (previous.items.length === 0 && !hasRouteEdits(previousEdits)) {
        if (current.items.length > 0) dispatch(routePublished({ stopCount: current.items.length }));
        return;
      }
      if (!hasRouteEdits(addRouteEdits(NO_ROUTE_EDITS, previous, current))) return;
      dispatch(routeEdited({ date, edits: addRouteEdits(previousEdits, previous, current) }));
    },
  });
}
