import type { Page, Session } from "@dawnstand/contract";
import { api, PAGED, type Keyed } from "./base-api";

const sessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSessions: build.infiniteQuery<Page<Session>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: "/sessions", params: { after: pageParam } }),
      providesTags: ["Session"],
    }),
    deleteSession: build.mutation<unknown, Keyed<string>>({
      query: ({ input, idempotencyKey }) => ({
        url: `/sessions/${input}`,
        method: "DELETE",
        idempotencyKey,
      }),
      invalidatesTags: ["Session"],
    }),
  }),
});

export const { useDeleteSessionMutation, useGetSessionsInfiniteQuery } = sessionsApi;
