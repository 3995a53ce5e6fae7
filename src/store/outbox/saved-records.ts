import {
  dailyLogRowSchema,
  logConflictSchema,
  productSchema,
  stopDeliverySchema,
} from "@dawnstand/contract";
import { z } from "zod";

// Figures and dates have no limits here: a value out of range must not make an entry unreadable.

export const storedProductSchema = productSchema.extend({ edition_date: z.string() });
export const storedRowsSchema = z.array(dailyLogRowSchema.extend({ product: storedProductSchema }));
export const storedDeliverySchema = stopDeliverySchema.extend({
  delivered_at: z.string().nullable(),
  product_ids: z.array(z.string()).optional(),
  is_removed: z.boolean().optional(),
});

/** What the server answered to a write. It stays in the entry until a stored read includes it. */
export const savedRecordsSchema = z.object({
  rows: storedRowsSchema,
  delivery: storedDeliverySchema.nullish(),
  /** Each of these, and of `deletedProductIds`, is a question until the vendor answers it. */
  conflicts: z.array(logConflictSchema).optional(),
  deletedProductIds: z.array(z.string()).optional(),
});
export type SavedRecords = z.infer<typeof savedRecordsSchema>;
