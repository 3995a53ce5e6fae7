import type { Clock } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "./persistence/slice-persistence";
import type { AppThunk, RootState } from "./types";

export const clockPersistence = definePersistence({
  name: "clock",
  scope: "device",
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
});

/** `offsetMs` is the server's time minus the phone's. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0 },
  reducers: {
    offsetMeasured(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clockPersistence.restored, (_state, action) => action.payload);
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { selectClockOffsetMs } = clockSlice.selectors;

/**
 * The server read `serverNow` between `requestedAtMs` and now, which bounds the true offset.
 * An offset inside those bounds is kept, so that a slow response does not move a correct clock.
 */
export function synchronizeClock(serverNow: string, requestedAtMs: number): AppThunk {
  return (dispatch, getState) => {
    const minOffsetMs = Date.parse(serverNow) - Date.now();
    const maxOffsetMs = Date.parse(serverNow) - requestedAtMs;
    const offsetMs = selectClockOffsetMs(getState());
    if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
    dispatch(clockSlice.actions.offsetMeasured(Math.round((minOffsetMs + maxOffsetMs) / 2)));
  };
}

export function selectTimeZone(state: RootState): string {
  return state.session.vendor?.distributor.time_zone ?? "UTC";
}

/** Returns the server's current time and the distributor's zone. Not a selector: it is impure. */
export function readClock(state: RootState): Clock {
  return {
    now: new Date(Date.now() + selectClockOffsetMs(state)),
    timeZone: selectTimeZone(state),
  };
}
