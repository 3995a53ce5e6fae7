import { multiplyAmount, type ReturnForm, sumAmounts } from "@dawnstand/contract";

/** Returns `form` without the unsold copies that an open form with an earlier deadline also takes. */
export function removeFormOverlap(form: ReturnForm): ReturnForm {
  if (!form.overlap) return form;
  const { product_ids, unsold_count, unsold_value } = form.overlap;
  const overlapIds = new Set(product_ids);
  return {
    ...form,
    unsold_count: form.unsold_count - unsold_count,
    unsold_value: sumAmounts([form.unsold_value, multiplyAmount(unsold_value, -1)]),
    holdings: form.holdings.filter((holding) => !overlapIds.has(holding.product_id)),
  };
}
