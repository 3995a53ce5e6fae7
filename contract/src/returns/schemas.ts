import { z } from "zod";
import {
  copyCountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { pageQuerySchema } from "../common/pagination.ts";
import { expectedVersionSchema, versionSchema } from "../common/writes.ts";
import { movementRecordSchema } from "../movements/schemas.ts";
import { productSchema } from "../products/schemas.ts";
import { holdingSchema } from "../stock/schemas.ts";

export type ReturnErrorCode =
  | "over_delivered_copies"
  | "not_on_form"
  | "deadline_passed"
  | "return_locked"
  | "return_already_exists"
  | "return_not_submitted"
  | "over_uncounted_copies"
  | "no_copies";

export const RETURN_STATES = ["draft", "submitted", "checked", "credited"] as const;
const returnStateSchema = z.enum(RETURN_STATES);
export type ReturnState = z.infer<typeof returnStateSchema>;

const returnLineSchema = z.object({ product_id: idSchema, qty: copyCountSchema });
export type ReturnLine = z.infer<typeof returnLineSchema>;

/** One of the figures that add up to a line. */
export const returnCountSchema = returnLineSchema.extend({
  /** The stand where the copies were counted. With null, they leave the stands that hold them. */
  pos_id: idSchema.nullable().default(null),
  /** Null when the origin is unknown. */
  source: z
    .enum(["filled", "ticked", "scanned", "typed"], "invalid_value")
    .nullable()
    .default(null),
});
export type ReturnCount = z.infer<typeof returnCountSchema>;

export const returnPeriodSchema = z.object({
  period_start: dateSchema,
  period_end: dateSchema,
  deadline: instantSchema,
});
export type ReturnPeriod = z.infer<typeof returnPeriodSchema>;

const omitProductIdsSchema = z.literal("product_ids", "invalid_value").optional();

export const returnFormListQuerySchema = pageQuerySchema.extend({ omit: omitProductIdsSchema });
export type ReturnFormListQuery = z.infer<typeof returnFormListQuerySchema>;

export const returnFormQuerySchema = z.object({
  omit: omitProductIdsSchema,
  /** `items` omits the products that the vendor does not hold, if there are more than this. */
  max_unheld: z.coerce.number("whole_number").int("whole_number").min(0, "whole_number").optional(),
});
export type ReturnFormQuery = z.infer<typeof returnFormQuerySchema>;

export const returnFormSchema = returnPeriodSchema.extend({
  id: idSchema,
  distributor_id: idSchema,
  /** Absent with `omit=product_ids`. */
  product_ids: z.array(idSchema).optional(),
  /** The vendor's return on this form, draft or later. */
  return_id: idSchema.nullable(),
  return_state: returnStateSchema.nullable(),
  /** The vendor's unsold copies of the form's products, and their value at cover price. */
  unsold_count: z.int(),
  unsold_value: moneySchema,
  /** The stock behind the unsold figures, to which the app applies its outbox. */
  holdings: z.array(holdingSchema).default([]),
  /** In a list, the unsold copies that an open form with an earlier deadline also takes, if any. */
  overlap: z
    .object({ product_ids: z.array(idSchema), unsold_count: z.int(), unsold_value: moneySchema })
    .optional(),
});
export type ReturnForm = z.infer<typeof returnFormSchema>;

const returnFormItemSchema = z.object({
  product: productSchema,
  /** Copies delivered to the vendor, less those on submitted, checked or credited returns. */
  cap: z.int(),
  unsold: z.int(),
  /** The points of sale that have unsold copies. They add up to `unsold`. */
  stands: z.array(z.object({ pos_id: idSchema, unsold: z.int() })).default([]),
});
export type ReturnFormItem = z.infer<typeof returnFormItemSchema>;

export const returnFormDetailSchema = returnFormSchema.extend({
  /** The form's products, in the distributor's order. */
  items: z.array(returnFormItemSchema),
  /** The products that `max_unheld` kept out of `items`. */
  omitted_count: z.int().default(0),
  return_lines: z.array(returnLineSchema),
  return_counts: z.array(returnCountSchema).default([]),
  return_version: versionSchema.nullable(),
});
export type ReturnFormDetail = z.infer<typeof returnFormDetailSchema>;

/** Products that have the same count. It takes about a third of the bytes of their lines. */
const countGroupSchema = returnCountSchema
  .omit({ product_id: true })
  .extend({ product_ids: z.array(idSchema).max(LIMITS.rowsPerSave, "max_2000_rows") });
export type CountGroup = z.infer<typeof countGroupSchema>;

export const returnInputSchema = z.object({
  form_id: idSchema,
  /** A product has a line for each point of sale at which it was counted. */
  lines: z.array(returnCountSchema).max(LIMITS.rowsPerSave, "max_2000_rows"),
  /** Further lines, for a return that exceeds the limit of `lines` or of a request's size. */
  count_groups: z.array(countGroupSchema).max(LIMITS.rowsPerSave, "max_2000_rows").optional(),
  submit: z.boolean().default(false),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

export const returnUpdateSchema = returnInputSchema
  .partial({ form_id: true })
  .extend({ version: expectedVersionSchema });
export type ReturnUpdate = z.infer<typeof returnUpdateSchema>;

/** Each line sets how many of the copies that the back office did not count are still on the stand. */
export const keptCopiesInputSchema = z.object({
  lines: z.array(returnLineSchema).max(LIMITS.rowsPerSave, "max_2000_rows"),
});
export type KeptCopiesInput = z.infer<typeof keptCopiesInputSchema>;

/** `version` is the one that the vendor saw. A later count stays unread. */
export const checkReadInputSchema = z.object({ version: expectedVersionSchema });
export type CheckReadInput = z.infer<typeof checkReadInputSchema>;

export const returnQuerySchema = pageQuerySchema.extend({
  omit: z.literal("lines", "invalid_value").optional(),
});
export type ReturnQuery = z.infer<typeof returnQuerySchema>;

export const returnSummarySchema = z.object({
  id: idSchema,
  form_id: idSchema,
  vendor_id: idSchema,
  /** Absent from a list that was requested with `omit=lines`. */
  lines: z.array(returnLineSchema).optional(),
  copy_count: z.int(),
  /** Null on a draft. */
  submitted_copy_count: z.int().nullable().default(null),
  state: returnStateSchema,
  submitted_at: instantSchema.nullable(),
  form: returnPeriodSchema,
  /** The account movements that name this return, oldest first. */
  credits: z.array(movementRecordSchema),
});
export type ReturnSummary = z.infer<typeof returnSummarySchema>;

const returnDifferenceSchema = z.object({
  product_id: idSchema,
  submitted_qty: z.int(),
  counted_qty: z.int(),
  /** Of the copies that were not counted, those that are still on the stand. */
  kept_qty: z.int(),
  unit_cost: moneySchema.nullable(),
});
export type ReturnDifference = z.infer<typeof returnDifferenceSchema>;

export const vendorReturnSchema = returnSummarySchema.extend({
  version: versionSchema,
  /** After submission, the back office's count. */
  lines: z.array(returnLineSchema),
  /** The vendor's figures, by point of sale. */
  counts: z.array(returnCountSchema).default([]),
  /** Null on a draft, and never changed afterwards. */
  submitted_lines: z.array(returnLineSchema).nullable().default(null),
  /** The products for which `lines` differs from `submitted_lines`. */
  differences: z.array(returnDifferenceSchema).default([]),
  check_note: z.string().nullable().default(null),
  is_check_unread: z.boolean().default(false),
  /** The products of either party's lines. Submission fixes each `price`. */
  products: z.array(productSchema),
  events: z.array(z.object({ state: returnStateSchema, at: instantSchema })),
});
export type VendorReturn = z.infer<typeof vendorReturnSchema>;
