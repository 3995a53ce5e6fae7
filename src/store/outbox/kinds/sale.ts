import { figureVersionSchema, getSaleChanges, type SaleInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedProductSchema, storedRowsSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

export const saleWriteSchema = z.object({
  kind: z.literal("sale"),
  ...writeTargetShape,
  product: storedProductSchema,
  qty: z.number(),
  /** Absent in an entry of format 1. */
  tappedAt: z.string().optional(),
});
export type SaleWrite = z.infer<typeof saleWriteSchema>;

function createInput({ posId, date, product, qty, tappedAt }: SaleWrite): SaleInput {
  return { pos_id: posId, date, product_id: product.id, qty, at: tappedAt };
}

export const saleKind: WriteKind<SaleWrite> = {
  createRequest: (write) => ({
    method: "POST",
    url: "/daily-logs/sales",
    body: createInput(write),
  }),
  responseSchema: z
    .object({ items: storedRowsSchema, figure_version: figureVersionSchema })
    .transform(({ items, figure_version }) => ({ rows: items, figureVersion: figure_version })),
  predictLogChanges: (write) => getSaleChanges(createInput(write)),
  listProducts: (write) => [write.product],
};
