import { z } from "zod";
import type { StoredFormat } from "../persistence/versioned-value";
import { outboxWriteSchema } from "./kinds";
import { outboxRequestSchema } from "./kinds/write-kind";
import { savedRecordsSchema } from "./saved-records";

const outcomeSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("waiting") }),
  savedRecordsSchema.extend({ status: z.literal("sent") }),
  z.object({ status: z.literal("not_sent"), errorCode: z.string() }),
]);
export type EntryOutcome = z.infer<typeof outcomeSchema>;
export type SyncStatus = EntryOutcome["status"];

export const outboxEntrySchema = z.object({
  /** Also the write's idempotency key. */
  id: z.string(),
  /** Entries are sent in ascending order. */
  sequence: z.int(),
  createdAt: z.string(),
  write: outboxWriteSchema,
  /** Stored, because the server refuses a used key with another body, as after an app update. */
  request: outboxRequestSchema,
  outcome: outcomeSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Unlike the cache, entries cannot be dropped: a new version needs a conversion from this one. */
export const OUTBOX_ENTRY_FORMAT: StoredFormat<OutboxEntry> = {
  version: 2,
  schema: outboxEntrySchema,
};
