import { z } from "zod";
import { idSchema } from "../common/fields.ts";
import { createPageSchema } from "../common/pagination.ts";
import { productSchema } from "../products/schemas.ts";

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
  /** The forecast's copies, less `already_ordered` and `expected_allocation`. */
  qty: z.int(),
  /** Copies on this point of sale's submitted orders and allocations. */
  already_ordered: z.int(),
  /** The copies usually allocated, or 0 once the allocation of this edition is inserted. */
  expected_allocation: z.int().default(0),
  forecast: demandForecastSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const repeatOrderSchema = createPageSchema(
  z.object({ product: productSchema, qty: z.int() }),
).extend({
  /** Titles of the order that have no newer edition to order. */
  unavailable_titles: z.array(z.string()),
});
export type RepeatOrder = z.infer<typeof repeatOrderSchema>;
