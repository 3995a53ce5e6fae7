import type { CalendarDate, DailyLogKey } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectDailyLog, type LiveLog } from "@/src/store/outbox/log-overlay";
import { dailyLogsApi, useGetDailyLogQuery } from "@/src/store/outbox/log-query";

const EMPTY_LOG: LiveLog = { rows: new Map(), salesTotal: "0.00", isLoaded: false };

/** Returns a day's log, pending writes included. `query` reports on the read behind it. */
export function useDailyLog(posId: string | undefined, date: CalendarDate) {
  const key = posId === undefined ? undefined : { pos_id: posId, date };
  const query = useGetDailyLogQuery(key ?? skipToken);
  const log = useAppSelector((state) => (key ? selectDailyLog(state, key) : EMPTY_LOG));
  return { log, query };
}

/** Returns the log of each of `keys`, which must be referentially stable. */
export function useDailyLogs(keys: readonly DailyLogKey[]): LiveLog[] {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscriptions = keys.map((key) =>
      dispatch(dailyLogsApi.endpoints.getDailyLog.initiate(key)),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, keys]);
  return useAppSelector((state) => keys.map((key) => selectDailyLog(state, key)), shallowEqual);
}
