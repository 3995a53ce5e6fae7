import type { OpenComplaintCounts, SubscriberComplaint } from "@dawnstand/contract";
import { selectComplaintList, subscriberComplaintsApi } from "@/src/api/subscriber-complaints";
import type { AppThunk, RootState } from "../types";

/** True when `complaint` has been filed, reopened or written on by its subscriber. */
export function isArrival(state: RootState, complaint: SubscriberComplaint): boolean {
  if (complaint.state !== "new") return false;
  const pages = selectComplaintList(state).data?.pages ?? [];
  const cached = pages.flatMap((page) => page.items).find(({ id }) => id === complaint.id);
  if (cached?.state !== "new") return true;
  const message = complaint.last_message;
  return message?.author === "subscriber" && message.id !== cached.last_message?.id;
}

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
