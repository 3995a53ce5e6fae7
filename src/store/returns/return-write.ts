import {
  vendorReturnSchema,
  type KeptCopiesInput,
  type ReturnUpdate,
  type VendorReturn,
} from "@dawnstand/contract";
import { noContentSchema } from "@/src/api/http-client";
import { returnFormsApi } from "@/src/api/return-forms";
import { returnsApi } from "@/src/api/returns";
import {
  getManualQuantities,
  listUnsentEdits,
  rebaseDraft,
  removeSavedEdits,
} from "@/src/utils/returns/return-draft";
import type { OnlineWrite } from "../requests/online-write";
import type { AppThunk } from "../types";
import { clearReturnDraft, returnDraft } from "./return-drafts";

/** A null `id` creates the return. */
type ReturnSave = ReturnUpdate & { id: string | null };

/** A null `record` means that the form has no return. */
export function cacheFormReturn(formId: string, record: VendorReturn | null) {
  return returnFormsApi.util.updateQueryData("getReturnForm", formId, (form) => {
    form.return_id = record?.id ?? null;
    form.return_state = record?.state ?? null;
    form.return_version = record?.version ?? null;
    form.return_lines = record?.lines ?? [];
    form.return_counts = record?.counts ?? [];
  });
}

function cacheReturn(record: VendorReturn): AppThunk {
  return (dispatch) => {
    dispatch(
      returnsApi.util.upsertQueryEntries([
        { endpointName: "getReturn", arg: record.id, value: record },
      ]),
    );
    dispatch(cacheFormReturn(record.form_id, record));
  };
}

/** Its id is the return form's. */
export const returnWrite: OnlineWrite<ReturnSave, VendorReturn> = {
  name: "return",
  createRequest: ({ id, ...body }) =>
    id === null
      ? { url: "/returns", method: "POST", body }
      : { url: `/returns/${id}`, method: "PUT", body },
  schema: vendorReturnSchema,
  // These also apply to a refusal, so a changed cap or deadline reaches the form.
  getTags: () => ["Return", "ReturnForm", "Stock", "Tasks"],
  getRecordUrl: ({ id }) => `/returns/${id}`,
  applySaved:
    ({ written, record }) =>
    (dispatch, getState) => {
      dispatch(cacheReturn(record));
      const { form_id: formId, state, counts } = record;
      const draft = removeSavedEdits(returnDraft.select(getState(), formId), written.counts);
      const isFinished = state !== "draft" && listUnsentEdits(draft, counts).length === 0;
      dispatch(isFinished ? clearReturnDraft(formId) : returnDraft.set(draft, formId));
    },
  describeSaved: (t, { record }) =>
    t(record.state === "draft" ? "returns.form.draftSaved" : "returns.form.submitted"),
  describeNotSaved: (t) => t("writes.notReceived.return"),
};

/** Its input and its id are the return's id. */
export const returnDeletionWrite: OnlineWrite<string, null> = {
  name: "return-deletion",
  createRequest: (id) => ({ url: `/returns/${id}`, method: "DELETE" }),
  schema: noContentSchema,
  getTags: () => ["Return", "ReturnForm"],
  describeSaved: (t) => t("orders.draft.deleted"),
  describeNotSaved: (t) => t("writes.notReceived.deletion"),
};

export const keptCopiesWrite: OnlineWrite<KeptCopiesInput & { id: string }, VendorReturn> = {
  name: "kept-copies",
  createRequest: ({ id, ...body }) => ({ url: `/returns/${id}/kept-copies`, method: "PUT", body }),
  schema: vendorReturnSchema,
  getTags: () => ["Return", "ReturnForm", "Stock"],
  getRecordUrl: ({ id }) => `/returns/${id}`,
  applySaved: ({ record }) => cacheReturn(record),
};

/** Bases the draft on `stored`, whose counts replace the edits of `incomingKeys`. */
export function rebaseReturnDraft(stored: VendorReturn, incomingKeys: string[]): AppThunk {
  return (dispatch) => {
    const keys = new Set(incomingKeys);
    const base = getManualQuantities(stored.counts);
    dispatch(cacheReturn(stored));
    dispatch(
      returnDraft.set((draft) => rebaseDraft(draft, base, (key) => keys.has(key)), stored.form_id),
    );
  };
}
