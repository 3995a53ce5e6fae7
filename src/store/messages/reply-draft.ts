import { z } from "zod";
import { defineDraft } from "../drafts";
import type { AppThunk } from "../types";

/** The unsent reply of each thread, by thread id. */
export const replyDraft = defineDraft("reply", z.string(), "");

/** Adds `sentence` after the text that the vendor has typed, unless it is there already. */
export function appendToReply(threadId: string, sentence: string): AppThunk {
  return replyDraft.set(
    (text) => (text.includes(sentence) ? text : `${text.trimEnd()} ${sentence}`.trimStart()),
    threadId,
  );
}

/** Removes `sentText` from the draft and keeps whatever was typed during the request. */
export function removeSentText(threadId: string, sentText: string): AppThunk {
  return (dispatch, getState) => {
    const text = replyDraft.select(getState(), threadId).trimStart();
    if (!text.startsWith(sentText)) return;
    const remainder = text.slice(sentText.length).trimStart();
    dispatch(remainder ? replyDraft.set(remainder, threadId) : replyDraft.clear(threadId));
  };
}
