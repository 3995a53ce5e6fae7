import type { ReturnFormDetail } from "@dawnstand/contract";
import { useCallback, useLayoutEffect, useState } from "react";
import { useDraftActions, useDraftSelector } from "@/src/hooks/use-draft";
import { returnDraft } from "@/src/store/returns/return-drafts";

/** `shouldPrefill` is ignored for a saved draft, whose zeros the vendor may have chosen. */
export function useReturnPrefill(form: ReturnFormDetail, shouldPrefill: boolean) {
  const { setDraft } = useDraftActions(returnDraft, form.id);
  const isPrefilled = useDraftSelector(returnDraft, form.id, (draft) => draft.isPrefilled);
  const setIsPrefilled = useCallback(
    (value: boolean) => setDraft((draft) => ({ ...draft, isPrefilled: value })),
    [setDraft],
  );

  const [prefillsOnOpen] = useState(shouldPrefill && form.return_lines.length === 0);
  useLayoutEffect(() => {
    if (prefillsOnOpen) setIsPrefilled(true);
  }, [prefillsOnOpen, setIsPrefilled]);

  return { isPrefilled, setIsPrefilled };
}
