import type { Message, ThreadKey } from "@dawnstand/contract";
import { useGetMessagesInfiniteQuery } from "@/src/api/messages";

/** The messages in a complaint's own record. They are shown until its thread has loaded. */
export interface KnownMessages {
  openingMessage?: Pick<Message, "body" | "sent_at">;
  latestMessage?: Message | null;
}

/** Returns the loaded messages of `thread`, oldest first. */
export function useThreadMessages(
  thread: ThreadKey,
  { openingMessage, latestMessage }: KnownMessages,
) {
  const query = useGetMessagesInfiniteQuery(thread);
  const pages = query.currentData?.pages ?? [];

  const messages = pages.flatMap((page) => page.items).reverse();
  if (latestMessage && !messages.some(({ id }) => id === latestMessage.id)) {
    messages.push(latestMessage);
  }
  if (openingMessage && pages.length === 0) {
    messages.unshift({ ...thread, ...openingMessage, id: thread.thread_id, author: "vendor" });
  }
  return { messages, query };
}
