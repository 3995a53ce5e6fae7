import { returnEntrySchema } from "@/src/utils/return-entry";
import { defineDraft } from "./drafts";

/** One for each return form id. */
export const returnDraft = defineDraft("return", returnEntrySchema, {
  isPrefilled: false,
  edits: {},
});
