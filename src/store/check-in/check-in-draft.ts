import { getToday, type Order, type OrderLine } from "@dawnstand/contract";
import { z } from "zod";
import {
  applyLineCounts,
  listKeyedLines,
  sumReceivedCopies,
} from "@/src/utils/check-in/check-in-lines";
import { getListedQuantity } from "@/src/utils/orders/delivered-quantities";
import { readClock } from "../clock";
import { defineDraft } from "../drafts";
import type { CheckedLine, CheckInWrite } from "../outbox/kinds/check-in";
import { queueWrites } from "../outbox/writes";
import { clearTypedText } from "../typed-text";
import type { AppThunk, RootState } from "../types";
import { selectLiveOrder } from "./live-order";

/** Keeps a request below `LIMITS.requestBodyBytes`. */
const LINES_PER_WRITE = 1000;

/** `count` is null where the vendor cleared it. `seenQty` is the line's figure before the first edit. */
const editSchema = z.object({ count: z.int().nullable(), seenQty: z.int() });

/** One for each order id, by line key. */
export const checkInDraft = defineDraft("check-in", z.record(z.string(), editSchema), {});

export const getCheckInFormId = (orderId: string) => `check-in/${orderId}`;

export function setLineCount(line: OrderLine, key: string, count: number | null): AppThunk {
  return checkInDraft.set((edits) => {
    const seenQty = edits[key]?.seenQty ?? line.counted_qty ?? getListedQuantity(line);
    return { ...edits, [key]: { count, seenQty } };
  }, line.order_id);
}

function createWrites(state: RootState, fetchedOrder: Order): CheckInWrite[] {
  const order = selectLiveOrder(state, fetchedOrder);
  const edits = checkInDraft.select(state, order.id);
  const lines = listKeyedLines(order)
    .filter(({ key, line }) => key in edits || line.counted_qty === null)
    .map(({ key, line }): CheckedLine => {
      const listedQty = getListedQuantity(line);
      const { count = null, seenQty = listedQty } = edits[key] ?? {};
      return {
        key,
        line_id: line.id,
        product: line.product,
        counted_qty: count ?? listedQty,
        expected_qty: seenQty,
        isEntered: count !== null,
      };
    });

  const receivedCounts = sumReceivedCopies(applyLineCounts(order, lines));
  return Array.from({ length: Math.ceil(lines.length / LINES_PER_WRITE) }, (_, index) => ({
    kind: "check-in",
    posId: order.pos_id,
    date: getToday(readClock(state)),
    orderId: order.id,
    orderNumber: order.number,
    lines: lines.slice(index * LINES_PER_WRITE, (index + 1) * LINES_PER_WRITE),
    receivedCounts,
  }));
}

/**
 * Queues the entered counts, and the distributor's figure for each line without a count. Resolves to
 * the order as counted, or to null if storage failed.
 */
export function finishCheckIn(fetchedOrder: Order): AppThunk<Promise<Order | null>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(queueWrites((state) => createWrites(state, fetchedOrder))))) return null;
    dispatch(checkInDraft.clear(fetchedOrder.id));
    dispatch(clearTypedText(getCheckInFormId(fetchedOrder.id)));
    return selectLiveOrder(getState(), fetchedOrder);
  };
}
