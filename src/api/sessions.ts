import type { Page, Session } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

const sessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSessions: build.infiniteQuery<Page<Session>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: "/sessions", params: { after: pageParam } }),
      providesTags: ["Session"],
    }),
  }),
});

export const { useGetSessionsInfiniteQuery } = sessionsApi;
