import {
  getToday,
  subscriberComplaintPageSchema,
  type SubscriberComplaintPage,
  type VendorProfile,
} from "@dawnstand/contract";
import { cursorAdvanced, selectPollCursor } from "../complaints/live-complaints";
import type { AppThunk } from "../types";
import { cacheOutdated } from "./freshness";

/** Obtains a marker from the plain list. */
export const FIRST_MARKER_REQUEST = {
  url: "/subscriber-complaints",
  params: { limit: 1, figures_since: "latest" },
  schema: subscriberComplaintPageSchema,
};

/**
 * Starts the cursor unless one was stored. Call it before any screen mounts: a query that is read
 * before the first marker has to be read again.
 */
export function adoptFirstMarker(
  { since, figures }: SubscriberComplaintPage,
  vendor: VendorProfile,
): AppThunk {
  return (dispatch, getState) => {
    if (selectPollCursor(getState()).since !== null) return;
    const date = getToday({ now: new Date(vendor.now), timeZone: vendor.distributor.time_zone });
    dispatch(cacheOutdated());
    dispatch(cursorAdvanced({ since, figureVersion: figures?.version ?? null, date }));
  };
}
