import {
  dailyLogSchema,
  deliveryRouteSchema,
  reservationListSchema,
  type CalendarDate,
  type DailyLog,
  type DailyLogKey,
  type DeliveryRoute,
  type ReservationList,
} from "@dawnstand/contract";
import type { ApiResult, TypedRequest } from "@/src/api/http-client";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import { waitForNextAttempt } from "./drainer";
import { isHoldWrite, predictLogChanges, type OutboxWrite } from "./kinds";
import { selectNextEntry, selectSentEntries } from "./slice";

/**
 * A response, with the outbox entries that had been sent before it was requested. Every other
 * entry is laid over it, so a slow read cannot undo a write that overtook it.
 */
export type Snapshot<Data> = Data & { includedEntryIds: string[] };

type SnapshotThunk<Data> = AppThunk<Promise<ApiResult<Snapshot<Data>>>>;

function readSnapshot<Data extends object>(
  request: TypedRequest<Data>,
  affectsResult: (write: OutboxWrite) => boolean,
): SnapshotThunk<Data> {
  return async (dispatch, getState) => {
    const includedEntryIds = selectSentEntries(getState())
      .filter((entry) => affectsResult(entry.write))
      .map((entry) => entry.id);
    const result = await dispatch(sendRequest(request));
    return result.error ? result : { data: { ...result.data, includedEntryIds } };
  };
}

export function readRoute(date: CalendarDate): SnapshotThunk<DeliveryRoute> {
  return readSnapshot(
    { url: "/route-stops", params: { date }, schema: deliveryRouteSchema },
    (write) => write.date === date,
  );
}

export function readReservations(): SnapshotThunk<ReservationList> {
  return readSnapshot({ url: "/reservations", schema: reservationListSchema }, isHoldWrite);
}

function addsToLog(write: OutboxWrite, key: DailyLogKey): boolean {
  return (
    write.date === key.date &&
    predictLogChanges(write).some(
      (change) => change.pos_id === key.pos_id && change.operation === "add",
    )
  );
}

/**
 * The server may have applied the next waiting entry without its response having arrived. Laying
 * an increment over a log that includes it would count it twice, so the log is accepted only once
 * that entry is answered.
 */
export function readDailyLog(key: DailyLogKey): SnapshotThunk<DailyLog> {
  return async (dispatch, getState) => {
    const request = { url: "/daily-logs", params: key, schema: dailyLogSchema };
    const result = await dispatch(readSnapshot(request, (write) => write.date === key.date));
    const nextEntry = selectNextEntry(getState());
    if (result.error || !nextEntry || !addsToLog(nextEntry.write, key)) return result;
    const error = await dispatch(waitForNextAttempt());
    return error ? { error } : result;
  };
}
