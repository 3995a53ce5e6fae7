import type { Order, OrderInput, OrderQuery, OrderSummary, Page } from "@dawnstand/contract";
import type { Dispatch } from "@reduxjs/toolkit";
import { api, PAGED, type Keyed } from "./base-api";

export type OrderFilter = Pick<OrderQuery, "type" | "state">;

interface OrderSave {
  /** The draft to update, or undefined to create an order. */
  draftId: string | undefined;
  order: OrderInput;
}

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

/** Stores a write's response as the order's detail, so that showing it needs no further request. */
async function cacheSavedOrder(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Order }> },
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(
    ordersApi.util.upsertQueryEntries([
      { endpointName: "getOrder", arg: result.data.id, value: result.data },
    ]),
  );
}

export const {
  useCancelOrderMutation,
  useDeleteOrderMutation,
  useGetOrderQuery,
  useGetOrdersInfiniteQuery,
  useSaveOrderMutation,
} = ordersApi;
