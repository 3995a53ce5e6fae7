import { z } from "zod";
import { changeQuerySchema, changeReportSchema } from "../changes/schemas.ts";
import { dateSchema, idSchema, instantSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { createPageSchema, pageQuerySchema } from "../common/pagination.ts";
import { messageSchema } from "../messages/schemas.ts";
import { productSchema } from "../products/schemas.ts";
import { subscriberSchema } from "../route-stops/schemas.ts";

export type SubscriberComplaintErrorCode = "subscriber_erased" | "unseen_message";

const subscriberComplaintStateSchema = z.enum(["new", "answered", "resolved"]);
export type SubscriberComplaintState = z.infer<typeof subscriberComplaintStateSchema>;

export const subscriberComplaintSchema = z.object({
  id: idSchema,
  subscriber_id: idSchema,
  vendor_id: idSchema,
  product_id: idSchema,
  issue_date: dateSchema,
  state: subscriberComplaintStateSchema,
  created_at: instantSchema,
  subscriber: subscriberSchema,
  product: productSchema,
  last_message: messageSchema.nullable(),
});
export type SubscriberComplaint = z.infer<typeof subscriberComplaintSchema>;

export const complaintResolutionSchema = z
  .object({
    /** When present, it must hold the subscriber's most recently stored message. */
    seen_message_ids: z.array(idSchema).max(LIMITS.rowsPerSave, "max_2000_rows").optional(),
  })
  .default({});
export type ComplaintResolution = z.infer<typeof complaintResolutionSchema>;

export const subscriberComplaintQuerySchema = pageQuerySchema.extend(changeQuerySchema.shape);
export type SubscriberComplaintQuery = z.infer<typeof subscriberComplaintQuerySchema>;

const openComplaintCountsSchema = z.object({ new: z.int(), answered: z.int() });
export type OpenComplaintCounts = z.infer<typeof openComplaintCountsSchema>;

export const subscriberComplaintPageSchema = createPageSchema(subscriberComplaintSchema).extend({
  since: z.string(),
  /** Over all of the vendor's complaints. Absent from a poll that found none of them changed. */
  counts: openComplaintCountsSchema.optional(),
  ...changeReportSchema.shape,
});
export type SubscriberComplaintPage = z.infer<typeof subscriberComplaintPageSchema>;
