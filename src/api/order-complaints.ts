import type { OrderComplaint, Page } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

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
  }),
});

export function cacheOrderComplaint(complaint: OrderComplaint) {
  return orderComplaintsApi.util.upsertQueryEntries([
    { endpointName: "getOrderComplaint", arg: complaint.id, value: complaint },
  ]);
}

export const { useGetOrderComplaintQuery, useGetOrderComplaintsInfiniteQuery } = orderComplaintsApi;
