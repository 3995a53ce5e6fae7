import type { SubscriberComplaint } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "../persistence/slice-persistence";

/** Where the next poll continues. Each field is null until the session's first response. */
const pollCursorSchema = z.object({
  since: z.string().nullable(),
  figureVersion: z.int().nullable().default(null),
  /** The date on which the last poll began. */
  date: z.string().nullable().default(null),
});
type PollCursor = z.infer<typeof pollCursorSchema>;

interface LiveComplaintsState extends PollCursor {
  /** The complaints that a subscriber filed or reopened, among the latest changes. */
  latestArrivals: SubscriberComplaint[];
}

const initialState: LiveComplaintsState = {
  since: null,
  figureVersion: null,
  date: null,
  latestArrivals: [],
};

// Only the cursor is restored, so that a restart does not announce an arrival again.
export const liveComplaintsPersistence = definePersistence({
  name: "liveComplaints",
  scope: "cache",
  version: 1,
  schema: pollCursorSchema,
  describesQueries: true,
});

export const liveComplaintsSlice = createSlice({
  name: "liveComplaints",
  initialState,
  reducers: {
    cursorAdvanced: (state, action: PayloadAction<PollCursor>) => ({ ...state, ...action.payload }),
    complaintsArrived(state, action: PayloadAction<SubscriberComplaint[]>) {
      state.latestArrivals = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(liveComplaintsPersistence.restored, (state, action) => ({
      ...state,
      ...action.payload,
    }));
  },
  selectors: {
    selectPollCursor: ({ since, figureVersion, date }): PollCursor => ({
      since,
      figureVersion,
      date,
    }),
    selectLatestArrivals: (state) => state.latestArrivals,
  },
});

export const { complaintsArrived, cursorAdvanced } = liveComplaintsSlice.actions;
export const { selectLatestArrivals, selectPollCursor } = liveComplaintsSlice.selectors;
