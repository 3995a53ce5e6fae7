import { z } from "zod";
import { dateSchema, idSchema, moneySchema, monthSchema } from "../common/fields.ts";
import { createPageSchema, pageQuerySchema } from "../common/pagination.ts";

export type MovementErrorCode = "range_reversed" | "receipt_unavailable";

export const movementSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  date: dateSchema,
  concept: z.string(),
  debit: moneySchema,
  credit: moneySchema,
  receipt_path: z.string().nullable(),
  order_id: idSchema.nullable(),
  return_id: idSchema.nullable(),
  running_balance: moneySchema,
});
export type Movement = z.infer<typeof movementSchema>;

export const movementQuerySchema = pageQuerySchema
  .extend({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], error: "range_reversed" });
export type MovementQuery = z.infer<typeof movementQuerySchema>;

export const movementPageSchema = createPageSchema(movementSchema).extend({ balance: moneySchema });
export type MovementPage = z.infer<typeof movementPageSchema>;

export const monthlySummaryQuerySchema = z.object({ month: monthSchema });
export type MonthlySummaryQuery = z.infer<typeof monthlySummaryQuerySchema>;
