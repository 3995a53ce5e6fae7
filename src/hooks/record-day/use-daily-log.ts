import type { CalendarDate } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog, type LiveLog } from "@/src/store/outbox/log-overlay";
import { useGetDailyLogQuery } from "@/src/store/outbox/log-query";

const EMPTY_LOG: LiveLog = { rows: new Map(), salesTotal: "0.00", isLoaded: false };

/** Returns a day's log, pending writes included. `query` reports on the read behind it. */
export function useDailyLog(posId: string | undefined, date: CalendarDate) {
  const key = posId === undefined ? undefined : { pos_id: posId, date };
  const query = useGetDailyLogQuery(key ?? skipToken);
  const log = useAppSelector((state) => (key ? selectDailyLog(state, key) : EMPTY_LOG));
  return { log, query };
}
