import { z } from "zod";
import type { StoredFormat } from "../persistence/versioned-value";
import { outboxEntrySchema, type OutboxEntry } from "./entry";
import type { OutboxRequest } from "./kinds/write-kind";

// Format 1 stored no request. The server may have applied such an entry, so this file rebuilds the
// original body, and must not follow later changes to `kinds/`.

const productSchema = z.looseObject({ id: z.string() });
const targetSchema = z.looseObject({ posId: z.string(), date: z.string() });

const writeSchema = z.discriminatedUnion("kind", [
  targetSchema.extend({
    kind: z.literal("save"),
    rows: z.array(z.looseObject({ product: productSchema })),
  }),
  targetSchema.extend({ kind: z.literal("sale"), product: productSchema, qty: z.number() }),
  targetSchema.extend({
    kind: z.literal("delivery"),
    delivered: z.boolean(),
    tappedAt: z.string(),
    stop: z.looseObject({ id: z.string() }),
  }),
]);

function createOriginalRequest(write: z.infer<typeof writeSchema>): OutboxRequest {
  const { posId: pos_id, date } = write;
  switch (write.kind) {
    case "save": {
      const rows = write.rows.map(({ product, ...figures }) => ({
        product_id: product.id,
        ...figures,
      }));
      return { method: "PUT", url: "/daily-logs", body: { pos_id, date, rows } };
    }
    case "sale": {
      const body = { pos_id, date, product_id: write.product.id, qty: write.qty };
      return { method: "POST", url: "/daily-logs/sales", body };
    }
    case "delivery": {
      const body = { delivered: write.delivered, pos_id, at: write.tappedAt };
      return { method: "PUT", url: `/route-stops/${write.stop.id}/delivery`, body };
    }
  }
}

export const OUTBOX_ENTRY_FORMAT_1: StoredFormat<OutboxEntry> = {
  version: 1,
  schema: z
    .looseObject({ write: writeSchema })
    .transform((entry): unknown => ({ ...entry, request: createOriginalRequest(entry.write) }))
    .pipe(outboxEntrySchema),
};
