import type { ReservationInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedProductSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

/** What every write about a reservation stores. */
export const reservationWriteShape = {
  ...writeTargetShape,
  reservationId: z.string(),
  customer: z.string(),
  product: storedProductSchema,
  qty: z.number(),
};

/** Keeps nothing: such a write is laid over the cached list until a read includes it. */
export const reservationResponseSchema = z
  .object({ id: z.string() })
  .transform(() => ({ rows: [] }));

export const reservationWriteSchema = z.object({
  kind: z.literal("reservation"),
  ...reservationWriteShape,
  phone: z.string().nullable(),
  isEveryEdition: z.boolean(),
  /** The editions after `product` that the phone knew it to cover. */
  laterEditions: z.array(storedProductSchema),
});
export type ReservationWrite = z.infer<typeof reservationWriteSchema>;

export function createReservationInput(write: ReservationWrite): Required<ReservationInput> {
  return {
    id: write.reservationId,
    pos_id: write.posId,
    product_id: write.product.id,
    customer: write.customer,
    phone: write.phone,
    qty: write.qty,
    every_edition: write.isEveryEdition,
    start_date: write.date,
  };
}

export const reservationKind: WriteKind<ReservationWrite> = {
  createRequest: (write) => ({
    method: "POST",
    url: "/reservations",
    body: createReservationInput(write),
  }),
  responseSchema: reservationResponseSchema,
  predictLogChanges: () => [],
  listProducts: (write) => [write.product, ...write.laterEditions],
};
