import type { CheckReadInput, Page, ReturnSummary, VendorReturn } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export const returnsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReturns: build.infiniteQuery<Page<ReturnSummary>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({
        url: "/returns",
        params: { after: pageParam, omit: "lines" },
      }),
      providesTags: ["Return", "Movement"],
    }),
    getReturn: build.query<VendorReturn, string>({
      query: (id) => ({ url: `/returns/${encodeURIComponent(id)}` }),
      providesTags: ["Return", "Movement"],
    }),
    markCheckRead: build.mutation<null, CheckReadInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/returns/${id}/read-check`, method: "POST", body }),
      invalidatesTags: ["Alert", "Tasks"],
    }),
  }),
});

export const { useGetReturnQuery, useGetReturnsInfiniteQuery, useMarkCheckReadMutation } =
  returnsApi;
