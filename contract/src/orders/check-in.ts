import { z } from "zod";
import { copyCountSchema, idSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { type OrderLine, orderSchema, type OrderState } from "./schemas.ts";

const lineCountSchema = z.object({
  line_id: idSchema,
  counted_qty: copyCountSchema,
  /** The figure that the vendor saw. Without it, any stored count is replaced. */
  expected_qty: z.int("whole_number").min(0, "whole_number").optional(),
  /** Keeps the count if the back office has deleted the line or changed its product. */
  product_id: idSchema.optional(),
});
export type LineCount = z.infer<typeof lineCountSchema>;

export const checkInInputSchema = z.object({
  lines: z.array(lineCountSchema).min(1, "no_lines").max(LIMITS.rowsPerSave, "max_2000_rows"),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

export const countConflictSchema = z.object({ line_id: idSchema, stored: z.int() });
export type CountConflict = z.infer<typeof countConflictSchema>;

export const checkInResultSchema = orderSchema.extend({
  /** The counts that were not saved, each with the count that stays. */
  conflicts: z.array(countConflictSchema),
});
export type CheckInResult = z.infer<typeof checkInResultSchema>;

/** A count can still be corrected after the back office has cancelled its order. */
export function canCheckIn(
  state: OrderState,
  lines: readonly Pick<OrderLine, "counted_qty">[],
): boolean {
  return (
    state === "dispatched" ||
    state === "delivered" ||
    lines.some((line) => line.counted_qty !== null)
  );
}

/** Returns the line's count once `count` arrives. A stored one that the vendor has not seen stays. */
export function resolveLineCount(
  storedQty: number | null,
  count: Pick<LineCount, "counted_qty" | "expected_qty">,
): number {
  if (storedQty === null || count.expected_qty === undefined) return count.counted_qty;
  return storedQty === count.expected_qty ? count.counted_qty : storedQty;
}
