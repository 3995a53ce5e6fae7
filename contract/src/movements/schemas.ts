import { z } from "zod";
import { LANGUAGES } from "../auth/schemas.ts";
import { dateSchema, idSchema, moneySchema, monthSchema } from "../common/fields.ts";
import { createPageSchema, pageQuerySchema } from "../common/pagination.ts";

export type MovementErrorCode = "range_reversed" | "receipt_unavailable";

export const movementRecordSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  date: dateSchema,
  concept: z.string(),
  debit: moneySchema,
  credit: moneySchema,
  receipt_path: z.string().nullable(),
  order_id: idSchema.nullable(),
  return_id: idSchema.nullable(),
});
export type MovementRecord = z.infer<typeof movementRecordSchema>;

const movementSchema = movementRecordSchema.extend({ running_balance: moneySchema });
export type Movement = z.infer<typeof movementSchema>;

export function checkDateRange({
  from,
  to,
}: {
  from?: string;
  to?: string;
}): "range_reversed" | null {
  return from && to && from > to ? "range_reversed" : null;
}

export const movementQuerySchema = pageQuerySchema
  .extend({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine((range) => !checkDateRange(range), { path: ["to"], error: "range_reversed" });
export type MovementQuery = z.infer<typeof movementQuerySchema>;

export const movementPageSchema = createPageSchema(movementSchema).extend({ balance: moneySchema });
export type MovementPage = z.infer<typeof movementPageSchema>;

const LOCALE_PATTERN = new RegExp(`^(${LANGUAGES.join("|")})(-([A-Z]{2}|\\d{3}))?$`);

export const documentQuerySchema = z.object({
  /** A language with an optional region, such as `es-AR`. The default is the vendor's language. */
  locale: z.string().regex(LOCALE_PATTERN).optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const monthlySummaryQuerySchema = documentQuerySchema.extend({ month: monthSchema });
export type MonthlySummaryQuery = z.infer<typeof monthlySummaryQuerySchema>;
