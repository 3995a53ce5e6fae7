import type { ReleaseInput } from "@dawnstand/contract";
import { z } from "zod";
import { reservationResponseSchema, reservationWriteShape } from "./reservation";
import type { WriteKind } from "./write-kind";

export const releaseWriteSchema = z.object({
  kind: z.literal("release"),
  ...reservationWriteShape,
  tapId: z.string().optional(),
  /** "edition" releases `product` alone, and "reservation" ends the whole reservation. */
  extent: z.enum(["edition", "reservation"]),
});
export type ReleaseWrite = z.infer<typeof releaseWriteSchema>;

export const releaseKind: WriteKind<ReleaseWrite> = {
  createRequest: ({ reservationId, product, extent, tapId }) => ({
    method: "POST",
    url: `/reservations/${reservationId}/release`,
    body: (extent === "edition"
      ? { product_id: product.id, tap_id: tapId }
      : {}) satisfies ReleaseInput,
  }),
  responseSchema: reservationResponseSchema,
  predictLogChanges: () => [],
  listProducts: (write) => [write.product],
};
