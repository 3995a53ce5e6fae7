import { orderSchema, type Order } from "@dawnstand/contract";
import { noContentSchema } from "@/src/api/http-client";
import { cacheOrder } from "@/src/api/orders";
import type { OnlineWrite } from "../requests/online-write";

// A refusal refetches too, so that the vendor sees the state that caused it.

export const orderCancellationWrite: OnlineWrite<string, Order> = {
  name: "order-cancellation",
  createRequest: (id) => ({ url: `/orders/${id}/cancel`, method: "POST" }),
  schema: orderSchema,
  getTags: () => ["Order", "Suggestion", "Tasks"],
  applySaved:
    ({ record }) =>
    (dispatch) =>
      dispatch(cacheOrder(record)),
  describeSaved: (t, { record }) => t("orders.cancel.done", { number: record.number }),
  describeNotSaved: (t) => t("writes.notReceived.cancellation"),
};

export const orderDeletionWrite: OnlineWrite<string, null> = {
  name: "order-deletion",
  createRequest: (id) => ({ url: `/orders/${id}`, method: "DELETE" }),
  schema: noContentSchema,
  getTags: (response) => (response === undefined ? ["Order"] : [{ type: "Order", id: "list" }]),
  describeSaved: (t) => t("orders.draft.deleted"),
  describeNotSaved: (t) => t("writes.notReceived.deletion"),
};
