import { checkInResultSchema, type LineCount } from "@dawnstand/contract";
import { z } from "zod";
import { sumReceivedCopies } from "@/src/utils/check-in/check-in-lines";
import { receivedCountsSchema, storedProductSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

const checkedLineSchema = z.object({
  /** See `listKeyedLines`. */
  key: z.string(),
  line_id: z.string(),
  product: storedProductSchema,
  counted_qty: z.number(),
  expected_qty: z.number(),
  /** False for a line covered by "the rest is right", which yields to another phone's count unasked. */
  isEntered: z.boolean(),
});
export type CheckedLine = z.infer<typeof checkedLineSchema>;

export const checkInWriteSchema = z.object({
  kind: z.literal("check-in"),
  ...writeTargetShape,
  orderId: z.string(),
  orderNumber: z.number(),
  lines: z.array(checkedLineSchema),
  receivedCounts: receivedCountsSchema,
});
export type CheckInWrite = z.infer<typeof checkInWriteSchema>;

function createLineCount({ line_id, product, counted_qty, expected_qty }: CheckedLine): LineCount {
  return { line_id, product_id: product.id, counted_qty, expected_qty };
}

export const checkInKind: WriteKind<CheckInWrite> = {
  createRequest: (write) => ({
    method: "PUT",
    url: `/orders/${write.orderId}/check-in`,
    body: { lines: write.lines.map(createLineCount) },
  }),
  responseSchema: checkInResultSchema.transform((order) => ({
    rows: [],
    countConflicts: order.conflicts,
    checkIn: {
      posId: order.pos_id,
      countedAt: order.counted_at,
      receivedCounts: sumReceivedCopies(order),
    },
  })),
  predictLogChanges: () => [],
  listProducts: (write) => write.lines.map((line) => line.product),
};
