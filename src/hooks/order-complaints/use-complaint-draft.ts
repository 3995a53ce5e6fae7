import type { Order } from "@dawnstand/contract";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useDraftActions, useDraftSelector } from "@/src/hooks/use-draft";
import { useAppStore } from "@/src/store/hooks";
import { complaintDraft, type ComplaintValues } from "@/src/store/order-complaints/complaint-draft";

/** Keeps the complaint form's values on the phone while they differ from `defaults`. */
export function useComplaintDraft(order: Order, defaults: ComplaintValues) {
  const store = useAppStore();
  const { setDraft, clearDraft } = useDraftActions(complaintDraft, order.id);
  const hasDraft = useDraftSelector(complaintDraft, order.id, (draft) => draft !== null);
  const [restoredDraft] = useState(() => complaintDraft.select(store.getState(), order.id));

  function storeValues({ reason, line_ids, text }: ComplaintValues) {
    const isUnchanged =
      reason === defaults.reason &&
      text === defaults.text &&
      shallowEqual(line_ids, defaults.line_ids);
    if (isUnchanged) clearDraft();
    else setDraft({ reason, line_ids: [...line_ids], text });
  }

  const values = restoredDraft ?? defaults;
  // The back office may have removed a line that the draft marks.
  const lineIds = values.line_ids.filter((id) => order.lines.some((line) => line.id === id));
  return { initialValues: { ...values, line_ids: lineIds }, hasDraft, storeValues, clearDraft };
}
