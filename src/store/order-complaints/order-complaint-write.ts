import {
  orderComplaintSchema,
  type OrderComplaint,
  type OrderComplaintInput,
} from "@dawnstand/contract";
import { cacheOrderComplaint } from "@/src/api/order-complaints";
import type { OnlineWrite } from "../requests/online-write";

export const orderComplaintWrite: OnlineWrite<OrderComplaintInput, OrderComplaint> = {
  name: "order-complaint",
  createRequest: (body) => ({ url: "/order-complaints", method: "POST", body }),
  schema: orderComplaintSchema,
  getTags: () => ["Order", "OrderComplaint", "Tasks"],
  getRecordUrl: ({ id }) => `/order-complaints/${id}`,
  applySaved:
    ({ record }) =>
    (dispatch) =>
      dispatch(cacheOrderComplaint(record)),
  describeSaved: (t) => t("orderComplaints.form.sent"),
  describeNotSaved: (t) => t("writes.notReceived.complaint"),
};
