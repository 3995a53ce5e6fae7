import { configureStore } from "@reduxjs/toolkit";
import { expect, test } from "vitest";
import { draftsSlice } from "@/src/store/drafts";
import { appendToReply, removeSentText, replyDraft } from "@/src/store/messages/reply-draft";

const THREAD_ID = "thread";

function applyToDraft(text, thunk) {
  const store = configureStore({ reducer: { drafts: draftsSlice.reducer } });
  store.dispatch(replyDraft.set(text, THREAD_ID));
  store.dispatch(thunk);
  return replyDraft.select(store.getState(), THREAD_ID);
}

test.each([
  ["fills an empty draft", "", "On my way."],
  ["keeps typed text", "Sorry. ", "Sorry. On my way."],
  ["does not repeat its sentence", "On my way.", "On my way."],
])("appendToReply %s", (_title, text, expectedText) => {
  expect(applyToDraft(text, appendToReply(THREAD_ID, "On my way."))).toBe(expectedText);
});

test.each([
  ["empties an unchanged draft", "On my way.", ""],
  ["keeps text added during the request", "On my way. Ten minutes", "Ten minutes"],
  ["keeps a rewritten draft", "Tomorrow", "Tomorrow"],
])("removeSentText %s", (_title, text, expectedText) => {
  expect(applyToDraft(text, removeSentText(THREAD_ID, "On my way."))).toBe(expectedText);
});
