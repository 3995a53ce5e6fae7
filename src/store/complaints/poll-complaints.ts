import { subscriberComplaintPageSchema } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import { sendRequest } from "../requests/send-request";
import { selectToken } from "../session/slice";
import type { AppThunk } from "../types";
import { updateCachedComplaints } from "./cached-complaints";
import { complaintChangesReceived, selectComplaintMarker } from "./live-complaints";

/**
 * Applies the changes since the last poll.
 * It bypasses RTK Query, so that a poll without changes dispatches no action.
 */
export function pollComplaints(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const since = selectComplaintMarker(getState());
    // Without a marker, the request only obtains one from the plain list.
    const params = since === null ? { limit: 1 } : { since };
    const { data } = await dispatch(
      sendRequest({
        url: "/subscriber-complaints",
        params,
        schema: subscriberComplaintPageSchema,
        signal,
      }),
    );
    if (!data || data.since === since || token !== selectToken(getState())) return;

    const changes = since === null ? [] : data.items;
    const arrivals = changes.filter((complaint) => complaint.state === "new");
    dispatch(updateCachedComplaints(changes, data.counts));
    dispatch(complaintChangesReceived({ since: data.since, latestArrivals: arrivals }));

    // The refetch restores the server's order and supersedes a list request that began earlier.
    const threadTags = changes.map(({ id }) => ({ type: "Message", id }) as const);
    dispatch(api.util.invalidateTags(["SubscriberComplaint", ...threadTags]));
    // A stop is flagged when its subscriber has complained.
    if (arrivals.length > 0) dispatch(api.util.invalidateTags(["Route"]));
  };
}
