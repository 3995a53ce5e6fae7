import type { SubscriberComplaint, SubscriberComplaintPage } from "@dawnstand/contract";
import { api, PAGED, type Keyed } from "./base-api";

export const subscriberComplaintsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSubscriberComplaints: build.infiniteQuery<SubscriberComplaintPage, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: "/subscriber-complaints", params: { after: pageParam } }),
      providesTags: ["SubscriberComplaint"],
    }),
    getSubscriberComplaint: build.query<SubscriberComplaint, string>({
      query: (id) => ({ url: `/subscriber-complaints/${encodeURIComponent(id)}` }),
      providesTags: ["SubscriberComplaint"],
    }),
    resolveSubscriberComplaint: build.mutation<SubscriberComplaint, Keyed<string>>({
      query: ({ input: id, idempotencyKey }) => ({
        url: `/subscriber-complaints/${id}/resolve`,
        method: "POST",
        idempotencyKey,
      }),
      invalidatesTags: (complaint) => (complaint ? ["SubscriberComplaint"] : []),
    }),
  }),
});

export const selectComplaintList =
  subscriberComplaintsApi.endpoints.getSubscriberComplaints.select();

export const {
  useGetSubscriberComplaintQuery,
  useGetSubscriberComplaintsInfiniteQuery,
  useResolveSubscriberComplaintMutation,
} = subscriberComplaintsApi;
