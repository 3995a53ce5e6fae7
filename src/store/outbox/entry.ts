import { dailyLogRowSchema, productSchema, stopDeliverySchema } from "@dawnstand/contract";
import { z } from "zod";
import type { StoredFormat } from "../persistence/versioned-value";

// A write carries what a screen needs to show it, because the cache may be gone by then.
// Figures and dates have no limits here: a value out of range must not make an entry unreadable.

const storedProductSchema = productSchema.extend({ edition_date: z.string() });
export const storedRowsSchema = z.array(dailyLogRowSchema.extend({ product: storedProductSchema }));
export const storedDeliverySchema = stopDeliverySchema.extend({
  delivered_at: z.string().nullable(),
});

const targetShape = { posId: z.string(), date: z.string() };

const saveSchema = z.object({
  kind: z.literal("save"),
  ...targetShape,
  rows: z.array(
    z.object({
      product: storedProductSchema,
      counter_sold: z.number().optional(),
      subscription_delivered: z.number().optional(),
    }),
  ),
});
export type SaveWrite = z.infer<typeof saveSchema>;

const saleSchema = z.object({
  kind: z.literal("sale"),
  ...targetShape,
  product: storedProductSchema,
  qty: z.number(),
});
export type SaleWrite = z.infer<typeof saleSchema>;

const deliverySchema = z.object({
  kind: z.literal("delivery"),
  ...targetShape,
  delivered: z.boolean(),
  tappedAt: z.string(),
  /** The stop as the vendor saw it before the tap. */
  stop: storedDeliverySchema.extend({
    id: z.string(),
    product_ids: z.array(z.string()),
    subscriber: z.object({ name: z.string(), address: z.string() }),
  }),
  products: z.array(storedProductSchema),
});
export type DeliveryWrite = z.infer<typeof deliverySchema>;

const outcomeSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("waiting") }),
  z.object({
    status: z.literal("sent"),
    /** The records that the server saved. They stay here until a stored read includes them. */
    rows: storedRowsSchema,
    delivery: storedDeliverySchema.nullable(),
  }),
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
  write: z.discriminatedUnion("kind", [saveSchema, saleSchema, deliverySchema]),
  outcome: outcomeSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type OutboxWrite = OutboxEntry["write"];

/** Unlike the cache, entries cannot be dropped: a new version needs a migration from this one. */
export const OUTBOX_ENTRY_FORMAT: StoredFormat<OutboxEntry> = {
  version: 1,
  schema: outboxEntrySchema,
};
