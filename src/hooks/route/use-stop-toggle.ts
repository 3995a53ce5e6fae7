import { listOwedCopies, type CalendarDate } from "@dawnstand/contract";
import { useCallback } from "react";
import { useAppSelector } from "@/src/store/hooks";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { setDelivered } from "@/src/store/outbox/writes";
import { deliverStop, restoreStop } from "@/src/store/route/deliveries";
import { selectLateIds } from "@/src/store/route/round-drafts";
import { getStopKey, getStopStatus, isStillOwed } from "@/src/utils/route/stop-status";
import { useRoundDispatch } from "./use-round-dispatch";

export type StopHandler = (stop: LiveStop) => void;

/** The stops that were still owed when a second trip began, as they were then, by `getStopKey`. */
export type SecondTrip = ReadonlyMap<string, LiveStop>;

/** Returns the stable handler of a stop's big toggle. `openStop` shows the stop's sheet. */
export function useStopToggle(
  date: CalendarDate,
  openStop: StopHandler,
  secondTrip: SecondTrip | null = null,
): StopHandler {
  const dispatchWrite = useRoundDispatch(date);
  const lateIds = useAppSelector((state) => selectLateIds(state, date));

  return useCallback(
    (stop) => {
      if (getStopStatus(stop) === "delivered") {
        // Undoing a tap of the second trip keeps what the first one delivered.
        const previousStop = secondTrip?.get(getStopKey(stop));
        void dispatchWrite((posId) =>
          previousStop
            ? restoreStop(previousStop, posId)
            : setDelivered({ stop, posId, delivered: false }),
        );
        return;
      }
      const awaitsLateCopies =
        isStillOwed(stop) && listOwedCopies(stop).every((id) => lateIds.includes(id));
      // Outside a second trip, this tap could mean an undo or the late copies.
      if (awaitsLateCopies && !secondTrip) openStop(stop);
      else void dispatchWrite((posId) => deliverStop(stop, posId, awaitsLateCopies ? [] : lateIds));
    },
    [dispatchWrite, lateIds, openStop, secondTrip],
  );
}
