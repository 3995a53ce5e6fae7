import { LOG_FIELDS } from "@dawnstand/contract";
import { isHoldWrite, predictLogChanges, type OutboxWrite } from "../outbox/kinds";
import { selectReservations } from "../outbox/reservation-overlay";
import { entriesQueued, selectEntries } from "../outbox/slice";
import { sessionStarted } from "../session/slice";
import type { AppThunk, StartListening } from "../types";
import { addSaleToUnsavedCount, applyHoldsToUnsavedCounts, countDraft } from "./count-drafts";
import { addToUnsavedTotal, logDraft } from "./log-drafts";

function removeQueuedEdits(write: OutboxWrite): AppThunk {
  return (dispatch) => {
    if (write.kind !== "save") return;
    dispatch(logDraft.removeQueuedEdits(write));
    dispatch(countDraft.removeQueuedEdits(write));
  };
}

function addToUnsavedEdits(write: OutboxWrite): AppThunk {
  return (dispatch) => {
    for (const change of predictLogChanges(write)) {
      if (change.operation !== "add") continue;
      const key = { pos_id: change.pos_id, date: write.date };
      dispatch(addSaleToUnsavedCount(key, change));
      for (const field of LOG_FIELDS) {
        const qty = change[field];
        if (qty) dispatch(addToUnsavedTotal(key, change.product_id, field, qty));
      }
    }
  };
}

/** Keeps the unsaved figures and counts consistent with the outbox. */
export function startLogDraftListeners(startListening: StartListening): void {
  startListening({
    actionCreator: entriesQueued,
    effect: ({ payload: entries }, { dispatch, getOriginalState }) => {
      for (const { write } of entries) {
        dispatch(removeQueuedEdits(write));
        dispatch(addToUnsavedEdits(write));
      }
      if (entries.some(({ write }) => isHoldWrite(write))) {
        dispatch(applyHoldsToUnsavedCounts(selectReservations(getOriginalState())));
      }
    },
  });

  // The app can end between storing an entry and storing the drafts. Its taps must not add twice.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, listener) => {
      for (const { write } of selectEntries(listener.getState())) {
        listener.dispatch(removeQueuedEdits(write));
      }
    },
  });
}
