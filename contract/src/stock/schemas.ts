import { z } from "zod";
import { idSchema } from "../common/fields.ts";
import { pageQuerySchema } from "../common/pagination.ts";
import { dailyLogKeySchema } from "../daily-logs/schemas.ts";
import { productIdListSchema, productSchema } from "../products/schemas.ts";

const stockLevelSchema = z.object({
  product_id: idSchema,
  received: z.int(),
  sold: z.int(),
  delivered: z.int(),
  /** Always the whole vendor's figure: a return has no point of sale. */
  returned: z.int(),
  /** Negative when more copies were logged than received. Never above `vendor_on_hand`. */
  on_hand: z.int(),
  vendor_on_hand: z.int(),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

const stockSnapshotSchema = stockLevelSchema.extend({
  /** The share of `sold` and `delivered` that comes from daily logs which may still change. */
  recent_logs: z.array(
    dailyLogKeySchema.extend({ counter_sold: z.int(), subscription_delivered: z.int() }),
  ),
});
export type StockSnapshot = z.infer<typeof stockSnapshotSchema>;

export const stockItemSchema = stockSnapshotSchema.extend({ product: productSchema });
export type StockItem = z.infer<typeof stockItemSchema>;

export const stockQuerySchema = pageQuerySchema.extend({
  pos_id: idSchema.optional(),
  product_ids: productIdListSchema.optional(),
});
export type StockQuery = z.infer<typeof stockQuerySchema>;

/** A product that Record day and the till list for one point of sale and date. */
export const assortmentItemSchema = z.object({
  product: productSchema,
  /** Received or logged lately at the point of sale, or on that date's route. */
  is_carried: z.boolean(),
  is_daily: z.boolean(),
  /** Counter sales of the publication at the point of sale, over the 14 days before the date. */
  recent_sold: z.int(),
  /** Null for an edition that the point of sale has neither received nor logged. */
  stock: stockSnapshotSchema.nullable(),
});
export type AssortmentItem = z.infer<typeof assortmentItemSchema>;
