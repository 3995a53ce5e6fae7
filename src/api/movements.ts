import type { MovementPage, MovementQuery } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

type MovementRange = Pick<MovementQuery, "from" | "to">;

export const { useGetMovementsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getMovements: build.infiniteQuery<MovementPage, MovementRange, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/movements",
        params: { ...queryArg, after: pageParam },
      }),
      providesTags: ["Movement"],
    }),
  }),
});
