import { z } from "zod";
import {
  copyCountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { createPageSchema } from "../common/pagination.ts";
import { productSchema } from "../products/schemas.ts";

export type DailyLogErrorCode = "day_locked" | "day_in_future" | "duplicate_product";

export const dailyLogKeySchema = z.object({ pos_id: idSchema, date: dateSchema });
export type DailyLogKey = z.infer<typeof dailyLogKeySchema>;

/** An omitted figure keeps its stored value. */
export const dailyLogRowInputSchema = z.object({
  product_id: idSchema,
  counter_sold: copyCountSchema.optional(),
  subscription_delivered: copyCountSchema.optional(),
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

/** Adds `qty` to `counter_sold`. A negative `qty` undoes a sale. */
export const saleInputSchema = dailyLogKeySchema.extend({
  product_id: idSchema,
  qty: z
    .int("whole_number")
    .min(-LIMITS.copyCount, "max_99999_copies")
    .max(LIMITS.copyCount, "max_99999_copies"),
});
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
