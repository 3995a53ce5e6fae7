import type { ReturnFormDetail } from "@dawnstand/contract";
import { useState } from "react";
import { returnFormsApi } from "@/src/api/return-forms";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useAppStore } from "@/src/store/hooks";
import { returnWrite } from "@/src/store/returns/return-write";
import type { EnteredItem } from "@/src/utils/returns/return-draft";

type SaveAction = "draft" | "submit";

export function useReturnSave(form: ReturnFormDetail, enteredItems: EnteredItem[]) {
  const store = useAppStore();
  const write = useOnlineWrite(returnWrite, form.id);
  const [lastAction, setLastAction] = useState<SaveAction>("draft");

  function saveReturn(action: SaveAction) {
    setLastAction(action);
    const selectForm = returnFormsApi.endpoints.getReturnForm.select(form.id);
    return write.submit(() => ({
      // An earlier save may have created the return since the last render.
      id: (selectForm(store.getState()).data ?? form).return_id,
      form_id: form.id,
      lines: enteredItems.map(({ product, qty }) => ({ product_id: product.id, qty })),
      submit: action === "submit",
    }));
  }

  const { isSaving, isOffline, failure } = write;
  return { saveReturn, lastAction, isSaving, isOffline, failure };
}
