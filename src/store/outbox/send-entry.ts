import type { ApiResult } from "@/src/api/http-client";
import { isSessionFailure, isTransientFailure } from "@/src/api/request-failure";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import type { EntryOutcome, OutboxEntry } from "./entry";
import { getWriteKind } from "./kinds";

/** Resolves to the entry's final outcome, or to an error after which it must be sent again. */
export function sendEntry({
  id,
  write,
  request,
}: OutboxEntry): AppThunk<Promise<ApiResult<EntryOutcome>>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      sendRequest({ ...request, idempotencyKey: id, schema: getWriteKind(write).responseSchema }),
    );
    if (!error) return { data: { status: "sent", ...data } };
    if (isTransientFailure(error) || isSessionFailure(error)) return { error };
    const errorCode = Object.values(error.errors)[0] ?? error.code;
    return { data: { status: "not_sent", errorCode } };
  };
}
