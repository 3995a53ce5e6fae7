import { type ReturnCount, returnCountSchema } from "@dawnstand/contract";
import { z } from "zod";

const figureSchema = z.object({ qty: z.int(), source: returnCountSchema.shape.source });
export type ReturnFigure = z.infer<typeof figureSchema>;

const editSchema = z.object({
  posId: z.string().nullable(),
  /** Null removes the figure. */
  figure: figureSchema.nullable(),
  /** The saved manual count that this edit replaces. */
  baseQty: z.int().optional(),
});
export type ReturnEdit = z.infer<typeof editSchema>;

/** The first release stored a bare quantity for each product. */
const bareQuantitySchema = z
  .int()
  .transform((qty): ReturnEdit[] => [{ posId: null, figure: { qty, source: null } }]);

export const returnDraftSchema = z.object({
  /** When true, a row without a manual count follows its unsold copies. */
  isPrefilled: z.boolean(),
  /** By product id, one for each point of sale. */
  edits: z.record(z.string(), z.union([z.array(editSchema), bareQuantitySchema])),
});

/** What the vendor has entered on a return form and the server does not have yet. */
export type ReturnDraft = z.infer<typeof returnDraftSchema>;

/** Manual counts by `getCountKey`: the fields that a merge compares. */
export type ManualQuantities = Record<string, number | undefined>;

export function getCountKey(productId: string, posId: string | null): string {
  return `${productId}/${posId ?? ""}`;
}

export function parseCountKey(key: string): { productId: string; posId: string | null } {
  const [productId = "", posId] = key.split("/");
  return { productId, posId: posId || null };
}

export function isManual({ source }: ReturnFigure): boolean {
  return source !== "filled";
}

/** Filled figures are left out, so that any phone's count replaces one without a conflict. */
export function getManualQuantities(counts: readonly ReturnCount[]): ManualQuantities {
  return Object.fromEntries(
    counts
      .filter(isManual)
      .map((count) => [getCountKey(count.product_id, count.pos_id), count.qty]),
  );
}

/** Gives each of `rows` the same `figure`. */
export function setDraftFigure(
  draft: ReturnDraft,
  saved: ManualQuantities,
  rows: readonly Pick<ReturnCount, "product_id" | "pos_id">[],
  figure: ReturnFigure | null,
): ReturnDraft {
  const edits = { ...draft.edits };
  for (const { product_id: productId, pos_id: posId } of rows) {
    const productEdits = edits[productId] ?? [];
    const previous = productEdits.find((edit) => edit.posId === posId);
    const baseQty = previous ? previous.baseQty : saved[getCountKey(productId, posId)];
    edits[productId] = [
      ...productEdits.filter((edit) => edit !== previous),
      { posId, figure, baseQty },
    ];
  }
  return { ...draft, edits };
}

/** Returns `saved` as the edits found it (`base`) and as they leave it (`fields`). */
export function compareDraft(draft: ReturnDraft, saved: ManualQuantities) {
  const base = { ...saved };
  const fields = { ...saved };
  let isBaseStale = false;
  for (const [productId, productEdits] of Object.entries(draft.edits)) {
    for (const { posId, figure, baseQty } of productEdits) {
      const key = getCountKey(productId, posId);
      base[key] = baseQty;
      fields[key] = getManualQuantity(figure);
      isBaseStale ||= baseQty !== saved[key];
    }
  }
  return { base, fields, isBaseStale };
}

function getManualQuantity(figure: ReturnFigure | null): number | undefined {
  return figure && isManual(figure) ? figure.qty : undefined;
}

/** Makes `base` the base of every edit, and drops the edits for which `isSettled` is true. */
export function rebaseDraft(
  draft: ReturnDraft,
  base: ManualQuantities,
  isSettled: (key: string, qty: number | undefined) => boolean,
): ReturnDraft {
  const entries = Object.entries(draft.edits).flatMap(([productId, productEdits]) => {
    const openEdits = productEdits.flatMap((edit) => {
      const key = getCountKey(productId, edit.posId);
      return isSettled(key, getManualQuantity(edit.figure)) ? [] : { ...edit, baseQty: base[key] };
    });
    return openEdits.length > 0 ? [[productId, openEdits] as const] : [];
  });
  return { ...draft, edits: Object.fromEntries(entries) };
}

/** Keeps only the edits that `savedCounts` lacks: those made while the save was in flight. */
export function removeSavedEdits(draft: ReturnDraft, savedCounts: ReturnCount[]): ReturnDraft {
  const saved = getManualQuantities(savedCounts);
  return { ...rebaseDraft(draft, saved, (key, qty) => qty === saved[key]), isPrefilled: false };
}

interface UnsentEdit {
  productId: string;
  posId: string | null;
  qty: number;
  submittedQty: number;
}

/** Lists the edits whose quantity differs from that in `submittedCounts`. */
export function listUnsentEdits(draft: ReturnDraft, submittedCounts: ReturnCount[]): UnsentEdit[] {
  const submitted = new Map(
    submittedCounts.map((count) => [getCountKey(count.product_id, count.pos_id), count.qty]),
  );
  return Object.entries(draft.edits).flatMap(([productId, productEdits]) =>
    productEdits.flatMap(({ posId, figure }) => {
      const submittedQty = submitted.get(getCountKey(productId, posId)) ?? 0;
      if (!figure || figure.qty === submittedQty) return [];
      return { productId, posId, qty: figure.qty, submittedQty };
    }),
  );
}
