import {
  getSaveChanges,
  logFieldSchema,
  savedDailyLogSchema,
  type DailyLogInput,
} from "@dawnstand/contract";
import { z } from "zod";
import { storedProductSchema, storedRowsSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

const wireFiguresSchema = z.object({
  counter_sold: z.number().optional(),
  subscription_delivered: z.number().optional(),
  expected_counter_sold: z.number().optional(),
  expected_subscription_delivered: z.number().optional(),
  taps: z.array(z.object({ field: logFieldSchema, qty: z.number(), at: z.string() })).optional(),
  shelf_count: z.object({ expected_to_sell: z.number(), at: z.string() }).optional(),
});

export const saveRowSchema = wireFiguresSchema.extend({
  product: storedProductSchema,
  /** The copies that were on the shelf at `shelf_count`. */
  countedCopies: z.number().optional(),
  /** The sales known to follow `shelf_count`, which the server will add to `counter_sold`. */
  soldSinceCount: z.number().optional(),
  /** The revision of the unsaved edit that this row saves. */
  editId: z.string().optional(),
});
export type SaveRow = z.infer<typeof saveRowSchema>;

export const saveWriteSchema = z.object({
  kind: z.literal("save"),
  ...writeTargetShape,
  rows: z.array(saveRowSchema),
});
export type SaveWrite = z.infer<typeof saveWriteSchema>;

function createInput({ posId, date, rows }: SaveWrite): DailyLogInput {
  return {
    pos_id: posId,
    date,
    rows: rows.map((row) => ({ product_id: row.product.id, ...wireFiguresSchema.parse(row) })),
  };
}

function addSalesSinceCount(row: SaveRow): SaveRow {
  const { counter_sold, soldSinceCount = 0 } = row;
  return counter_sold === undefined ? row : { ...row, counter_sold: counter_sold + soldSinceCount };
}

export const saveKind: WriteKind<SaveWrite> = {
  createRequest: (write) => ({ method: "PUT", url: "/daily-logs", body: createInput(write) }),
  responseSchema: savedDailyLogSchema
    .pick({ conflicts: true, deleted_product_ids: true })
    .extend({ items: storedRowsSchema })
    .transform(({ items, conflicts, deleted_product_ids }) => ({
      rows: items,
      conflicts,
      deletedProductIds: deleted_product_ids,
    })),
  predictLogChanges: (write) =>
    getSaveChanges(createInput({ ...write, rows: write.rows.map(addSalesSinceCount) })),
  listProducts: (write) => write.rows.map((row) => row.product),
};
