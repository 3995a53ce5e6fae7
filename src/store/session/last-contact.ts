import { SESSION_IDLE_DAYS } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { listCachedQueries } from "../persistence/cached-query";
import { definePersistence } from "../persistence/slice-persistence";
import type { AppThunk, RootState } from "../types";
import { sessionEnded } from "./slice";

const MAX_OFFLINE_MS = SESSION_IDLE_DAYS * 24 * 60 * 60_000;
/** Spares a storage write for each poll. */
const RECORD_INTERVAL_MS = 5 * 60_000;

/** `atMs` is the phone's time at the session's latest successful request. */
const lastContactSchema = z.object({ atMs: z.number().nullable() });

const initialState: z.infer<typeof lastContactSchema> = { atMs: null };

export const lastContactPersistence = definePersistence({
  name: "lastContact",
  scope: "cache",
  version: 1,
  schema: lastContactSchema,
});

export const lastContactSlice = createSlice({
  name: "lastContact",
  initialState,
  reducers: {
    contactRecorded: (_state, action: PayloadAction<number>) => ({ atMs: action.payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(lastContactPersistence.restored, (_state, action) => action.payload);
  },
});

/** A cache that version 1.0.0 stored has only its fetch times. Null when nothing is cached. */
function selectLastContactMs({ api, lastContact }: RootState): number | null {
  if (lastContact.atMs !== null) return lastContact.atMs;
  const fetchTimesMs = listCachedQueries(api).map((query) => query.fulfilledTimeStamp);
  return fetchTimesMs.length > 0 ? Math.max(...fetchTimesMs) : null;
}

export function recordContact(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    // The difference is negative after the phone's clock was set back.
    if (Math.abs(nowMs - (getState().lastContact.atMs ?? 0)) < RECORD_INTERVAL_MS) return;
    dispatch(lastContactSlice.actions.contactRecorded(nowMs));
  };
}

/**
 * A phone with no signal never learns that it was signed out, so it ends its own session when the
 * token is due to expire on the server. Returns true if it did.
 */
export function endSessionWithoutContact(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const lastContactMs = selectLastContactMs(getState());
    const isExpired = lastContactMs !== null && Date.now() - lastContactMs >= MAX_OFFLINE_MS;
    if (isExpired) dispatch(sessionEnded("no_contact"));
    return isExpired;
  };
}
