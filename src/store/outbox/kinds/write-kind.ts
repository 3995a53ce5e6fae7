import type { LogChange, Product } from "@dawnstand/contract";
import { z } from "zod";
import type { SavedRecords } from "../saved-records";

export const writeTargetShape = { posId: z.string(), date: z.string() };

export const outboxRequestSchema = z.object({
  method: z.enum(["POST", "PUT"]),
  url: z.string(),
  body: z.unknown(),
});
export type OutboxRequest = z.infer<typeof outboxRequestSchema>;

/** One kind of write. A write carries what a screen needs, because the cache may be gone by then. */
export interface WriteKind<Write> {
  /** Called once, when the write is queued. Every attempt sends the stored result. */
  createRequest(write: Write): OutboxRequest;
  responseSchema: z.ZodType<SavedRecords>;
  /** Predicts what the server will do to the daily logs of `write.date`. */
  predictLogChanges(write: Write): LogChange[];
  listProducts(write: Write): Product[];
}
