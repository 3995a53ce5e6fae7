import { z } from "zod";
import { copyCountSchema, dateSchema, idSchema, instantSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";

export type ReturnErrorCode =
  | "over_delivered_copies"
  | "deadline_passed"
  | "return_locked"
  | "return_already_exists"
  | "no_copies";

export const returnStateSchema = z.enum(["draft", "submitted", "checked", "credited"]);
export type ReturnState = z.infer<typeof returnStateSchema>;

export const returnFormSchema = z.object({
  id: idSchema,
  distributor_id: idSchema,
  period_start: dateSchema,
  period_end: dateSchema,
  product_ids: z.array(idSchema),
  deadline: instantSchema,
});
export type ReturnForm = z.infer<typeof returnFormSchema>;

export const returnLineSchema = z.object({ product_id: idSchema, qty: copyCountSchema });
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const returnInputSchema = z.object({
  form_id: idSchema,
  lines: z.array(returnLineSchema).max(LIMITS.rowsPerSave, "max_2000_rows"),
  submit: z.boolean().default(false),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

export const vendorReturnSchema = z.object({
  id: idSchema,
  form_id: idSchema,
  vendor_id: idSchema,
  lines: z.array(returnLineSchema),
  state: returnStateSchema,
  submitted_at: instantSchema.nullable(),
  events: z.array(z.object({ state: returnStateSchema, at: instantSchema })),
});
export type VendorReturn = z.infer<typeof vendorReturnSchema>;
