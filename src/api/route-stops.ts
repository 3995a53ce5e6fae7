import type { CalendarDate, DeliveryRoute } from "@dawnstand/contract";
import { readRoute, type Snapshot } from "@/src/store/outbox/snapshots";
import type { AppDispatch } from "@/src/store/types";
import { api } from "./base-api";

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
