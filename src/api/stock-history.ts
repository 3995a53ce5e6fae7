import type { StockHistory } from "@dawnstand/contract";
import { api } from "./base-api";

const stockHistoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStockHistory: build.query<StockHistory, string>({
      query: (productId) => ({ url: "/stock/history", params: { product_id: productId } }),
      providesTags: ["Stock"],
    }),
  }),
});

export const { useGetStockHistoryQuery } = stockHistoryApi;
