import { LIMITS, type Page, type StockItem, type StockSnapshot } from "@dawnstand/contract";
import { createEmptyStock } from "@/src/utils/stock/live-stock";
import { api, PAGED } from "./base-api";
import { getResponseSchema } from "./result-schemas";

export const stockApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStock: build.infiniteQuery<Page<StockItem>, { posId?: string }, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/stock",
        params: { pos_id: queryArg.posId, after: pageParam },
      }),
      providesTags: ["Stock", "StockList"],
    }),
    getProductStock: build.query<StockSnapshot[], { posId?: string; productIds: string[] }>({
      query: ({ posId, productIds }) => ({
        url: "/stock",
        params: { pos_id: posId, product_ids: productIds.join(","), limit: LIMITS.pageSize },
        schema: getResponseSchema("getStock"),
      }),
      transformResponse: ({ items }: Page<StockItem>, _meta, { productIds }) =>
        productIds.map(
          (id) => items.find((item) => item.product_id === id) ?? createEmptyStock(id),
        ),
      providesTags: ["Stock"],
    }),
  }),
});

export const { useGetStockInfiniteQuery, useGetProductStockQuery } = stockApi;
