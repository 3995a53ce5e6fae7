import { z } from "zod";
import { typedTextSchema, type TypedText } from "@/src/utils/ui/typed-quantity";
import { defineDraft } from "./drafts";
import type { AppThunk, RootState } from "./types";

/** One for each form id, by field id. */
const typedTextDraft = defineDraft("typed-text", z.record(z.string(), typedTextSchema), {});

export function selectTypedText(state: RootState, formId: string, fieldId: string) {
  return typedTextDraft.select(state, formId)[fieldId];
}

export function selectInvalidFieldIds(state: RootState, formId: string): string[] {
  return Object.entries(typedTextDraft.select(state, formId))
    .filter(([, typedText]) => typedText.error !== null)
    .map(([fieldId]) => fieldId);
}

export function setTypedText(formId: string, fieldId: string, typedText: TypedText): AppThunk {
  return typedTextDraft.set((texts) => ({ ...texts, [fieldId]: typedText }), formId);
}

/** Omit `fieldIds` for the whole form. */
export function clearTypedText(formId: string, fieldIds?: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const entries = Object.entries(typedTextDraft.select(getState(), formId));
    const keptEntries = fieldIds ? entries.filter(([fieldId]) => !fieldIds.includes(fieldId)) : [];
    if (keptEntries.length === entries.length) return;
    if (keptEntries.length === 0) dispatch(typedTextDraft.clear(formId));
    else dispatch(typedTextDraft.set(Object.fromEntries(keptEntries), formId));
  };
}
