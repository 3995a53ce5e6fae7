import { LIMITS, type Page, type StockItem } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

const stockApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStock: build.infiniteQuery<Page<StockItem>, { posId: string | null }, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/stock",
        params: { pos_id: queryArg.posId, after: pageParam },
      }),
      providesTags: ["Stock"],
    }),
    getProductStock: build.query<Page<StockItem>, { posId: string; productIds: string[] }>({
      query: ({ posId, productIds }) => ({
        url: "/stock",
        params: { pos_id: posId, product_ids: productIds.join(","), limit: LIMITS.pageSize },
      }),
      providesTags: ["Stock"],
    }),
  }),
});

export const { useGetStockInfiniteQuery, useGetProductStockQuery } = stockApi;
