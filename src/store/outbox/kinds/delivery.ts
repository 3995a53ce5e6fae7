import { getDeliveryEffect, type DeliveryEffect, type DeliveryInput } from "@dawnstand/contract";
import { z } from "zod";
import { storedDeliverySchema, storedProductSchema, storedRowsSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

export const deliveryWriteSchema = z.object({
  kind: z.literal("delivery"),
  ...writeTargetShape,
  delivered: z.boolean(),
  tappedAt: z.string(),
  /** The stop as the vendor saw it before the tap. */
  stop: storedDeliverySchema.extend({
    id: z.string(),
    product_ids: z.array(z.string()),
    subscriber: z.object({ name: z.string(), address: z.string() }),
  }),
  products: z.array(storedProductSchema),
});
export type DeliveryWrite = z.infer<typeof deliveryWriteSchema>;

function createInput({ delivered, posId, tappedAt }: DeliveryWrite): DeliveryInput {
  return { delivered, pos_id: posId, at: tappedAt };
}

/** Predicts what the server will do when `write` reaches `stop`. */
export function predictDelivery(write: DeliveryWrite, stop = write.stop): DeliveryEffect | null {
  return getDeliveryEffect(stop, createInput(write), new Date(write.tappedAt));
}

export const deliveryKind: WriteKind<DeliveryWrite> = {
  createRequest: (write) => ({
    method: "PUT",
    url: `/route-stops/${write.stop.id}/delivery`,
    body: createInput(write),
  }),
  responseSchema: storedDeliverySchema
    .extend({ daily_logs: storedRowsSchema })
    .transform(({ daily_logs, ...delivery }) => ({ rows: daily_logs, delivery })),
  predictLogChanges: (write) => predictDelivery(write)?.logChanges ?? [],
  listProducts: (write) => write.products,
};
