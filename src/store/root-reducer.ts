import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { api } from "@/src/api/base-api";
import { cartPersistence, cartSlice } from "./cart";
import { clockPersistence, clockSlice } from "./clock";
import { connectivitySlice } from "./connectivity";
import { draftsPersistence, draftsSlice } from "./drafts";
import { liveComplaintsPersistence, liveComplaintsSlice } from "./live-complaints";
import { outboxSlice } from "./outbox/slice";
import { selectionPersistence, selectionSlice } from "./selection";
import { sessionSlice } from "./session";
import { settingsPersistence, settingsSlice } from "./settings";
import { storageStatusSlice } from "./storage-status";

/**
 * In write order. The drafts hold the cart's idempotency key, so they follow the cart: an
 * interruption must not leave a submitted cart without its key.
 */
export const PERSISTED_SLICES = [
  settingsPersistence,
  clockPersistence,
  selectionPersistence,
  cartPersistence,
  draftsPersistence,
  liveComplaintsPersistence,
];

const combinedReducer = combineSlices(
  api,
  cartSlice,
  clockSlice,
  connectivitySlice,
  draftsSlice,
  liveComplaintsSlice,
  outboxSlice,
  selectionSlice,
  sessionSlice,
  settingsSlice,
  storageStatusSlice,
);

type State = ReturnType<typeof combinedReducer>;

/** Resetting the API state also resets every other slice that holds a vendor's data. */
export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (!state || !api.util.resetApiState.match(action)) return combinedReducer(state, action);
  const { clock, connectivity, session, settings, storageStatus } = state;
  return combinedReducer({ clock, connectivity, session, settings, storageStatus }, action);
}
