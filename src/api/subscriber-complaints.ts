import type {
  OpenComplaintCounts,
  SubscriberComplaint,
  SubscriberComplaintPage,
} from "@dawnstand/contract";
import type { AppThunk } from "@/src/store/types";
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

/**
 * Writes changed complaints into the cached list and details, so that they show even if the
 * connection drops before the next refetch. A complaint that is not listed yet goes first.
 */
export function updateCachedComplaints(
  complaints: SubscriberComplaint[],
  counts?: OpenComplaintCounts,
): AppThunk {
  const { updateQueryData } = subscriberComplaintsApi.util;
  const complaintsById = new Map(complaints.map((complaint) => [complaint.id, complaint]));

  return (dispatch) => {
    dispatch(
      updateQueryData("getSubscriberComplaints", undefined, ({ pages }) => {
        const [firstPage] = pages;
        if (!firstPage) return;
        const listedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
        for (const page of pages) {
          page.items = page.items.map((item) => complaintsById.get(item.id) ?? item);
        }
        firstPage.items = complaints.filter(({ id }) => !listedIds.has(id)).concat(firstPage.items);
        if (counts) firstPage.counts = counts;
      }),
    );
    for (const complaint of complaints) {
      dispatch(updateQueryData("getSubscriberComplaint", complaint.id, () => complaint));
    }
  };
}

export const {
  useGetSubscriberComplaintQuery,
  useGetSubscriberComplaintsInfiniteQuery,
  useResolveSubscriberComplaintMutation,
} = subscriberComplaintsApi;
