import { z } from "zod";
import { idSchema, instantSchema, moneySchema, textSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { pageQuerySchema } from "../common/pagination.ts";
import { expectedVersionSchema, versionSchema } from "../common/writes.ts";
import { movementRecordSchema } from "../movements/schemas.ts";
import { productSchema } from "../products/schemas.ts";

export type OrderErrorCode =
  | "quantity_1_to_999"
  | "max_100_lines"
  | "no_lines"
  | "not_orderable"
  | "edition_not_future"
  | "edition_not_past"
  | "price_changed"
  | "order_not_draft"
  | "order_not_arrived"
  | "order_not_cancellable";

export const orderTypeSchema = z.enum(["store", "replacement", "future"]);
export type OrderType = z.infer<typeof orderTypeSchema>;

export const orderStateSchema = z.enum([
  "draft",
  "submitted",
  "accepted",
  "dispatched",
  "delivered",
  "cancelled",
]);
export type OrderState = z.infer<typeof orderStateSchema>;

const orderOriginSchema = z.enum(["vendor", "allocation"]);

export const orderLineInputSchema = z.object({
  product_id: idSchema,
  qty: z
    .int("whole_number")
    .min(1, "quantity_1_to_999")
    .max(LIMITS.orderLineQuantity, "quantity_1_to_999"),
  note: textSchema.max(LIMITS.lineNoteLength, "max_200_characters").nullish(),
});
export type OrderLineInput = z.infer<typeof orderLineInputSchema>;

export const orderInputSchema = z.object({
  pos_id: idSchema,
  type: orderTypeSchema,
  // The limit of 100 applies once the lines of each product are merged.
  lines: z.array(orderLineInputSchema).min(1, "no_lines").max(LIMITS.rowsPerSave, "max_100_lines"),
  submit: z.boolean().default(false),
  /** The total that the vendor confirmed. Any other is refused with `price_changed`. */
  expected_cover_value: moneySchema.optional(),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

export const orderUpdateSchema = orderInputSchema.extend({ version: expectedVersionSchema });
export type OrderUpdate = z.infer<typeof orderUpdateSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  type: orderTypeSchema.optional(),
  state: orderStateSchema.optional(),
  origin: orderOriginSchema.optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const orderSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  version: versionSchema,
  vendor_id: idSchema,
  pos_id: idSchema,
  type: orderTypeSchema,
  state: orderStateSchema,
  origin: orderOriginSchema,
  created_at: instantSchema,
  submitted_at: instantSchema.nullable(),
  delivered_at: instantSchema.nullable(),
  line_count: z.int(),
  /** Copies ordered, over all lines. */
  item_count: z.int(),
  /** Copies that a delivered order lacks by the distributor's figures; 0 in every other state. */
  short_count: z.int(),
  /** Lines that carry a note. */
  note_count: z.int(),
  /** The titles on the first three lines. */
  first_titles: z.array(z.string()),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderLineSchema = z.object({
  id: idSchema,
  order_id: idSchema,
  product_id: idSchema,
  qty: z.int(),
  delivered_qty: z.int().nullable(),
  /** The vendor's count. Null until the line is checked in. */
  counted_qty: z.int().nullable().default(null),
  /**
   * Follows `product.price` until the order is delivered, and is then fixed. Absent only from a
   * response that an earlier release stored.
   */
  unit_price: moneySchema.optional(),
  /** What the vendor pays for a copy, fixed with `unit_price`. Null if it is unknown. */
  unit_cost: moneySchema.nullable().default(null),
  note: z.string().nullable(),
  product: productSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = orderSummarySchema.extend({
  lines: z.array(orderLineSchema),
  /** Lines that the vendor counted and the back office deleted. Their `qty` is 0. */
  removed_lines: z.array(orderLineSchema).default([]),
  /** When a count last changed. */
  counted_at: instantSchema.nullable().default(null),
  events: z.array(z.object({ state: orderStateSchema, at: instantSchema })),
  /** Copies ordered, at each line's `unit_price`. */
  cover_value: moneySchema,
  /** The debits and credits that name the order, oldest first. */
  movements: z.array(movementRecordSchema).default([]),
  open_complaint_id: idSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;
