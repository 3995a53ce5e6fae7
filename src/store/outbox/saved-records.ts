import {
  countConflictSchema,
  dailyLogRowSchema,
  figureVersionSchema,
  logConflictSchema,
  productSchema,
  stockAdjustmentSchema,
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

export const storedAdjustmentSchema = stockAdjustmentSchema.extend({ date: z.string() });
/** The copies that an order adds to stock, by product id. */
export const receivedCountsSchema = z.record(z.string(), z.number());

/** What the server answered to a write. It stays in the entry until a stored read includes it. */
export const savedRecordsSchema = z.object({
  rows: storedRowsSchema,
  delivery: storedDeliverySchema.nullish(),
  /** Present if `rows` and `delivery` are all that this `figure_version` changed. */
  figureVersion: figureVersionSchema,
  /** Each of these, and of `deletedProductIds`, is a question until the vendor answers it. */
  conflicts: z.array(logConflictSchema).optional(),
  deletedProductIds: z.array(z.string()).optional(),
  countConflicts: z
    .array(countConflictSchema.extend({ isAnswered: z.boolean().optional() }))
    .optional(),
  /** Absent once the order is known to be deleted. */
  checkIn: z
    .object({
      posId: z.string(),
      countedAt: z.string().nullable(),
      receivedCounts: receivedCountsSchema,
    })
    .optional(),
  adjustment: storedAdjustmentSchema.optional(),
});
export type SavedRecords = z.infer<typeof savedRecordsSchema>;
