import { z } from "zod";
import { idSchema, instantSchema } from "../common/fields.ts";
import { pageQuerySchema } from "../common/pagination.ts";
import { dailyLogKeySchema } from "../daily-logs/schemas.ts";
import { productIdListSchema, productSchema } from "../products/schemas.ts";

/** One edition's copies at one point of sale, or the sum of all of a vendor's. */
const stockCountsSchema = z.object({
  product_id: idSchema,
  received: z.int(),
  sold: z.int(),
  delivered: z.int(),
  returned: z.int(),
  /** Still to deliver on today's round. It and `to_sell` default for an earlier release's cache. */
  owed: z.int().default(0),
});
export type StockCounts = z.infer<typeof stockCountsSchema>;

const stockLevelSchema = stockCountsSchema.extend({
  /** Negative when more copies were logged than received. */
  on_hand: z.int(),
  /** `on_hand` less `owed`. It can be negative. */
  to_sell: z.int().default(0),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

const recentLogSchema = dailyLogKeySchema.extend({
  counter_sold: z.int(),
  subscription_delivered: z.int(),
  updated_at: instantSchema.optional(),
});
export type RecentLog = z.infer<typeof recentLogSchema>;

/** Lets the app bring a figure that derives from daily logs up to date with its outbox. */
export const loggedEditionSchema = z.object({
  product_id: idSchema,
  /** The edition's rows, at every point of sale, in the daily logs that may still change. */
  recent_logs: z.array(recentLogSchema),
});
export type LoggedEdition = z.infer<typeof loggedEditionSchema>;

const stockSnapshotSchema = stockLevelSchema.extend({
  ...loggedEditionSchema.shape,
  vendor_on_hand: z.int(),
});
export type StockSnapshot = z.infer<typeof stockSnapshotSchema>;

/** One edition at one point of sale, with only that point of sale's `recent_logs`. */
export const holdingSchema = loggedEditionSchema.extend({ pos_id: idSchema, on_hand: z.int() });
export type Holding = z.infer<typeof holdingSchema>;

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
