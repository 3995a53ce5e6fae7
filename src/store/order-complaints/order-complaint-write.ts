import {
  orderComplaintSchema,
  type OrderComplaint,
  type OrderComplaintInput,
} from "@dawnstand/contract";
import { cacheOrderComplaint } from "@/src/api/order-complaints";
import { appendToReply } from "../messages/reply-draft";
import type { OnlineWrite, SavedWrite } from "../requests/online-write";
import type { AppThunk } from "../types";
import { complaintDraft } from "./complaint-draft";

function reconcileDraft({ record }: SavedWrite<OrderComplaint>): AppThunk {
  return (dispatch, getState) => {
    dispatch(cacheOrderComplaint(record));
    const text = complaintDraft.select(getState(), record.order_id)?.text.trim();
    // A complaint cannot be edited, so text that was corrected after sending moves to its reply box.
    if (text && text !== record.text) dispatch(appendToReply(record.id, text));
    dispatch(complaintDraft.clear(record.order_id));
  };
}

export const orderComplaintWrite: OnlineWrite<OrderComplaintInput, OrderComplaint> = {
  name: "order-complaint",
  createRequest: (body) => ({ url: "/order-complaints", method: "POST", body }),
  schema: orderComplaintSchema,
  getTags: () => ["Order", "OrderComplaint", "Tasks"],
  getRecordUrl: ({ id }) => `/order-complaints/${id}`,
  applySaved: reconcileDraft,
  describeSaved: (t) => t("orderComplaints.form.sent"),
  describeNotSaved: (t) => t("writes.notReceived.complaint"),
};
