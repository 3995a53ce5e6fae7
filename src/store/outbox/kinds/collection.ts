import { getCollectionChanges, type CollectionInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedRowsSchema } from "../saved-records";
import { reservationWriteShape } from "./reservation";
import type { WriteKind } from "./write-kind";

export const collectionWriteSchema = z.object({
  kind: z.literal("collection"),
  ...reservationWriteShape,
  tapId: z.string(),
  tappedAt: z.string(),
});
export type CollectionWrite = z.infer<typeof collectionWriteSchema>;

export const collectionKind: WriteKind<CollectionWrite> = {
  createRequest: ({ reservationId, product, date, tapId, tappedAt }) => ({
    method: "POST",
    url: `/reservations/${reservationId}/collect`,
    body: { product_id: product.id, date, at: tappedAt, tap_id: tapId } satisfies CollectionInput,
  }),
  responseSchema: z
    .object({ daily_logs: storedRowsSchema })
    .transform(({ daily_logs }) => ({ rows: daily_logs })),
  predictLogChanges: ({ posId, date, product, qty, tappedAt }) =>
    getCollectionChanges({ pos_id: posId, date, product_id: product.id, qty, at: tappedAt }),
  listProducts: (write) => [write.product],
};
