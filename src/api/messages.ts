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

const SUBJECT_TAGS = {
  order_complaint: "OrderComplaint",
  subscriber_complaint: "SubscriberComplaint",
  return: "Return",
} as const;

/** A message can come with a change of the record that it is about. */
export function getThreadTags({ thread_type, thread_id }: ThreadKey) {
  return [{ type: "Message", id: thread_id }, SUBJECT_TAGS[thread_type]] as const;
}

/** Shows a saved message at once, even if the connection drops before the thread is refetched. */
export function appendCachedMessage(thread: ThreadKey, message: Message) {
  return messagesApi.util.updateQueryData("getMessages", thread, ({ pages: [newestPage] }) => {
    if (!newestPage?.items.some(({ id }) => id === message.id)) newestPage?.items.unshift(message);
  });
}

export const { useGetMessagesInfiniteQuery } = messagesApi;
