import type { ReservationList } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import type { AppDispatch } from "../types";
import { readReservations, type Snapshot } from "./snapshots";

/** Screens read through `useHolds`, and write through the outbox. */
export const reservationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReservations: build.query<Snapshot<ReservationList>, void>({
      queryFn: (_argument, { dispatch }: { dispatch: AppDispatch }) => dispatch(readReservations()),
      providesTags: ["Reservation", "Stock"],
    }),
  }),
});

export const { useGetReservationsQuery } = reservationsApi;
