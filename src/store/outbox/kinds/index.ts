import { z } from "zod";
import { adjustmentKind, adjustmentWriteSchema } from "./adjustment";
import { checkInKind, checkInWriteSchema } from "./check-in";
import { collectionKind, collectionWriteSchema } from "./collection";
import { deliveryKind, deliveryWriteSchema } from "./delivery";
import { holdUndoKind, holdUndoWriteSchema } from "./hold-undo";
import { releaseKind, releaseWriteSchema } from "./release";
import { reservationKind, reservationWriteSchema } from "./reservation";
import { saleKind, saleWriteSchema } from "./sale";
import { saveKind, saveWriteSchema } from "./save";
import type { WriteKind } from "./write-kind";

export const outboxWriteSchema = z.discriminatedUnion("kind", [
  saveWriteSchema,
  saleWriteSchema,
  deliveryWriteSchema,
  checkInWriteSchema,
  adjustmentWriteSchema,
  reservationWriteSchema,
  collectionWriteSchema,
  releaseWriteSchema,
  holdUndoWriteSchema,
]);
export type OutboxWrite = z.infer<typeof outboxWriteSchema>;

const WRITE_KINDS: { [Write in OutboxWrite as Write["kind"]]: WriteKind<Write> } = {
  save: saveKind,
  sale: saleKind,
  delivery: deliveryKind,
  "check-in": checkInKind,
  adjustment: adjustmentKind,
  reservation: reservationKind,
  collection: collectionKind,
  release: releaseKind,
  "hold-undo": holdUndoKind,
};

export function getWriteKind(write: OutboxWrite): WriteKind<OutboxWrite> {
  return WRITE_KINDS[write.kind];
}

export const predictLogChanges = (write: OutboxWrite) =>
  getWriteKind(write).predictLogChanges(write);

export const listProducts = (write: OutboxWrite) => getWriteKind(write).listProducts(write);

export const isStockWrite = ({ kind }: OutboxWrite) => kind === "check-in" || kind === "adjustment";

export type HoldWrite = Extract<OutboxWrite, { reservationId: string }>;

export const isHoldWrite = (write: OutboxWrite): write is HoldWrite => "reservationId" in write;
