import { z } from "zod";
import { LANGUAGES } from "../auth/schemas.ts";
import { dateSchema, idSchema, moneySchema, monthSchema, textSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { createPageSchema, pageQuerySchema } from "../common/pagination.ts";

export type MovementErrorCode = "range_reversed" | "receipt_unavailable";

export const movementRecordSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  date: dateSchema,
  concept: z.string(),
  debit: moneySchema,
  credit: moneySchema,
  due_date: dateSchema.nullable().default(null),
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
  .extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    /** Words that the concept must all contain, whatever their case and accents. */
    q: textSchema.max(LIMITS.searchLength, "max_100_characters").optional(),
  })
  .refine((range) => !checkDateRange(range), { path: ["to"], error: "range_reversed" });
export type MovementQuery = z.infer<typeof movementQuerySchema>;

const movementTotalsSchema = z.object({ count: z.int(), debit: moneySchema, credit: moneySchema });
export type MovementTotals = z.infer<typeof movementTotalsSchema>;

export const movementPageSchema = createPageSchema(movementSchema).extend({
  balance: moneySchema,
  /** Over all movements that match `from`, `to` and `q`. Only a filtered list's first page has it. */
  totals: movementTotalsSchema.optional(),
});
export type MovementPage = z.infer<typeof movementPageSchema>;

/** The part of the debt that falls due on one date. */
const dueAmountSchema = z.object({ due_date: dateSchema.nullable(), amount: moneySchema });
export type DueAmount = z.infer<typeof dueAmountSchema>;

/** An order's latest debit, and by how much the order's bill exceeds the cost of the counted copies. */
const overbilledDebitSchema = z.object({
  movement_id: idSchema,
  order_id: idSchema,
  amount: moneySchema,
});
export type OverbilledDebit = z.infer<typeof overbilledDebitSchema>;

export const accountOverviewSchema = z.object({
  dues: z.array(dueAmountSchema),
  overbilled: z.array(overbilledDebitSchema),
});
export type AccountOverview = z.infer<typeof accountOverviewSchema>;

const LOCALE_PATTERN = new RegExp(`^(${LANGUAGES.join("|")})(-([A-Z]{2}|\\d{3}))?$`);

export const documentQuerySchema = z.object({
  /** A language with an optional region, such as `es-AR`. The default is the vendor's language. */
  locale: z.string().regex(LOCALE_PATTERN).optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const monthlySummaryQuerySchema = documentQuerySchema.extend({ month: monthSchema });
export type MonthlySummaryQuery = z.infer<typeof monthlySummaryQuerySchema>;
