import type { Message, ThreadKey } from "@dawnstand/contract";
import { messagesApi } from "@/src/api/messages";

/** The messages that come with a complaint's own record. */
export interface KnownMessages {
  /** The vendor's text that opened the thread. It precedes the oldest message. */
  openingMessage?: Pick<Message, "body" | "sent_at">;
  /** Shown until the thread has loaded, so that it can be read offline. */
  latestMessage?: Message | null;
}

/** Returns the loaded messages of `thread`, oldest first. */
export function useThreadMessages(
  thread: ThreadKey,
  { openingMessage, latestMessage }: KnownMessages,
) {
  const query = messagesApi.useGetMessagesInfiniteQuery(thread);
  const pages = query.currentData?.pages ?? [];

  const messages = [...pages].reverse().flatMap((page) => page.items);
  if (latestMessage && !messages.some(({ id }) => id === latestMessage.id)) {
    messages.push(latestMessage);
  }
  if (openingMessage && !query.hasNextPage) {
    messages.unshift({ ...thread, ...openingMessage, id: thread.thread_id, author: "vendor" });
  }
  return { messages, query };
}
