import { createPageSchema, messageSchema, type ThreadKey } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import { getThreadTags, messagesApi } from "@/src/api/messages";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";

const messagePageSchema = createPageSchema(messageSchema);

/** Refetches `thread` when its latest message is not the cached one. Otherwise dispatches nothing. */
export function pollThread(thread: ThreadKey, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      sendRequest({
        url: "/messages",
        params: { ...thread, sort: "newest_first", limit: 1 },
        schema: messagePageSchema,
        signal,
      }),
    );
    const cachedPages = messagesApi.endpoints.getMessages.select(thread)(getState()).data?.pages;
    if (data && data.items[0]?.id !== cachedPages?.[0]?.items[0]?.id) {
      dispatch(api.util.invalidateTags([...getThreadTags(thread)]));
    }
  };
}
