import type { AccountOverview, Money, MovementPage, MovementQuery } from "@dawnstand/contract";
import { api, PAGED, type ApiState } from "./base-api";

export type MovementFilters = Pick<MovementQuery, "from" | "to" | "q">;

const movementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMovements: build.infiniteQuery<MovementPage, MovementFilters, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/movements",
        params: { ...queryArg, after: pageParam },
      }),
      providesTags: ["Movement"],
    }),
    getAccountOverview: build.query<AccountOverview, void>({
      query: () => ({ url: "/movements/overview" }),
      providesTags: ["Movement", "Order"],
    }),
  }),
});

/** Every page of every range has the whole account's balance. Returns the one that was read last. */
export function selectBalance(state: { api: ApiState }): Money | undefined {
  const [latestQuery] = movementsApi.util
    .selectEntriesForEndpoint(state, "getMovements")
    .filter((query) => query.data)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  return latestQuery?.data?.pages.at(-1)?.balance;
}

export const { useGetAccountOverviewQuery, useGetMovementsInfiniteQuery } = movementsApi;
