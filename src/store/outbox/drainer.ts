import { addListener, createAction, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import type { RequestFailure } from "@/src/api/request-failure";
import { selectIsForeground, selectIsOnline } from "../connectivity";
import { selectToken, sessionEnded, sessionStarted } from "../session/slice";
import type { AppThunk, RootState, StartListening } from "../types";
import { storeEntry } from "./entry-storage";
import { sendEntry } from "./send-entry";
import { entryAnswered, entriesQueued, selectNextEntry } from "./slice";

/** Lets the screen draw a tap before its request and response take up the JavaScript thread. */
const FIRST_SEND_DELAY_MS = 100;
const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

const retryRequested = createAction("outbox/retryRequested");
const attemptFailed = createAction<RequestFailure>("outbox/attemptFailed");

/** The jitter keeps all clients from retrying at once after a server restart. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + Math.random())) / 2;
}

function endsBackoff(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    retryRequested.match(action) ||
    sessionEnded.match(action) ||
    (selectIsOnline(state) && !selectIsOnline(previousState)) ||
    (selectIsForeground(state) && !selectIsForeground(previousState))
  );
}

/** For as long as a session lasts, sends its vendor's waiting entries, one at a time and in order. */
export function startDrainer(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload: { token, vendor } }, listener) => {
      const { condition, dispatch } = listener;
      const getState = () => listener.getState();
      listener.cancelActiveListeners();
      const isSessionOpen = () => selectToken(getState()) === token;
      let failureCount = 0;

      while (isSessionOpen()) {
        const entry = selectNextEntry(getState());
        if (!entry) {
          await condition(entriesQueued.match);
          await listener.delay(FIRST_SEND_DELAY_MS);
          continue;
        }

        const wasOnline = selectIsOnline(getState());
        const { data: answeredEntry, error } = await dispatch(sendEntry(vendor.id, entry));
        if (!isSessionOpen()) return;
        if (error) {
          const hasReconnected = !wasOnline && selectIsOnline(getState());
          failureCount = hasReconnected ? 1 : failureCount + 1;
          dispatch(attemptFailed(error));
          await condition(endsBackoff, getBackoffMs(failureCount));
          continue;
        }

        // If this write fails, the next launch repeats the request, which changes nothing.
        await dispatch(storeEntry(vendor.id, answeredEntry));
        dispatch(entryAnswered(answeredEntry));
        failureCount = 0;
      }
    },
  });
}

/** Ends the back-off. Resolves to null once the next entry is answered, or to the failure. */
export function waitForNextAttempt(): AppThunk<Promise<RequestFailure | null>> {
  return (dispatch) =>
    new Promise((resolve) => {
      dispatch(
        addListener({
          matcher: isAnyOf(entryAnswered, attemptFailed, sessionEnded),
          effect: (action, listener) => {
            listener.unsubscribe();
            resolve(attemptFailed.match(action) ? action.payload : null);
          },
        }),
      );
      dispatch(retryRequested());
    });
}
