import { z } from "zod";
import {
  copyCountSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from "../common/fields.ts";

export type StockErrorCode = "min_1_copy" | "same_point_of_sale";

export const adjustmentReasonSchema = z.enum(["moved", "damaged", "lost"]);
export type AdjustmentReason = z.infer<typeof adjustmentReasonSchema>;

export const stockAdjustmentInputSchema = z
  .object({
    /** Lets a client undo the adjustment without having read the response. */
    id: idSchema.optional(),
    pos_id: idSchema,
    product_id: idSchema,
    qty: copyCountSchema.min(1, "min_1_copy"),
    reason: adjustmentReasonSchema,
    to_pos_id: idSchema.nullish(),
    /** When the vendor entered it, by default now. */
    at: instantInputSchema.optional(),
  })
  .refine((input) => input.reason !== "moved" || input.to_pos_id, {
    path: ["to_pos_id"],
    error: "required",
  })
  .refine((input) => input.reason === "moved" || !input.to_pos_id, {
    path: ["to_pos_id"],
    error: "invalid_value",
  })
  .refine((input) => input.to_pos_id !== input.pos_id, {
    path: ["to_pos_id"],
    error: "same_point_of_sale",
  });
export type StockAdjustmentInput = z.infer<typeof stockAdjustmentInputSchema>;

export const adjustmentUndoInputSchema = z.object({
  /** When the vendor undid it, by default now. */
  at: instantInputSchema.optional(),
});
export type AdjustmentUndoInput = z.infer<typeof adjustmentUndoInputSchema>;

export const stockAdjustmentSchema = z.object({
  id: idSchema,
  pos_id: idSchema,
  to_pos_id: idSchema.nullable(),
  product_id: idSchema,
  qty: z.int(),
  reason: adjustmentReasonSchema,
  date: dateSchema,
  created_at: instantSchema,
  undone_at: instantSchema.nullable(),
});
export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;

export const stockHistoryQuerySchema = z.object({ product_id: idSchema });
export type StockHistoryQuery = z.infer<typeof stockHistoryQuerySchema>;

const stockEventSchema = z.object({
  kind: z.enum(["received", "sold", "delivered", "returned"]),
  pos_id: idSchema,
  date: z.string(),
  qty: z.int(),
  /** For "received". `listed_qty` is the distributor's figure, which a count replaces in `qty`. */
  order: z.object({ id: idSchema, number: z.int(), listed_qty: z.int() }).nullable(),
});
export type StockEvent = z.infer<typeof stockEventSchema>;

/** Everything that changed one edition's stock, at all of the vendor's points of sale. */
export const stockHistorySchema = z.object({
  events: z.array(stockEventSchema),
  adjustments: z.array(stockAdjustmentSchema),
});
export type StockHistory = z.infer<typeof stockHistorySchema>;
