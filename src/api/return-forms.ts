import type { Page, ReturnForm, ReturnFormDetail } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export const returnFormsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReturnForms: build.infiniteQuery<Page<ReturnForm>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: "/return-forms", params: { after: pageParam } }),
      providesTags: ["ReturnForm"],
    }),
    getReturnForm: build.query<ReturnFormDetail, string>({
      query: (id) => ({ url: `/return-forms/${encodeURIComponent(id)}` }),
      providesTags: ["ReturnForm"],
    }),
  }),
});

export const { useGetReturnFormQuery, useGetReturnFormsInfiniteQuery } = returnFormsApi;
