import { IDEMPOTENCY_KEY_LIFETIME_DAYS, settlementSchema } from "@dawnstand/contract";
import { createAction } from "@reduxjs/toolkit";
import { api } from "@/src/api/base-api";
import type { ApiResult } from "@/src/api/http-client";
import { isNotFound, type RequestFailure } from "@/src/api/request-failure";
import { selectToken } from "../session/slice";
import type { AppThunk } from "../types";
import type { OnlineWrite, SavedWrite } from "./online-write";
import { keyRetired, selectUnconfirmedWrites, type PendingWrite } from "./pending-writes";
import { sendRequest } from "./send-request";

const KEY_LIFETIME_MS = IDEMPOTENCY_KEY_LIFETIME_DAYS * 24 * 60 * 60_000;

export interface WriteSettlement {
  kind: OnlineWrite;
  id: string;
  /** Null when an unconfirmed write proves not to be saved. */
  saved: SavedWrite<unknown> | null;
}

export const writeSettled = createAction<WriteSettlement>("pendingWrites/writeSettled");

/** Ends a saved write, whether its own response or a later settlement reported it. */
export function completeWrite<Saved>(
  kind: OnlineWrite<never, Saved>,
  write: PendingWrite,
  saved: SavedWrite<Saved>,
): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([...kind.getTags(saved.record)]));
    if (kind.applySaved) dispatch(kind.applySaved(saved));
    dispatch(keyRetired(write));
    dispatch(writeSettled({ kind, id: write.id, saved }));
  };
}

type WriteResult = SavedWrite<unknown> | "not_saved" | "unknown";

function fetchWriteResult(
  kind: OnlineWrite,
  write: PendingWrite,
): AppThunk<Promise<ApiResult<WriteResult>>> {
  return async (dispatch, _getState, { services }) => {
    const url = `/idempotency-keys/${write.idempotencyKey}/settle`;
    const settlement = await dispatch(
      sendRequest({ url, method: "POST", schema: settlementSchema }),
    );
    if (settlement.error) return settlement;
    if (!settlement.data.is_saved) {
      const hasKeyExpired = Date.now() - write.sentAtMs > KEY_LIFETIME_MS;
      return { data: hasKeyExpired ? "unknown" : "not_saved" };
    }

    const { schema } = kind;
    const { data: written, error: parseError } = schema.safeParse(settlement.data.response);
    if (parseError) {
      // The stored response never changes, so another attempt would block this kind for good.
      services.logger.logError(
        `Failed to parse the response of a "${kind.name}" write.`,
        parseError,
      );
      return { data: "unknown" };
    }

    const recordUrl = kind.getRecordUrl?.(written);
    const current = recordUrl ? await dispatch(sendRequest({ url: recordUrl, schema })) : undefined;
    if (current?.error && !isNotFound(current.error)) return { error: current.error };
    return { data: { written, record: current?.data ?? written, wasUnconfirmed: true } };
  };
}

/**
 * Finds out what became of the unconfirmed writes of `kind`, without sending them again. Resolves
 * to null once none is left. Call it from a task of that kind's queue.
 */
export function settleWrites(kind: OnlineWrite): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    for (const write of selectUnconfirmedWrites(getState())) {
      if (write.kindName !== kind.name) continue;
      const { data: result, error } = await dispatch(fetchWriteResult(kind, write));
      if (error) return error;
      if (token !== selectToken(getState())) return null;

      if (typeof result === "object") dispatch(completeWrite(kind, write, result));
      else dispatch(keyRetired(write));
      if (result === "not_saved") dispatch(writeSettled({ kind, id: write.id, saved: null }));
    }
    return null;
  };
}
