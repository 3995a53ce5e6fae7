import { z } from "zod";
import { WEEKDAYS } from "../common/calendar.ts";
import { idSchema, moneySchema } from "../common/fields.ts";
import { createPageSchema } from "../common/pagination.ts";
import { productSchema } from "../products/schemas.ts";
import { standingOrderSchema } from "../standing-orders/schemas.ts";

export const suggestionQuerySchema = z.object({ pos_id: idSchema });
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

const demandForecastSchema = z.object({
  subscriber_copies: z.int(),
  counter_copies: z.int(),
  /** The past editions compared: those of the same weekday for a daily, otherwise the latest. */
  basis: z.enum(["same_weekday", "latest_editions"]),
  edition_count: z.int(),
  average_sold: z.int(),
  sell_out_count: z.int(),
});
export type DemandForecast = z.infer<typeof demandForecastSchema>;

export const suggestionSchema = z.object({
  product: productSchema,
  /** The forecast's copies and `reserved_copies`, less `already_ordered` and `expected_allocation`. */
  qty: z.int(),
  /** Copies on this point of sale's submitted orders and allocations. */
  already_ordered: z.int(),
  /** The regular supply, or 0 once the allocation of this edition is inserted. */
  expected_allocation: z.int().default(0),
  reserved_copies: z.int().default(0),
  /** All 0 for an edition that is suggested only for its reservations. */
  forecast: demandForecastSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** A proposed quantity for a standing order. */
const supplyChangeSchema = z.object({
  standing_order: standingOrderSchema,
  /** Null for a magazine, which has one quantity. */
  weekday: z.enum(WEEKDAYS).nullable(),
  current_qty: z.int(),
  proposed_qty: z.int(),
  forecast: demandForecastSchema,
  reserved_copies: z.int(),
  /** The copies no longer received after a decrease, or the sales gained by an increase. */
  monthly_copies: z.int(),
  /** Their cost for a decrease, and their margin for an increase. Null if the cost is unknown. */
  monthly_worth: moneySchema.nullable(),
});
export type SupplyChange = z.infer<typeof supplyChangeSchema>;

export const suggestionPageSchema = createPageSchema(suggestionSchema).extend({
  supply_changes: z.array(supplyChangeSchema).default([]),
});
export type SuggestionPage = z.infer<typeof suggestionPageSchema>;

export const repeatOrderSchema = createPageSchema(
  z.object({ product: productSchema, qty: z.int() }),
).extend({
  /** Titles of the order that have no newer edition to order. */
  unavailable_titles: z.array(z.string()),
});
export type RepeatOrder = z.infer<typeof repeatOrderSchema>;
