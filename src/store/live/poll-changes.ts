import {
  getToday,
  listDeferredResources,
  type DeferredResource,
  type SubscriberComplaintPage,
} from "@dawnstand/contract";
import { shallowEqual } from "react-redux";
import { api, type TagType } from "@/src/api/base-api";
import { returnFormsApi } from "@/src/api/return-forms";
import { readClock, selectClockOffsetMs } from "../clock";
import { isArrival, updateCachedComplaints } from "../complaints/cached-complaints";
import { complaintsArrived, cursorAdvanced, selectPollCursor } from "../complaints/live-complaints";
import { selectNextEntry } from "../outbox/slice";
import { sendRequest } from "../requests/send-request";
import { selectToken } from "../session/slice";
import { refreshVendor } from "../session/thunks";
import type { AppThunk, RootState } from "../types";
import { applyFigures, canApplyFigures } from "./apply-figures";
import { applyLatestNews } from "./apply-latest-news";
import { applyProductEdits } from "./apply-product-edits";
import { FIRST_MARKER_REQUEST } from "./first-marker";
import { cacheConfirmed, cacheOutdated, refetchDeferred, tagsOutdated } from "./freshness";
import { selectOwnFigures } from "./own-figures";
import { listChangedTags } from "./resource-tags";

const MINUTE_MS = 60_000;

interface PollResult {
  urgentTags: TagType[];
  /** The changes for the whole distributor that this phone has not refetched. */
  deferredResources: DeferredResource[];
  /** The server has the capacity for the refetch of `deferredResources`. */
  mayRefetchNow: boolean;
}

function buildRequest(
  state: RootState,
  figures_known: number | undefined,
  deferredResources: DeferredResource[],
) {
  const { since, figureVersion } = selectPollCursor(state);
  if (since === null) return FIRST_MARKER_REQUEST;
  // Figures cannot be applied while an entry waits, so none are requested.
  const figures_since = figureVersion === null || selectNextEntry(state) ? "latest" : figureVersion;
  const deferred = deferredResources.join(",") || undefined;
  return { ...FIRST_MARKER_REQUEST, params: { since, figures_since, figures_known, deferred } };
}

/** A deadline changes no row, yet it passes the form's copies to the next form that lists them. */
function hasFormClosedSinceFetch(state: RootState): boolean {
  const { data, fulfilledTimeStamp = 0 } = returnFormsApi.endpoints.getReturnForms.select()(state);
  const fetchedAtMs = fulfilledTimeStamp + selectClockOffsetMs(state);
  const nowMs = readClock(state).now.getTime();
  return (data?.pages ?? [])
    .flatMap((page) => page.items.map((form) => Date.parse(form.deadline)))
    .some((deadlineMs) => deadlineMs > fetchedAtMs && deadlineMs <= nowMs);
}

/** Returns true if a complaint has arrived. */
function receiveComplaints({ items, counts }: SubscriberComplaintPage): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (!counts) return false;
    const arrivals = items.filter((complaint) => isArrival(getState(), complaint));
    dispatch(updateCachedComplaints(items, counts));
    dispatch(complaintsArrived(arrivals));
    return arrivals.length > 0;
  };
}

/**
 * Applies the changes since the last poll, and resolves to what must be refetched at once, or to
 * undefined if it failed. It bypasses RTK Query, so that most idle polls dispatch no action.
 */
export function pollChanges(
  signal?: AbortSignal,
  deferredResources: DeferredResource[] = [],
): AppThunk<Promise<PollResult | undefined>> {
  return async (dispatch, getState) => {
    const startState = getState();
    const cursor = selectPollCursor(startState);
    const date = getToday(readClock(startState));
    const ownFigures = selectOwnFigures(startState);
    const { data } = await dispatch(
      sendRequest({ ...buildRequest(startState, ownFigures?.version, deferredResources), signal }),
    );
    if (!data || signal?.aborted || selectToken(startState) !== selectToken(getState())) return;

    const isReset = data.is_reset === true || cursor.figureVersion === null;
    const hasOrderedFigures = !isReset && canApplyFigures(startState, getState());
    const figures = data.figures ?? ownFigures;
    const changed = isReset ? [] : (data.changed ?? []);
    const { urgentTags, deferredTags } = listChangedTags(changed);
    // A stop is flagged when its subscriber has complained.
    if (cursor.since !== null && dispatch(receiveComplaints(data))) urgentTags.push("Route");
    if (hasFormClosedSinceFetch(getState())) dispatch(tagsOutdated(["ReturnForm"]));

    // Many responses depend on the date, such as a product's kind and what Today lists.
    if (isReset || date !== cursor.date) dispatch(cacheOutdated());
    if (deferredTags.length > 0) dispatch(refetchDeferred(deferredTags));
    if (urgentTags.length > 0) dispatch(api.util.invalidateTags(urgentTags));
    if (hasOrderedFigures) dispatch(applyFigures(figures, startState));
    if (data.edited_products) dispatch(applyProductEdits(data.edited_products));
    if (data.latest_news) dispatch(applyLatestNews(data));
    if (data.changed?.includes("me")) void dispatch(refreshVendor());

    // Figures that were not applied are requested again by the next poll.
    const receivedVersion = isReset || hasOrderedFigures ? figures?.version : undefined;
    const figureVersion = receivedVersion ?? cursor.figureVersion;
    const nextCursor = { since: data.since, figureVersion, date };
    if (!shallowEqual(cursor, nextCursor)) dispatch(cursorAdvanced(nextCursor));

    const minuteMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    if (minuteMs !== getState().freshness.confirmedAtMs) dispatch(cacheConfirmed(minuteMs));
    return {
      urgentTags,
      deferredResources: listDeferredResources([...deferredResources, ...changed]),
      mayRefetchNow: data.may_refetch_now === true,
    };
  };
}
