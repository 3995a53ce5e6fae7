import type { Message } from "@dawnstand/contract";

/** `sent_at` is a string when the row was selected as JSON. */
export type MessageRow = Omit<Message, "sent_at"> & { sent_at: Date | string };

export function mapMessageRow(row: MessageRow): Message {
  return {
    id: row.id,
    thread_type: row.thread_type,
    thread_id: row.thread_id,
    author: row.author,
    body: row.body,
    sent_at: new Date(row.sent_at).toISOString(),
  };
}
