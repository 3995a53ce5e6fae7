import { useCallback, useRef, useState } from "react";
import type { RequestFailure } from "@/src/api/request-failure";
import { useServices } from "@/src/context/ServicesContext";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch } from "@/src/store/hooks";
import {
  submitWrite,
  type WriteOutcome,
  type WriteTrigger,
} from "@/src/store/requests/online-write";

/**
 * Runs a mutation that needs a connection, so that neither a retry nor a double tap saves twice.
 * Pass `persistentScope` when the input survives a restart: a retry after one then has the same key.
 */
export function useOnlineWrite<Input, Saved>(
  trigger: WriteTrigger<Input, Saved>,
  persistentScope?: string,
) {
  const dispatch = useAppDispatch();
  const isOffline = !useIsOnline();
  const [instanceScope] = useState(useServices().createUuid);
  const scope = persistentScope ?? instanceScope;
  // A second tap can arrive before the render that shows `isSaving`.
  const isSubmitting = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  const submit = useCallback(
    async (input: Input): Promise<WriteOutcome<Saved> | { status: "ignored" }> => {
      if (isSubmitting.current) return { status: "ignored" };
      isSubmitting.current = true;
      setIsSaving(true);
      setFailure(null);
      const outcome = await dispatch(submitWrite(trigger, input, scope));
      isSubmitting.current = false;
      setIsSaving(false);
      if (outcome.status === "failed") setFailure(outcome.failure);
      return outcome;
    },
    [dispatch, scope, trigger],
  );
  const clearFailure = useCallback(() => setFailure(null), []);

  return { submit, isSaving, isOffline, failure, clearFailure };
}
