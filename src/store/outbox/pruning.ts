import { addDays, getToday } from "@dawnstand/contract";
import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { readClock } from "../clock";
import { selectVendor, sessionEnded } from "../session/slice";
import type { RootState, StartListening } from "../types";
import { selectCountQuestions } from "./count-questions";
import type { OutboxEntry } from "./entry";
import { deleteStoredEntries } from "./entry-storage";
import { isHoldWrite, isStockWrite } from "./kinds";
import { dailyLogsApi } from "./log-query";
import { isNeededByQuestions, selectQuestions } from "./questions";
import { reservationsApi } from "./reservation-query";
import { routeStopsApi } from "./route-query";
import { entriesRemoved, selectSentEntries } from "./slice";

/** Bounds the life of a sent entry whose day is never read again. */
const RETENTION_DAY_COUNT = 7;
/** Many queries show stock, so a stock write is kept until all of them have had time to refresh. */
const STOCK_RETENTION_DAY_COUNT = 1;

/** A poll has brought the cached logs and routes up to date, as a read would. */
export const snapshotsUpdated = createAction("outbox/snapshotsUpdated");

const { getDailyLog } = dailyLogsApi.endpoints;
const { getRoute } = routeStopsApi.endpoints;
const { getReservations } = reservationsApi.endpoints;

function isIncludedInReads(state: RootState, { id, write, outcome }: OutboxEntry): boolean {
  if (outcome.status !== "sent") return false;
  const { date } = write;
  const queries = [
    ...outcome.rows.map(({ pos_id }) => getDailyLog.select({ pos_id, date })(state)),
    ...(outcome.delivery ? [getRoute.select(date)(state)] : []),
    ...(isHoldWrite(write) ? [getReservations.select()(state)] : []),
  ];
  return queries.every((query) => query.data?.includedEntryIds.includes(id));
}

function selectSettledEntries(state: RootState): OutboxEntry[] {
  const questions = selectQuestions(state);
  const questionedOrderIds = selectCountQuestions(state).map(({ write }) => write.orderId);
  return selectSentEntries(state).filter((entry) =>
    entry.write.kind === "check-in"
      ? !questionedOrderIds.includes(entry.write.orderId)
      : !isNeededByQuestions(entry, questions),
  );
}

function findRedundantIds(state: RootState): string[] {
  const today = getToday(readClock(state));
  const oldestDate = addDays(today, -RETENTION_DAY_COUNT);
  const oldestStockDate = addDays(today, -STOCK_RETENTION_DAY_COUNT);
  return selectSettledEntries(state)
    .filter((entry) =>
      isStockWrite(entry.write)
        ? entry.write.date < oldestStockDate
        : entry.write.date < oldestDate || isIncludedInReads(state, entry),
    )
    .map((entry) => entry.id);
}

/**
 * Deletes sent entries once the stored cache holds their records, and when the session ends.
 * An open question keeps its entries.
 */
export function startPruning(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      getDailyLog.matchFulfilled,
      getRoute.matchFulfilled,
      getReservations.matchFulfilled,
      snapshotsUpdated,
    ),
    effect: async (_action, listener) => {
      const { dispatch, extra } = listener;
      const vendor = selectVendor(listener.getState());
      const ids = findRedundantIds(listener.getState());
      if (!vendor || ids.length === 0 || !(await extra.persistor.flush())) return;
      if (await dispatch(deleteStoredEntries(vendor.id, ids))) dispatch(entriesRemoved(ids));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, getOriginalState }) => {
      const vendor = selectVendor(getOriginalState());
      const ids = selectSettledEntries(getOriginalState()).map((entry) => entry.id);
      if (vendor) await dispatch(deleteStoredEntries(vendor.id, ids));
    },
  });
}
