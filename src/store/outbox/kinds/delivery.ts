import {
  figureVersionSchema,
  getDeliveryEffect,
  missReasonSchema,
  type DeliveryEffect,
  type DeliveryInput,
} from "@dawnstand/contract";
import { z } from "zod";
import { storedDeliverySchema, storedProductSchema, storedRowsSchema } from "../saved-records";
import { writeTargetShape, type WriteKind } from "./write-kind";

const idsSchema = z.array(z.string());

export const deliveryWriteSchema = z.object({
  kind: z.literal("delivery"),
  ...writeTargetShape,
  delivered: z.boolean(),
  tappedAt: z.string(),
  /** The stop as the vendor saw it before the tap. */
  stop: storedDeliverySchema.extend({
    id: z.string(),
    product_ids: idsSchema,
    subscriber: z.object({ name: z.string(), address: z.string() }),
  }),
  products: z.array(storedProductSchema),
  // An entry of format 1 has none of the following, which `DeliveryInput` describes.
  subscriberId: z.string().optional(),
  productIds: idsSchema.optional(),
  reason: missReasonSchema.nullish(),
  note: z.string().nullish(),
  shownStops: z
    .array(z.object({ id: z.string(), seq: z.number(), product_ids: idsSchema }))
    .optional(),
});
export type DeliveryWrite = z.infer<typeof deliveryWriteSchema>;

function createInput(write: DeliveryWrite): DeliveryInput {
  return {
    delivered: write.delivered,
    pos_id: write.posId,
    at: write.tappedAt,
    date: write.date,
    subscriber_id: write.subscriberId,
    product_ids: write.productIds,
    reason: write.reason,
    note: write.note,
    shown_stops: write.shownStops,
  };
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
    .extend({ daily_logs: storedRowsSchema, figure_version: figureVersionSchema })
    .transform(({ daily_logs, figure_version, ...delivery }) => ({
      rows: daily_logs,
      delivery,
      figureVersion: figure_version,
    })),
  predictLogChanges: (write) => predictDelivery(write)?.logChanges ?? [],
  listProducts: (write) => write.products,
};
