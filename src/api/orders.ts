import type { Order, OrderQuery, OrderSummary, Page } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export type OrderFilter = Pick<OrderQuery, "type" | "state" | "origin">;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: build.infiniteQuery<Page<OrderSummary>, OrderFilter, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/orders",
        params: { ...queryArg, after: pageParam },
      }),
      providesTags: [{ type: "Order", id: "list" }],
    }),
    getOrder: build.query<Order, string>({
      query: (id) => ({ url: `/orders/${encodeURIComponent(id)}` }),
      providesTags: ["Order", "Movement"],
    }),
  }),
});

export function cacheOrder(order: Order) {
  return ordersApi.util.upsertQueryEntries([
    { endpointName: "getOrder", arg: order.id, value: order },
  ]);
}

export const { useGetOrderQuery, useGetOrdersInfiniteQuery } = ordersApi;
