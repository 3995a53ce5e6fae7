import type { Message, MessageInput, Page, ThreadKey } from "@dawnstand/contract";
import type { AppThunk } from "@/src/store/types";
import { api, PAGED, type Keyed } from "./base-api";
import { sendRequest } from "./send-request";

const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMessages: build.infiniteQuery<Page<Message>, ThreadKey, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/messages",
        params: { ...queryArg, sort: "newest_first", after: pageParam },
      }),
      providesTags: (_result, _error, thread) => [{ type: "Message", id: thread.thread_id }],
    }),
    createMessage: build.mutation<Message, Keyed<MessageInput>>({
      query: ({ input, idempotencyKey }) => ({
        url: "/messages",
        method: "POST",
        body: input,
        idempotencyKey,
      }),
      invalidatesTags: (message) => (message ? getThreadTags(message) : []),
    }),
  }),
});

/** A message can come with a change of its complaint's state. */
function getThreadTags({ thread_type, thread_id }: ThreadKey) {
  const complaintTag = thread_type === "order_complaint" ? "OrderComplaint" : "SubscriberComplaint";
  return [{ type: "Message", id: thread_id }, complaintTag] as const;
}

/** Shows a saved message at once, even if the connection drops before the thread is refetched. */
export function appendCachedMessage(thread: ThreadKey, message: Message) {
  return messagesApi.util.updateQueryData("getMessages", thread, ({ pages: [newestPage] }) => {
    if (!newestPage?.items.some(({ id }) => id === message.id)) newestPage?.items.unshift(message);
  });
}

/** Refetches `thread` when its latest message is not the cached one. Otherwise dispatches nothing. */
export function pollThread(thread: ThreadKey, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      sendRequest<Page<Message>>({
        url: "/messages",
        params: { ...thread, sort: "newest_first", limit: 1 },
        signal,
      }),
    );
    const cachedPages = messagesApi.endpoints.getMessages.select(thread)(getState()).data?.pages;
    if (data && data.items[0]?.id !== cachedPages?.[0]?.items[0]?.id) {
      dispatch(api.util.invalidateTags([...getThreadTags(thread)]));
    }
  };
}

export const { useCreateMessageMutation, useGetMessagesInfiniteQuery } = messagesApi;
