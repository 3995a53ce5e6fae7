import { z } from "zod";
import {
  copyCountSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  moneySchema,
} from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { createPageSchema } from "../common/pagination.ts";
import { productSchema } from "../products/schemas.ts";

export type DailyLogErrorCode = "day_locked" | "day_in_future" | "duplicate_product";

export const dailyLogKeySchema = z.object({ pos_id: idSchema, date: dateSchema });
export type DailyLogKey = z.infer<typeof dailyLogKeySchema>;

export const LOG_FIELDS = ["counter_sold", "subscription_delivered"] as const;
export const logFieldSchema = z.enum(LOG_FIELDS, "invalid_value");
export type LogField = z.infer<typeof logFieldSchema>;

/** A negative `qty` takes copies back. `at` is the time of the tap, by default now. */
const tapShape = {
  qty: z
    .int("whole_number")
    .min(-LIMITS.copyCount, "max_99999_copies")
    .max(LIMITS.copyCount, "max_99999_copies"),
  at: instantInputSchema.optional(),
};

/** Marks a row's `counter_sold` as the sales up to `at`, derived from the copies on the shelf. */
const shelfCountInputSchema = z.object({
  expected_to_sell: z.int("whole_number"),
  at: instantInputSchema.optional(),
});
export type ShelfCountInput = z.infer<typeof shelfCountInputSchema>;

/** An omitted figure keeps its stored value. An expected one is what the vendor saw. */
const dailyLogRowInputSchema = z
  .object({
    product_id: idSchema,
    counter_sold: copyCountSchema.optional(),
    subscription_delivered: copyCountSchema.optional(),
    expected_counter_sold: z.int("whole_number").min(0, "whole_number").optional(),
    expected_subscription_delivered: z.int("whole_number").min(0, "whole_number").optional(),
    shelf_count: shelfCountInputSchema.optional(),
    /** Added in order, after the totals. */
    taps: z
      .array(z.object({ field: logFieldSchema, ...tapShape }))
      .max(LIMITS.rowsPerSave, "max_2000_rows")
      .optional(),
  })
  .refine((row) => !row.shelf_count || row.counter_sold !== undefined, {
    error: "required",
    path: ["counter_sold"],
  });

export const dailyLogInputSchema = dailyLogKeySchema.extend({
  rows: z
    .array(dailyLogRowInputSchema)
    .max(LIMITS.rowsPerSave, "max_2000_rows")
    .refine(
      (rows) => new Set(rows.map((row) => row.product_id)).size === rows.length,
      "duplicate_product",
    ),
});
export type DailyLogInput = z.infer<typeof dailyLogInputSchema>;

/** Adds `qty` to `counter_sold`, unless the shelf was counted after `at`. */
export const saleInputSchema = dailyLogKeySchema.extend({ product_id: idSchema, ...tapShape });
export type SaleInput = z.infer<typeof saleInputSchema>;

export const dailyLogRowSchema = dailyLogKeySchema.extend({
  id: idSchema,
  vendor_id: idSchema,
  product_id: idSchema,
  counter_sold: z.int(),
  subscription_delivered: z.int(),
  /** The price on that day, which can differ from `product.price`. */
  price: moneySchema,
  updated_at: instantSchema,
  product: productSchema,
});
export type DailyLogRow = z.infer<typeof dailyLogRowSchema>;

/** A read lists the whole day; a write lists the rows it saved. `sales_total` covers the day. */
export const dailyLogSchema = createPageSchema(dailyLogRowSchema).extend({
  ...dailyLogKeySchema.shape,
  sales_total: moneySchema,
});
export type DailyLog = z.infer<typeof dailyLogSchema>;

/** For a poll's `figures_known`. Absent if the write changed nothing, or more than it returns. */
export const figureVersionSchema = z.int().optional();

export const savedSaleSchema = dailyLogSchema.extend({ figure_version: figureVersionSchema });
export type SavedSale = z.infer<typeof savedSaleSchema>;

/** A total or count that was not saved. `stored` is the figure that stays. */
export const logConflictSchema = z.object({
  product_id: idSchema,
  field: logFieldSchema,
  stored: z.int(),
  /** For a shelf count: the stored `to_sell`, and the sales tapped after the count. */
  shelf: z.object({ to_sell: z.int(), sold_since: z.int() }).optional(),
});
export type LogConflict = z.infer<typeof logConflictSchema>;

/** The defaults cover the replayed answer to a request that an older server applied. */
export const savedDailyLogSchema = dailyLogSchema.extend({
  conflicts: z.array(logConflictSchema).default([]),
  /** The rows that were left out because their product no longer exists. */
  deleted_product_ids: z.array(idSchema).default([]),
});
export type SavedDailyLog = z.infer<typeof savedDailyLogSchema>;
