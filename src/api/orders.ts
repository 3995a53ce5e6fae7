import type { Order, OrderInput, OrderQuery, OrderSummary, Page } from "@dawnstand/contract";
import { api, cacheAfterSave, PAGED, type Keyed } from "./base-api";

export type OrderFilter = Pick<OrderQuery, "type" | "state">;

interface OrderSave {
  /** The draft to update, or undefined to create an order. */
  draftId: string | undefined;
  order: OrderInput;
}

const cacheSavedOrder = cacheAfterSave<Order>((saved, dispatch) => {
  dispatch(
    ordersApi.util.upsertQueryEntries([{ endpointName: "getOrder", arg: saved.id, value: saved }]),
  );
});

// A refusal invalidates too, so the vendor sees the state or the product that caused it.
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
      providesTags: ["Order"],
    }),
    saveOrder: build.mutation<Order, Keyed<OrderSave>>({
      query: ({ input: { draftId, order }, idempotencyKey }) =>
        draftId
          ? { url: `/orders/${draftId}`, method: "PUT", body: order, idempotencyKey }
          : { url: "/orders", method: "POST", body: order, idempotencyKey },
      invalidatesTags: ["Order", "Product", "Suggestion", "Tasks"],
      onQueryStarted: cacheSavedOrder,
    }),
    cancelOrder: build.mutation<Order, Keyed<string>>({
      query: ({ input: id, idempotencyKey }) => ({
        url: `/orders/${id}/cancel`,
        method: "POST",
        idempotencyKey,
      }),
      invalidatesTags: ["Order", "Suggestion", "Tasks"],
      onQueryStarted: cacheSavedOrder,
    }),
    deleteOrder: build.mutation<unknown, Keyed<string>>({
      query: ({ input: id, idempotencyKey }) => ({
        url: `/orders/${id}`,
        method: "DELETE",
        idempotencyKey,
      }),
      invalidatesTags: (_result, error) => (error ? ["Order"] : [{ type: "Order", id: "list" }]),
    }),
  }),
});

export const {
  useCancelOrderMutation,
  useDeleteOrderMutation,
  useGetOrderQuery,
  useGetOrdersInfiniteQuery,
  useSaveOrderMutation,
} = ordersApi;
