import {
  type ProductQuantity,
  type ReturnFormDetail,
  type ReturnFormItem,
  type ReturnLine,
  sumQuantitiesByProduct,
} from "@dawnstand/contract";
import { z } from "zod";

export const returnDraftSchema = z.object({
  /** When true, a product without a quantity of its own follows its unsold copies. */
  isPrefilled: z.boolean(),
  /** Quantities typed, stepped or scanned since the last save, by product id. */
  edits: z.record(z.string(), z.int()),
});

/** What the vendor has entered on a return form and the server does not have yet. */
type ReturnDraft = z.infer<typeof returnDraftSchema>;

export type QuantitiesByProductId = Record<string, number>;

export type EnteredItem = ReturnFormItem & ProductQuantity;

/** Lays the edits over the saved draft, and that over the unsold copies of a prefilled form. */
export function getFormQuantities(
  form: Pick<ReturnFormDetail, "items" | "return_lines">,
  { isPrefilled, edits }: ReturnDraft,
): QuantitiesByProductId {
  const savedQuantities = sumQuantitiesByProduct(form.return_lines);
  return Object.fromEntries(
    form.items.map(({ product: { id }, unsold }) => [
      id,
      edits[id] ?? savedQuantities.get(id) ?? (isPrefilled ? unsold : 0),
    ]),
  );
}

/** Keeps only the edits that `savedLines` lacks: those made while the save was in flight. */
export function removeSavedEdits(draft: ReturnDraft, savedLines: ReturnLine[]): ReturnDraft {
  const savedQuantities = sumQuantitiesByProduct(savedLines);
  const unsavedEdits = Object.entries(draft.edits).filter(
    ([productId, quantity]) => quantity !== (savedQuantities.get(productId) ?? 0),
  );
  return { isPrefilled: false, edits: Object.fromEntries(unsavedEdits) };
}

export function getEnteredItems(
  items: readonly ReturnFormItem[],
  quantities: QuantitiesByProductId,
): EnteredItem[] {
  return items.flatMap((item) => {
    const qty = quantities[item.product.id] ?? 0;
    return qty > 0 ? { ...item, qty } : [];
  });
}
