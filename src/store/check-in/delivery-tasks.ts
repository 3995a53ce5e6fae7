import type { Order, VendorTasks } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { ordersApi } from "@/src/api/orders";
import { isCheckedIn } from "@/src/utils/check-in/check-in-lines";
import { countShortCopies } from "@/src/utils/orders/delivered-quantities";
import { selectStockEntries } from "../outbox/stock-entries";
import type { RootState } from "../types";
import { selectLiveOrder } from "./live-order";

type DeliveryTasks = Pick<VendorTasks, "deliveries" | "shortages">;

const getOrderSelector = weakMapMemoize((id: string) => ordersApi.endpoints.getOrder.select(id));

// Memoised, because a selector runs on every action.
const applyCountedOrder = weakMapMemoize(
  (tasks: DeliveryTasks, order: Order, countedAt: string): DeliveryTasks => {
    const isOtherOrder = (task: { order_id: string }) => task.order_id !== order.id;
    const shortage = {
      order_id: order.id,
      order_number: order.number,
      delivered_at: order.delivered_at ?? countedAt,
      missing_count: countShortCopies(order),
    };
    const canClaim = shortage.missing_count > 0 && order.open_complaint_id === null;
    return {
      deliveries: isCheckedIn(order) ? tasks.deliveries.filter(isOtherOrder) : tasks.deliveries,
      shortages: [...tasks.shortages.filter(isOtherOrder), ...(canClaim ? [shortage] : [])],
    };
  },
);

/** Applies to `fetchedTasks` the check-ins that it does not include. */
export function selectDeliveryTasks(state: RootState, fetchedTasks: DeliveryTasks): DeliveryTasks {
  let tasks = fetchedTasks;
  for (const { write, outcome, createdAt } of selectStockEntries(state)) {
    if (write.kind !== "check-in") continue;
    const isListed = fetchedTasks.deliveries.some(({ order_id }) => order_id === write.orderId);
    if (outcome.status === "sent" && !isListed) continue;
    const order = getOrderSelector(write.orderId)(state).data;
    if (order) tasks = applyCountedOrder(tasks, selectLiveOrder(state, order), createdAt);
  }
  return tasks;
}
