import { returnDraftSchema } from "@/src/utils/returns/return-draft";
import { defineDraft } from "../drafts";

/** One for each return form id. */
export const returnDraft = defineDraft("return", returnDraftSchema, {
  isPrefilled: false,
  edits: {},
});
