import { getCollectionChanges, reservationSchema, type HoldUndoInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedProductSchema } from "../saved-records";
import { collectionKind } from "./collection";
import { reservationWriteShape } from "./reservation";
import type { WriteKind } from "./write-kind";

/** Withdraws the collection or release `tapId`. `date` is that write's. */
export const holdUndoWriteSchema = z.object({
  kind: z.literal("hold-undo"),
  ...reservationWriteShape,
  tapId: z.string(),
  tapKind: z.enum(["collection", "release"]),
  /** As it was before that write, because the cached list may no longer have it. */
  reservation: reservationSchema.extend({ product: storedProductSchema }),
  undoneAt: z.string(),
});
export type HoldUndoWrite = z.infer<typeof holdUndoWriteSchema>;

export const holdUndoKind: WriteKind<HoldUndoWrite> = {
  createRequest: ({ reservationId, product, date, tapId, undoneAt }) => ({
    method: "POST",
    url: `/reservations/${reservationId}/undo`,
    body: { product_id: product.id, date, at: undoneAt, tap_id: tapId } satisfies HoldUndoInput,
  }),
  responseSchema: collectionKind.responseSchema,
  predictLogChanges({ tapKind, posId, date, product, qty, undoneAt }) {
    const sale = { pos_id: posId, date, product_id: product.id, qty: -qty, at: undoneAt };
    return tapKind === "collection" ? getCollectionChanges(sale) : [];
  },
  listProducts: (write) => [write.product],
};
