import { returnDraftSchema } from "@/src/utils/returns/return-draft";
import { defineDraft } from "../drafts";
import { clearTypedText } from "../typed-text";
import type { AppThunk } from "../types";

/** One for each return form id. */
export const returnDraft = defineDraft("return", returnDraftSchema, {
  isPrefilled: false,
  edits: {},
});

export function clearReturnDraft(formId: string): AppThunk {
  return (dispatch) => {
    dispatch(returnDraft.clear(formId));
    dispatch(clearTypedText(formId));
  };
}
