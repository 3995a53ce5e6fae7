import { z } from "zod";
import { idSchema, instantSchema, messageTextSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { pageQuerySchema } from "../common/pagination.ts";

export type OrderComplaintErrorCode =
  | "order_not_dispatched"
  | "complaint_window_closed"
  | "complaint_already_open"
  | "line_not_in_order";

export const orderComplaintReasonSchema = z.enum(["missing", "damaged", "wrong", "other"]);
export type OrderComplaintReason = z.infer<typeof orderComplaintReasonSchema>;

const orderComplaintStateSchema = z.enum(["open", "in_review", "resolved", "rejected"]);
export type OrderComplaintState = z.infer<typeof orderComplaintStateSchema>;

export const orderComplaintInputSchema = z.object({
  order_id: idSchema,
  reason: orderComplaintReasonSchema,
  line_ids: z.array(idSchema).max(LIMITS.rowsPerSave, "max_2000_rows"),
  text: messageTextSchema,
});
export type OrderComplaintInput = z.infer<typeof orderComplaintInputSchema>;

export const orderComplaintQuerySchema = pageQuerySchema.extend({ order_id: idSchema.optional() });
export type OrderComplaintQuery = z.infer<typeof orderComplaintQuerySchema>;

export const orderComplaintSchema = z.object({
  id: idSchema,
  order_id: idSchema,
  order_number: z.int(),
  reason: orderComplaintReasonSchema,
  line_ids: z.array(idSchema),
  text: z.string(),
  state: orderComplaintStateSchema,
  created_at: instantSchema,
});
export type OrderComplaint = z.infer<typeof orderComplaintSchema>;
