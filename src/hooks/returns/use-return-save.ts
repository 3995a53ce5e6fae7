import {
  checkReturnEditable,
  groupReturnCounts,
  type ReturnFormDetail,
  UNKNOWN_VERSION,
} from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { returnFormsApi } from "@/src/api/return-forms";
import { useVersionedSave } from "@/src/hooks/requests/use-versioned-save";
import { useAppStore } from "@/src/store/hooks";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { rebaseReturnDraft, returnWrite } from "@/src/store/returns/return-write";
import { describeReturnRow } from "@/src/utils/returns/describe-return-row";
import { createCountResolver, getSavedCounts } from "@/src/utils/returns/return-counts";
import { compareDraft, getManualQuantities, parseCountKey } from "@/src/utils/returns/return-draft";
import type { ReturnStand } from "./use-return-stands";

type SaveAction = "draft" | "submit";

export function useReturnSave(form: ReturnFormDetail, stands: readonly ReturnStand[]) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [lastAction, setLastAction] = useState<SaveAction>("draft");
  const isByStand = stands.some((stand) => stand.posId);

  /** A save or a merge may have changed the return since this render. The items stay those shown. */
  function readState() {
    const state = store.getState();
    const cachedForm = returnFormsApi.endpoints.getReturnForm.select(form.id)(state).data;
    const currentForm = { ...(cachedForm ?? form), items: form.items };
    const draft = returnDraft.select(state, form.id);
    const edit = compareDraft(draft, getManualQuantities(getSavedCounts(currentForm)));
    return { currentForm, draft, edit };
  }

  function describeRow(key: string): string {
    const { productId, posId } = parseCountKey(key);
    const product = form.items.find((item) => item.product.id === productId)?.product;
    const stand = isByStand ? stands.find((candidate) => candidate.posId === posId) : undefined;
    return describeReturnRow(t, product, stand?.name);
  }

  const write = useVersionedSave(returnWrite, form.id, {
    getFields: (record) => getManualQuantities(record.counts),
    readEdit: () => readState().edit,
    rebase: (stored, incomingKeys) => store.dispatch(rebaseReturnDraft(stored, incomingKeys)),
    describeConflict: (key, stored) => ({
      label: describeRow(key),
      mine: t("common.copyCount", { count: readState().edit.fields[key] ?? 0 }),
      theirs: t("common.copyCount", { count: getManualQuantities(stored.counts)[key] ?? 0 }),
    }),
  });

  function buildInput(action: SaveAction) {
    const { currentForm, draft, edit } = readState();
    if (checkReturnEditable(currentForm.return_state)) return null;
    const counts = Object.values(createCountResolver(currentForm, isByStand)(draft)).flat();
    return {
      id: currentForm.return_id,
      form_id: form.id,
      // A refetch may have brought another count of an edited row. The refusal starts the merge.
      version: edit.isBaseStale ? UNKNOWN_VERSION : (currentForm.return_version ?? UNKNOWN_VERSION),
      lines: [],
      count_groups: groupReturnCounts(counts),
      submit: action === "submit",
    };
  }

  function saveReturn(action: SaveAction) {
    setLastAction(action);
    return write.submit(() => buildInput(action));
  }

  const { isSaving, isOffline, failure, conflictPrompt } = write;
  return { saveReturn, lastAction, isSaving, isOffline, failure, conflictPrompt };
}
