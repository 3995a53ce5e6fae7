import { checkReturnEditable, type ReturnFormDetail } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSaveReturnMutation } from "@/src/api/returns";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useDraftActions } from "@/src/hooks/use-draft";
import { useToast } from "@/src/hooks/use-toast";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { type EnteredItem, removeSavedEdits } from "@/src/utils/returns/return-draft";

type SaveAction = "draft" | "submit";

export function useReturnSave(form: ReturnFormDetail, enteredItems: EnteredItem[]) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveReturnMutation] = useSaveReturnMutation();
  const write = useOnlineWrite(saveReturnMutation, `return:${form.id}`);
  const { setDraft, clearDraft } = useDraftActions(returnDraft, form.id);
  const [lastAction, setLastAction] = useState<SaveAction>("draft");

  async function saveReturn(action: SaveAction) {
    setLastAction(action);
    const input = {
      form_id: form.id,
      lines: enteredItems.map(({ product, qty }) => ({ product_id: product.id, qty })),
      submit: action === "submit",
    };
    let outcome = await write.submit({ ...input, id: form.return_id });
    if (outcome.status === "already_saved" && !checkReturnEditable(outcome.record.state)) {
      // An earlier save went through although its response was lost. This input replaces it.
      outcome = await write.submit({ ...input, id: outcome.record.id });
    }
    if (outcome.status === "failed" || outcome.status === "ignored") return;

    const { record } = outcome;
    if (record.state === "draft") {
      setDraft((draft) => removeSavedEdits(draft, record.lines));
      showToast({ message: t("returns.form.draftSaved") });
      return;
    }
    clearDraft();
    if (outcome.status === "saved") showToast({ message: t("returns.form.submitted") });
    else showToast({ tone: "amber", message: t("returns.form.alreadySubmitted") });
  }

  const { isSaving, isOffline, failure } = write;
  return { saveReturn, lastAction, isSaving, isOffline, failure };
}
