import { z } from "zod";
import { idSchema, instantSchema } from "../common/fields.ts";
import { createPageSchema, pageQuerySchema } from "../common/pagination.ts";
import { dailyLogKeySchema } from "../daily-logs/schemas.ts";
import { productIdListSchema, productSchema } from "../products/schemas.ts";

/** One edition's copies at one point of sale, or the sum of all of a vendor's. */
const stockCountsSchema = z.object({
  product_id: idSchema,
  received: z.int(),
  sold: z.int(),
  delivered: z.int(),
  returned: z.int(),
  // The defaults are for an earlier release's cache.
  /** Copies moved in, less those moved out. */
  moved: z.int().default(0),
  lost: z.int().default(0),
  /** The damaged copies that have not been returned. They are part of `on_hand`. */
  damaged: z.int().default(0),
  /** Still to deliver on today's round. */
  owed: z.int().default(0),
  /** Held for customers, whether or not the copies have arrived. */
  reserved: z.int().default(0),
});
export type StockCounts = z.infer<typeof stockCountsSchema>;

const stockLevelSchema = stockCountsSchema.extend({
  /** Negative when more copies were logged than received. */
  on_hand: z.int(),
  /** `on_hand` less `damaged`, `owed` and `reserved`. It can be negative. */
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

/**
 * What one order or adjustment adds to an edition's stock at one point of sale. An omitted figure is
 * 0. The app replaces a source with the version in its outbox, so that no write counts twice.
 */
export const stockSourceSchema = z.object({
  /** The id of the order or adjustment. */
  id: idSchema,
  pos_id: idSchema,
  received: z.int().optional(),
  moved: z.int().optional(),
  lost: z.int().optional(),
  damaged: z.int().optional(),
  /** When the vendor last counted the delivery, or undid the adjustment. */
  changed_at: instantSchema.optional(),
});
export type StockSource = z.infer<typeof stockSourceSchema>;

export const stockSourcesSchema = z.array(stockSourceSchema).default([]);

const stockSnapshotSchema = stockLevelSchema.extend({
  ...loggedEditionSchema.shape,
  vendor_on_hand: z.int(),
  sources: stockSourcesSchema,
});
export type StockSnapshot = z.infer<typeof stockSnapshotSchema>;

/** One edition at one point of sale, with only that point of sale's `recent_logs` and `sources`. */
export const holdingSchema = loggedEditionSchema.extend({
  pos_id: idSchema,
  on_hand: z.int(),
  reserved: z.int().default(0),
  sources: stockSourcesSchema,
});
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

export const assortmentQuerySchema = dailyLogKeySchema.extend({
  include: z.literal("next_day", "invalid_value").optional(),
});
export type AssortmentQuery = z.infer<typeof assortmentQuerySchema>;

/** The item at `index` in `items`, with the fields that depend on the date. */
const itemReferenceSchema = assortmentItemSchema
  .pick({ is_carried: true, recent_sold: true })
  .extend({ index: z.int() });

export const assortmentSchema = createPageSchema(assortmentItemSchema).extend({
  /** With `include=next_day`, the following date's list. */
  next_day: z.array(z.union([itemReferenceSchema, assortmentItemSchema])).optional(),
});
export type Assortment = z.infer<typeof assortmentSchema>;
