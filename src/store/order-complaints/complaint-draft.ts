import { orderComplaintReasonSchema } from "@dawnstand/contract";
import { z } from "zod";
import { defineDraft } from "../drafts";

const complaintValuesSchema = z.object({
  reason: orderComplaintReasonSchema,
  line_ids: z.array(z.string()),
  text: z.string(),
});
export type ComplaintValues = z.infer<typeof complaintValuesSchema>;

/** The unsent complaint about each order, by order id. Null while its form is unchanged. */
export const complaintDraft = defineDraft(
  "order-complaint",
  complaintValuesSchema.nullable(),
  null,
);
