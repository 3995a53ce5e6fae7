import { getSaveChanges, type DailyLogInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedProductSchema, storedRowsSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

export const saveWriteSchema = z.object({
  kind: z.literal("save"),
  ...writeTargetShape,
  rows: z.array(
    z.object({
      product: storedProductSchema,
      counter_sold: z.number().optional(),
      subscription_delivered: z.number().optional(),
    }),
  ),
});
export type SaveWrite = z.infer<typeof saveWriteSchema>;

function createInput({ posId, date, rows }: SaveWrite): DailyLogInput {
  return {
    pos_id: posId,
    date,
    rows: rows.map(({ product, ...figures }) => ({ product_id: product.id, ...figures })),
  };
}

export const saveKind: WriteKind<SaveWrite> = {
  createRequest: (write) => ({ method: "PUT", url: "/daily-logs", body: createInput(write) }),
  responseSchema: z.object({ items: storedRowsSchema }).transform(({ items }) => ({ rows: items })),
  predictLogChanges: (write) => getSaveChanges(createInput(write)),
  listProducts: (write) => write.rows.map((row) => row.product),
};
