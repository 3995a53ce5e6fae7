import type { AssortmentItem, DailyLogKey, Page } from "@dawnstand/contract";
import { api } from "./base-api";

export const assortmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAssortment: build.query<Page<AssortmentItem>, DailyLogKey>({
      query: (params) => ({ url: "/assortment", params }),
      providesTags: ["Stock"],
    }),
  }),
});
