import { useMemo } from "react";
import type { DraftDefinition, DraftUpdate } from "@/src/store/drafts";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";

/** Re-renders only when the result of `selectPart` changes. */
export function useDraftSelector<Value, Part>(
  draft: DraftDefinition<Value>,
  id: string | undefined,
  selectPart: (value: Value) => Part,
): Part {
  return useAppSelector((state) => selectPart(draft.select(state, id)));
}

/** Returns stable functions, without subscribing to the draft. */
export function useDraftActions<Value>(draft: DraftDefinition<Value>, id?: string) {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      setDraft: (update: DraftUpdate<Value>) => dispatch(draft.set(update, id)),
      clearDraft: () => dispatch(draft.clear(id)),
    }),
    [dispatch, draft, id],
  );
}

/** Like `useState`, for input that survives a restart. */
export function useDraft<Value>(draft: DraftDefinition<Value>, id?: string) {
  const value = useAppSelector((state) => draft.select(state, id));
  return [value, useDraftActions(draft, id).setDraft] as const;
}
