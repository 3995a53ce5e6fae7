import type { Message, ThreadKey } from "@dawnstand/contract";
import { useGetMessagesInfiniteQuery } from "@/src/api/messages";
import { useMarkAlertsOpened } from "@/src/hooks/alerts/use-mark-alerts-opened";

/** The messages in a complaint's own record. They are shown until its thread has loaded. */
export interface KnownMessages {
  openingMessage?: Pick<Message, "body" | "sent_at">;
  latestMessage?: Message | null;
}

/** Returns the loaded messages of `thread`, oldest first, and clears their alerts. */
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
  useMarkAlertsOpened([thread.thread_id, ...messages.map(({ id }) => id)]);
  return { messages, query };
}
