import type { ApiResult } from "@/src/api/http-client";
import {
  isNotFound,
  isSessionFailure,
  isTransientFailure,
  type RequestFailure,
} from "@/src/api/request-failure";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import { completeMark } from "./complete-mark";
import type { OutboxEntry } from "./entry";
import { getWriteKind } from "./kinds";

const isRetryable = (error: RequestFailure) => isTransientFailure(error) || isSessionFailure(error);

/** Resolves to the entry with its final outcome, or to an error after which it must be sent again. */
export function sendEntry(
  vendorId: string,
  entry: OutboxEntry,
): AppThunk<Promise<ApiResult<OutboxEntry>>> {
  return async (dispatch) => {
    const { id, write, request } = entry;
    const { data, error } = await dispatch(
      sendRequest({ ...request, idempotencyKey: id, schema: getWriteKind(write).responseSchema }),
    );
    if (!error) return { data: { ...entry, outcome: { status: "sent", ...data } } };
    if (isRetryable(error)) return { error };

    if (isNotFound(error)) {
      const completed = await dispatch(completeMark(vendorId, entry));
      if (completed.data) return dispatch(sendEntry(vendorId, completed.data));
      if (completed.error && isRetryable(completed.error)) return { error: completed.error };
    }
    const errorCode = Object.values(error.errors)[0] ?? error.code;
    return { data: { ...entry, outcome: { status: "not_sent", errorCode } } };
  };
}
