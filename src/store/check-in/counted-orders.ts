import { createSelector } from "@reduxjs/toolkit";
import { ordersApi } from "@/src/api/orders";
import { isNotFound } from "@/src/api/request-failure";
import { selectStockEntries } from "../outbox/stock-entries";
import { updateSavedRecords } from "../outbox/writes";
import type { RootState, StartListening } from "../types";

const { getOrder } = ordersApi.endpoints;

/** The check-ins that the server has saved and that are still laid over the cached stock. */
export const selectSentCheckIns = createSelector([selectStockEntries], (entries) =>
  entries.flatMap(({ id, write, outcome }) =>
    write.kind === "check-in" && outcome.status === "sent" && outcome.checkIn
      ? { entryId: id, orderId: write.orderId, checkIn: outcome.checkIn }
      : [],
  ),
);

function listOrderCheckIns(state: RootState, orderId: string) {
  return selectSentCheckIns(state).filter((sent) => sent.orderId === orderId);
}

/** Moves a sent check-in with its order, and withdraws it when the order is deleted. */
export function startCountedOrderListeners(startListening: StartListening): void {
  startListening({
    matcher: getOrder.matchFulfilled,
    effect: async ({ payload: order }, listener) => {
      for (const { entryId, checkIn } of listOrderCheckIns(listener.getState(), order.id)) {
        const isEarlierRead = (order.counted_at ?? "") < (checkIn.countedAt ?? "");
        if (isEarlierRead || checkIn.posId === order.pos_id) continue;
        const changes = { checkIn: { ...checkIn, posId: order.pos_id } };
        await listener.dispatch(updateSavedRecords(entryId, () => changes));
      }
    },
  });

  startListening({
    matcher: getOrder.matchRejected,
    effect: async ({ meta, payload }, listener) => {
      if (!isNotFound(payload)) return;
      const changes = { checkIn: undefined, countConflicts: undefined };
      for (const { entryId } of listOrderCheckIns(listener.getState(), meta.arg.originalArgs)) {
        await listener.dispatch(updateSavedRecords(entryId, () => changes));
      }
    },
  });
}
