import type { ReturnFormDetail } from "@dawnstand/contract";
import { useMemo } from "react";
import { useForm } from "react-hook-form";
import { useDraftActions } from "@/src/hooks/use-draft";
import { useAppStore } from "@/src/store/hooks";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { getFormQuantities, type QuantitiesByProductId } from "@/src/utils/returns/return-draft";

export type ReturnFields = ReturnType<typeof useReturnFields>;

/**
 * Holds a return form's quantities and persists each edit. The result is stable and the caller does
 * not re-render on an edit: rows and totals subscribe through `control`.
 */
export function useReturnFields(form: ReturnFormDetail, isPrefilled: boolean) {
  const store = useAppStore();
  const { setDraft } = useDraftActions(returnDraft, form.id);
  const values = useMemo(() => {
    const { edits } = returnDraft.select(store.getState(), form.id);
    return { quantities: getFormQuantities(form, { isPrefilled, edits }) };
  }, [form, isPrefilled, store]);
  const { control, getValues, setValue } = useForm<{
    quantities: QuantitiesByProductId;
  }>({
    values,
  });

  return useMemo(
    () => ({
      formId: form.id,
      control,
      getQuantities: () => getValues("quantities"),
      setQuantity: (productId: string, quantity: number) => {
        setValue(`quantities.${productId}`, quantity);
        setDraft((draft) => ({ ...draft, edits: { ...draft.edits, [productId]: quantity } }));
      },
    }),
    [control, form.id, getValues, setDraft, setValue],
  );
}
