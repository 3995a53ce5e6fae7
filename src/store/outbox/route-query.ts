import type { CalendarDate, DeliveryRoute } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import type { AppDispatch } from "../types";
import { readRoute, type Snapshot } from "./snapshots";

/** Screens read through `useRoute`, and write through the outbox. */
export const routeStopsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRoute: build.query<Snapshot<DeliveryRoute>, CalendarDate>({
      queryFn: (date, { dispatch }: { dispatch: AppDispatch }) => dispatch(readRoute(date)),
      providesTags: ["Route"],
    }),
  }),
});

export const { useGetRouteQuery } = routeStopsApi;
