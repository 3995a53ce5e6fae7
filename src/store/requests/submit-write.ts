import { api } from "@/src/api/base-api";
import { isResultUnknown, type RequestFailure } from "@/src/api/request-failure";
import { selectToken } from "../session/slice";
import type { AppThunk } from "../types";
import type { OnlineWrite } from "./online-write";
import {
  actionEnded,
  actionQueued,
  keyRetired,
  responseLost,
  writeStarted,
} from "./pending-writes";
import { sendRequest } from "./send-request";
import { completeWrite, settleWrites } from "./settle-writes";

const MAX_MERGE_COUNT = 3;

export interface WriteAction<Input, Saved> {
  id: string;
  /** Called once earlier writes are settled. Returns null when they left nothing to send. */
  buildInput: () => Input | null;
  /** Receives the record that a refusal conflicts with. Returns true to send the input again. */
  mergeStored?: (stored: Saved) => boolean;
}

export type WriteOutcome<Saved> =
  | { status: "saved"; record: Saved }
  | { status: "failed"; failure: RequestFailure }
  | { status: "unconfirmed" }
  | { status: "skipped" };

/** The HTTP client has parsed `saved` with the request's schema. */
function hasStoredRecord<Saved>(
  failure: RequestFailure,
): failure is RequestFailure & { saved: Saved } {
  return failure.saved !== undefined;
}

function sendWrite<Input, Saved>(
  kind: OnlineWrite<Input, Saved>,
  { id, buildInput }: WriteAction<Input, Saved>,
): AppThunk<Promise<WriteOutcome<Saved>>> {
  return async (dispatch, getState, { persistor, services }) => {
    const input = buildInput();
    if (input === null) return { status: "skipped" };

    const token = selectToken(getState());
    const idempotencyKey = services.createUuid();
    const write = { kindName: kind.name, id, idempotencyKey, sentAtMs: Date.now() };
    if (kind.prepareSend) dispatch(kind.prepareSend);
    dispatch(writeStarted(write));
    // The key must be stored before the server can see it.
    await persistor.flush();
    const request = { ...kind.createRequest(input), idempotencyKey, schema: kind.schema };
    const result = await dispatch(sendRequest(request));
    // The stored key is settled when the same vendor signs in again.
    if (token !== selectToken(getState())) return { status: "unconfirmed" };

    if (!result.error) {
      const record = result.data;
      dispatch(completeWrite(kind, write, { written: record, record, wasUnconfirmed: false }));
      return { status: "saved", record };
    }
    if (isResultUnknown(result.error)) {
      dispatch(responseLost(write));
      return { status: "unconfirmed" };
    }
    dispatch(keyRetired(write));
    dispatch(api.util.invalidateTags([...kind.getTags(undefined)]));
    return { status: "failed", failure: result.error };
  };
}

/** Runs `action` after the earlier actions of `kind`, and only once their results are known. */
export function submitWrite<Input, Saved>(
  kind: OnlineWrite<Input, Saved>,
  action: WriteAction<Input, Saved>,
): AppThunk<Promise<WriteOutcome<Saved>>> {
  return (dispatch, getState, { getWriteQueue }) => {
    const token = selectToken(getState());

    async function runAction(): Promise<WriteOutcome<Saved>> {
      const failure = await dispatch(settleWrites(kind));
      if (token !== selectToken(getState())) return { status: "skipped" };
      if (failure) return { status: "failed", failure };

      let outcome = await dispatch(sendWrite(kind, action));
      for (let mergeCount = 0; mergeCount < MAX_MERGE_COUNT; mergeCount += 1) {
        if (outcome.status !== "failed" || !hasStoredRecord<Saved>(outcome.failure)) break;
        if (!action.mergeStored?.(outcome.failure.saved)) break;
        outcome = await dispatch(sendWrite(kind, action));
      }
      return outcome;
    }

    const scope = { kindName: kind.name, id: action.id };
    const enqueue = getWriteQueue(kind.name);
    dispatch(actionQueued(scope));
    return enqueue(runAction).finally(() => dispatch(actionEnded(scope)));
  };
}
