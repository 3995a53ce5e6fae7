import type { Page, ReturnForm, ReturnFormDetail } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

/** A short form is shown whole. A long one shows only what the vendor could return. */
const MAX_UNHELD_COUNT = 50;

export const returnFormsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReturnForms: build.infiniteQuery<Page<ReturnForm>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({
        url: "/return-forms",
        params: { after: pageParam, omit: "product_ids" },
      }),
      providesTags: ["ReturnForm"],
    }),
    getReturnForm: build.query<ReturnFormDetail, string>({
      query: (id) => ({
        url: `/return-forms/${encodeURIComponent(id)}`,
        params: { omit: "product_ids", max_unheld: MAX_UNHELD_COUNT },
      }),
      providesTags: ["ReturnForm"],
    }),
  }),
});

export const { useGetReturnFormQuery, useGetReturnFormsInfiniteQuery } = returnFormsApi;
