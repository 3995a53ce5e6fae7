import { useRef, useState } from "react";
import { createClientFailure, type RequestFailure } from "@/src/api/request-failure";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import type { OnlineWrite, SavedWrite } from "@/src/store/requests/online-write";
import { selectIsSaving, selectIsUnconfirmed } from "@/src/store/requests/pending-writes";
import { submitWrite, type WriteOutcome } from "@/src/store/requests/submit-write";
import { useUnmountedFailureToast } from "./use-unmounted-failure-toast";
import { useWriteSettlements } from "./use-write-settlements";

const NOT_CONFIRMED = createClientFailure("not_confirmed");
const NOT_RECEIVED = createClientFailure("idempotency_key_retired");

interface FailedAction {
  failure: RequestFailure;
  buildInput?: () => unknown;
}

/**
 * Sends the writes of `kind` for the record `id`. `onSaved` also runs for a write whose response was
 * lost, once it is settled. Until then `failure` is `not_confirmed`.
 */
export function useOnlineWrite<Input, Saved>(
  kind: OnlineWrite<Input, Saved>,
  id: string,
  onSaved?: (saved: SavedWrite<Saved>) => void,
) {
  const dispatch = useAppDispatch();
  const reportIfUnmounted = useUnmountedFailureToast();
  const scope = { kindName: kind.name, id };
  const isOffline = !useIsOnline();
  const isSaving = useAppSelector((state) => selectIsSaving(state, scope));
  const isUnconfirmed = useAppSelector((state) => selectIsUnconfirmed(state, scope));
  const [failedAction, setFailedAction] = useState<FailedAction | null>(null);
  // The inputs as JSON. Repeating the first is a double tap, and repeating the second a retry.
  const runningInput = useRef<string>(undefined);
  const unconfirmedInput = useRef<string>(undefined);
  const savedId = useRef<string>(undefined);

  useWriteSettlements((settlement) => {
    if (settlement.kind !== kind || settlement.id !== id) return;
    unconfirmedInput.current = undefined;
    if (!settlement.saved) return setFailedAction({ failure: NOT_RECEIVED });
    savedId.current = id;
    onSaved?.(settlement.saved as SavedWrite<Saved>);
    // An action that could not be sent behind this write stays failed while it has input left.
    if (!failedAction?.buildInput?.()) setFailedAction(null);
  });

  /** See `WriteAction`. `buildInput` is called more than once, and must read the current input. */
  async function submit(
    buildInput: () => Input | null,
    mergeStored?: (stored: Saved) => boolean,
  ): Promise<WriteOutcome<Saved>> {
    const input = JSON.stringify(buildInput());
    if (input === runningInput.current) return { status: "skipped" };
    runningInput.current = input;
    const outcome = await dispatch(submitWrite(kind, { id, buildInput, mergeStored }));
    if (input === runningInput.current) runningInput.current = undefined;
    if (outcome.status === "unconfirmed") unconfirmedInput.current = input;

    const isFailed = outcome.status === "failed" && input !== unconfirmedInput.current;
    setFailedAction(isFailed ? { failure: outcome.failure, buildInput } : null);
    if (isFailed) reportIfUnmounted(outcome.failure);
    return outcome;
  }

  const failure = isUnconfirmed ? NOT_CONFIRMED : (failedAction?.failure ?? null);
  return {
    submit,
    /** For an action that a record takes once, such as a deletion. */
    submitOnce: (input: Input) => submit(() => (savedId.current === id ? null : input)),
    isSaving,
    isUnconfirmed,
    isOffline,
    failure: isSaving ? null : failure,
    clearFailure: () => setFailedAction(null),
  };
}
