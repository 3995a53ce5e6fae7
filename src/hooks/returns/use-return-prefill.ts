import type { ReturnFormDetail } from "@dawnstand/contract";
import { useCallback, useLayoutEffect, useState } from "react";
import { useDraftActions, useDraftSelector } from "@/src/hooks/use-draft";
import { returnDraft } from "@/src/store/returns/return-drafts";

/** `shouldPrefill` is ignored once the vendor has started, because the empty rows may be a choice. */
export function useReturnPrefill(form: ReturnFormDetail, shouldPrefill: boolean) {
  const { setDraft } = useDraftActions(returnDraft, form.id);
  const isPrefilled = useDraftSelector(returnDraft, form.id, (draft) => draft.isPrefilled);
  const hasEdits = useDraftSelector(
    returnDraft,
    form.id,
    ({ edits }) => Object.keys(edits).length > 0,
  );
  const isStarted = hasEdits || form.return_id !== null;
  const setIsPrefilled = useCallback(
    (value: boolean) => setDraft((draft) => ({ ...draft, isPrefilled: value })),
    [setDraft],
  );

  const [prefillsOnOpen] = useState(shouldPrefill && !isStarted);
  useLayoutEffect(() => {
    if (prefillsOnOpen) setIsPrefilled(true);
  }, [prefillsOnOpen, setIsPrefilled]);

  return { isPrefilled, setIsPrefilled, isStarted };
}
