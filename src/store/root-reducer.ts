import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { api } from "@/src/api/base-api";
import { appUpdateSlice } from "./app-update";
import { cartPersistence, cartSlice } from "./cart/slice";
import { clockPersistence, clockSlice } from "./clock";
import { liveComplaintsPersistence, liveComplaintsSlice } from "./complaints/live-complaints";
import { connectivitySlice } from "./connectivity";
import { draftsPersistence, draftsSlice } from "./drafts";
import { freshnessPersistence, freshnessSlice } from "./live/freshness";
import { answeredEntriesSlice } from "./live/own-figures";
import { outboxSlice } from "./outbox/slice";
import { storageStatusSlice } from "./persistence/storage-status";
import { selectionPersistence, selectionSlice } from "./points-of-sale/selection";
import { pendingWritesPersistence, pendingWritesSlice } from "./requests/pending-writes";
import { lastContactPersistence, lastContactSlice } from "./session/last-contact";
import { routeEditsPersistence, routeEditsSlice } from "./route/route-edits";
import { sessionSlice } from "./session/slice";
import { settingsPersistence, settingsSlice } from "./settings";

/**
 * In write order. The pending writes follow the cart and the drafts: an interruption must not leave
 * input that was sent without its idempotency key. The poll's cursor follows what it has outdated.
 */
export const PERSISTED_SLICES = [
  settingsPersistence,
  clockPersistence,
  selectionPersistence,
  cartPersistence,
  draftsPersistence,
  pendingWritesPersistence,
  routeEditsPersistence,
  freshnessPersistence,
  liveComplaintsPersistence,
  lastContactPersistence,
];

const combinedReducer = combineSlices(
  api,
  answeredEntriesSlice,
  appUpdateSlice,
  cartSlice,
  clockSlice,
  connectivitySlice,
  draftsSlice,
  lastContactSlice,
  freshnessSlice,
  liveComplaintsSlice,
  outboxSlice,
  pendingWritesSlice,
  routeEditsSlice,
  selectionSlice,
  sessionSlice,
  settingsSlice,
  storageStatusSlice,
);

type State = ReturnType<typeof combinedReducer>;

/** Resetting the API state also resets every other slice that holds a vendor's data. */
export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (!state || !api.util.resetApiState.match(action)) return combinedReducer(state, action);
  const { appUpdate, clock, connectivity, session, settings, storageStatus } = state;
  return combinedReducer(
    { appUpdate, clock, connectivity, session, settings, storageStatus },
    action,
  );
}
