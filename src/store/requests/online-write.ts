import { z } from "zod";
import type { Keyed } from "@/src/api/base-api";
import { parseFailure, type RequestFailure } from "@/src/api/request-failure";
import { defineDraft } from "../drafts";
import type { AppThunk } from "../types";

export type WriteTrigger<Input, Saved> = (request: Keyed<Input>) => { unwrap(): Promise<Saved> };

export type WriteOutcome<Saved> =
  | { status: "saved"; record: Saved }
  /** An earlier attempt, whose response was lost, saved `record`. The current input is not saved. */
  | { status: "already_saved"; record: Saved }
  | { status: "failed"; failure: RequestFailure };

const idempotencyKeyDraft = defineDraft("idempotency-key", z.string().nullable(), null);

/** `saved` is the response of the first request with the same key, so it has the same type. */
function hasSavedRecord<Saved>(
  failure: RequestFailure,
): failure is RequestFailure & { saved: Saved } {
  return failure.code === "idempotency_key_reused" && failure.saved !== undefined;
}

/** Sends `input` with the idempotency key of `scope`, which lasts until a save is confirmed. */
export function submitWrite<Input, Saved>(
  trigger: WriteTrigger<Input, Saved>,
  input: Input,
  scope: string,
): AppThunk<Promise<WriteOutcome<Saved>>> {
  return async (dispatch, getState, { persistor, services }) => {
    const idempotencyKey = idempotencyKeyDraft.select(getState(), scope) ?? services.createUuid();
    dispatch(idempotencyKeyDraft.set(idempotencyKey, scope));
    // The key must be stored before the server can see it.
    await persistor.flush();
    try {
      const record = await trigger({ input, idempotencyKey }).unwrap();
      dispatch(idempotencyKeyDraft.clear(scope));
      return { status: "saved", record };
    } catch (error) {
      const failure = parseFailure(error);
      if (!hasSavedRecord<Saved>(failure)) return { status: "failed", failure };
      dispatch(idempotencyKeyDraft.clear(scope));
      return { status: "already_saved", record: failure.saved };
    }
  };
}
