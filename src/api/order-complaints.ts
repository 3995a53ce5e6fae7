import type { OrderComplaint, OrderComplaintInput, Page } from "@dawnstand/contract";
import { api, PAGED, type Keyed } from "./base-api";

type ComplaintFilter = { order_id?: string };

export const orderComplaintsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrderComplaints: build.infiniteQuery<Page<OrderComplaint>, ComplaintFilter, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/order-complaints",
        params: { ...queryArg, after: pageParam },
      }),
      providesTags: ["OrderComplaint"],
    }),
    getOrderComplaint: build.query<OrderComplaint, string>({
      query: (id) => ({ url: `/order-complaints/${encodeURIComponent(id)}` }),
      providesTags: ["OrderComplaint"],
    }),
    createOrderComplaint: build.mutation<OrderComplaint, Keyed<OrderComplaintInput>>({
      query: ({ input, idempotencyKey }) => ({
        url: "/order-complaints",
        method: "POST",
        body: input,
        idempotencyKey,
      }),
      invalidatesTags: ["Order", "OrderComplaint", "Tasks"],
    }),
  }),
});

export function cacheOrderComplaint(complaint: OrderComplaint) {
  return orderComplaintsApi.util.upsertQueryEntries([
    { endpointName: "getOrderComplaint", arg: complaint.id, value: complaint },
  ]);
}

export const {
  useCreateOrderComplaintMutation,
  useGetOrderComplaintQuery,
  useGetOrderComplaintsInfiniteQuery,
} = orderComplaintsApi;
