import type { SubscriberComplaint, SubscriberComplaintPage } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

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
  }),
});

export const selectComplaintList =
  subscriberComplaintsApi.endpoints.getSubscriberComplaints.select();

export const { useGetSubscriberComplaintQuery, useGetSubscriberComplaintsInfiniteQuery } =
  subscriberComplaintsApi;
