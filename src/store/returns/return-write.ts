import { vendorReturnSchema, type ReturnInput, type VendorReturn } from "@dawnstand/contract";
import { returnFormsApi } from "@/src/api/return-forms";
import { returnsApi } from "@/src/api/returns";
import { removeSavedEdits } from "@/src/utils/returns/return-draft";
import type { OnlineWrite } from "../requests/online-write";
import type { AppThunk } from "../types";
import { returnDraft } from "./return-drafts";

/** A null `id` creates the return. */
type ReturnSave = ReturnInput & { id: string | null };

function cacheReturn(record: VendorReturn): AppThunk {
  return (dispatch) => {
    dispatch(
      returnsApi.util.upsertQueryEntries([
        { endpointName: "getReturn", arg: record.id, value: record },
      ]),
    );
    dispatch(
      returnFormsApi.util.updateQueryData("getReturnForm", record.form_id, (form) => {
        form.return_id = record.id;
        form.return_state = record.state;
        form.return_lines = record.lines;
      }),
    );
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
    (dispatch) => {
      dispatch(cacheReturn(record));
      if (record.state !== "draft") dispatch(returnDraft.clear(record.form_id));
      else
        dispatch(
          returnDraft.set((draft) => removeSavedEdits(draft, written.lines), record.form_id),
        );
    },
  describeSaved: (t, { record }) =>
    t(record.state === "draft" ? "returns.form.draftSaved" : "returns.form.submitted"),
  describeNotSaved: (t) => t("writes.notReceived.return"),
};
