import type { StockAdjustmentInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedAdjustmentSchema, storedProductSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

/** Creates `adjustment`, or undoes it if it has `undone_at`. */
export const adjustmentWriteSchema = z.object({
  kind: z.literal("adjustment"),
  ...writeTargetShape,
  product: storedProductSchema,
  adjustment: storedAdjustmentSchema,
});
export type AdjustmentWrite = z.infer<typeof adjustmentWriteSchema>;

export const adjustmentKind: WriteKind<AdjustmentWrite> = {
  createRequest({ adjustment }) {
    const { id, pos_id, to_pos_id, product_id, qty, reason, created_at: at } = adjustment;
    if (adjustment.undone_at)
      return {
        method: "POST",
        url: `/stock-adjustments/${id}/undo`,
        body: { at: adjustment.undone_at },
      };
    const body: StockAdjustmentInput = { id, pos_id, to_pos_id, product_id, qty, reason, at };
    return { method: "POST", url: "/stock-adjustments", body };
  },
  responseSchema: storedAdjustmentSchema.transform((adjustment) => ({ rows: [], adjustment })),
  predictLogChanges: () => [],
  listProducts: (write) => [write.product],
};
