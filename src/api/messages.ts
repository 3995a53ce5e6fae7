import type { Message, Page, ThreadKey } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMessages: build.infiniteQuery<Page<Message>, ThreadKey, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/messages",
        params: { ...queryArg, sort: "newest_first", after: pageParam },
      }),
      providesTags: (_result, _error, thread) => [{ type: "Message", id: thread.thread_id }],
    }),
  }),
});

/** A message can come with a change of its complaint's state. */
export function getThreadTags({ thread_type, thread_id }: ThreadKey) {
  const complaintTag = thread_type === "order_complaint" ? "OrderComplaint" : "SubscriberComplaint";
  return [{ type: "Message", id: thread_id }, complaintTag] as const;
}

/** Shows a saved message at once, even if the connection drops before the thread is refetched. */
export function appendCachedMessage(thread: ThreadKey, message: Message) {
  return messagesApi.util.updateQueryData("getMessages", thread, ({ pages: [newestPage] }) => {
    if (!newestPage?.items.some(({ id }) => id === message.id)) newestPage?.items.unshift(message);
  });
}

export const { useGetMessagesInfiniteQuery } = messagesApi;
