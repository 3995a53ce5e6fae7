import { selectIsForeground, selectIsOnline } from "../connectivity";
import { getBackoffMs } from "../outbox/drainer";
import { selectToken, sessionStarted } from "../session/slice";
import type { RootState, StartListening } from "../types";
import { importDraftKeys } from "./import-draft-keys";
import { responseLost, selectUnconfirmedWrites } from "./pending-writes";
import { settleWrites } from "./settle-writes";
import { ONLINE_WRITES } from "./write-kinds";

function selectCanSettle(state: RootState): boolean {
  const isActive =
    selectToken(state) !== null && selectIsOnline(state) && selectIsForeground(state);
  return isActive && selectUnconfirmedWrites(state).length > 0;
}

/** Settles unconfirmed writes whenever the app is online, whichever screen is open. */
export function startWriteSettler(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, listener) => listener.dispatch(importDraftKeys()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectCanSettle(state) && (responseLost.match(action) || !selectCanSettle(previousState)),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      for (let attemptCount = 1; selectCanSettle(listener.getState()); attemptCount += 1) {
        const attempts = ONLINE_WRITES.map((kind) => {
          const enqueue = listener.extra.getWriteQueue(kind.name);
          return enqueue(() => listener.dispatch(settleWrites(kind)));
        });
        const failures = await Promise.all(attempts);
        if (!failures.some(Boolean)) return;
        await listener.delay(getBackoffMs(attemptCount));
      }
    },
  });
}
