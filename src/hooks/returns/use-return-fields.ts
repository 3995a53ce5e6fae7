import type { ReturnCount, ReturnFormDetail } from "@dawnstand/contract";
import { useEffect, useLayoutEffect, useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useAppStore } from "@/src/store/hooks";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { clearTypedText } from "@/src/store/typed-text";
import {
  type CountsByProductId,
  createCountResolver,
  getEnteredItems,
  joinCounts,
  getSavedCounts,
} from "@/src/utils/returns/return-counts";
import {
  getCountKey,
  getManualQuantities,
  type ReturnDraft,
  type ReturnFigure,
  setDraftFigure,
} from "@/src/utils/returns/return-draft";

export type ReturnFields = ReturnType<typeof useReturnFields>;

type RowKey = Pick<ReturnCount, "product_id" | "pos_id">;

function listChangedProductIds(previous: ReturnDraft["edits"], next: ReturnDraft["edits"]) {
  const removedIds = Object.keys(previous).filter((id) => !(id in next));
  return [...Object.keys(next).filter((id) => previous[id] !== next[id]), ...removedIds];
}

/**
 * Holds a return form's counts, which follow the stored draft. The result is stable and the caller
 * does not re-render on an edit: rows and totals subscribe through `control`.
 */
export function useReturnFields(form: ReturnFormDetail, isPrefilled: boolean, isByStand: boolean) {
  const store = useAppStore();
  const resolveCounts = useMemo(() => createCountResolver(form, isByStand), [form, isByStand]);
  // react-hook-form copies every value on each change, so it holds only the edited products.
  const base = useMemo(() => {
    const counts = resolveCounts({ isPrefilled, edits: {} });
    return { counts, items: form.items.map((item) => joinCounts(item, counts[item.product.id])) };
  }, [form.items, isPrefilled, resolveCounts]);
  const values = useMemo(() => {
    const { edits } = returnDraft.select(store.getState(), form.id);
    return { counts: resolveCounts({ isPrefilled, edits }, Object.keys(edits)) };
  }, [form.id, isPrefilled, resolveCounts, store]);
  const { control, getValues, setValue, reset } = useForm<{ counts: CountsByProductId }>({
    defaultValues: values,
  });

  useLayoutEffect(() => reset(values), [reset, values]);

  useEffect(() => {
    let { edits } = returnDraft.select(store.getState(), form.id);
    return store.subscribe(() => {
      const nextEdits = returnDraft.select(store.getState(), form.id).edits;
      if (nextEdits === edits) return;
      const [productId, ...otherIds] = listChangedProductIds(edits, nextEdits);
      edits = nextEdits;
      const draft = { isPrefilled, edits };
      if (productId === undefined || otherIds.length > 0)
        reset({ counts: resolveCounts(draft, Object.keys(edits)) });
      else setValue(`counts.${productId}`, resolveCounts(draft, [productId])[productId] ?? []);
    });
  }, [form.id, isPrefilled, reset, resolveCounts, setValue, store]);

  return useMemo(() => {
    const saved = getManualQuantities(getSavedCounts(form));
    function setFigure(rows: readonly RowKey[], figure: ReturnFigure | null) {
      store.dispatch(
        returnDraft.set((draft) => setDraftFigure(draft, saved, rows, figure), form.id),
      );
    }
    return {
      formId: form.id,
      control,
      base,
      getProductCounts: (productId: string) =>
        getValues("counts")[productId] ?? base.counts[productId] ?? [],
      listEnteredItems: () => getEnteredItems(base.items, getValues("counts")),
      setFigure,
      /** As `setFigure`, for a figure from outside the rows: it also replaces their typed text. */
      replaceFigure(rows: readonly RowKey[], figure: ReturnFigure | null) {
        const rowIds = rows.map((row) => getCountKey(row.product_id, row.pos_id));
        store.dispatch(clearTypedText(form.id, rowIds));
        setFigure(rows, figure);
      },
    };
  }, [base, control, form, getValues, store]);
}

/** Returns a product's counts at every point of sale. */
export function useProductCounts({ control, base }: ReturnFields, productId: string) {
  const editedCounts: ReturnCount[] | undefined = useWatch({
    control,
    name: `counts.${productId}`,
  });
  return editedCounts ?? base.counts[productId];
}

export function useEnteredItems({ control, base }: ReturnFields) {
  return getEnteredItems(base.items, useWatch({ control, name: "counts" }));
}
