import type { SubscriberComplaint } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "../persistence/slice-persistence";

interface LiveComplaintsState {
  /** The marker for the next poll. Null until the session's first response. */
  since: string | null;
  /** The complaints in state `new` among the latest changes. */
  latestArrivals: SubscriberComplaint[];
}

const initialState: LiveComplaintsState = { since: null, latestArrivals: [] };

// Only the marker is restored, so that a restart does not announce an arrival again.
export const liveComplaintsPersistence = definePersistence({
  name: "liveComplaints",
  scope: "cache",
  version: 1,
  schema: z.object({ since: z.string().nullable() }),
});

export const liveComplaintsSlice = createSlice({
  name: "liveComplaints",
  initialState,
  reducers: {
    complaintChangesReceived: (_state, action: PayloadAction<LiveComplaintsState>) =>
      action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(liveComplaintsPersistence.restored, (state, action) => {
      state.since = action.payload.since;
    });
  },
  selectors: {
    selectComplaintMarker: (state) => state.since,
    selectLatestArrivals: (state) => state.latestArrivals,
  },
});

export const { complaintChangesReceived } = liveComplaintsSlice.actions;
export const { selectComplaintMarker, selectLatestArrivals } = liveComplaintsSlice.selectors;
