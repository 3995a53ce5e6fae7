import type { LogChange } from "../daily-logs/figures.ts";
import { mergeCopies, subtractCopies } from "./copies.ts";
import type { DeliveryInput, DeliveryMark, RouteStop, StopDelivery } from "./schemas.ts";

export interface DeliveryEffect {
  delivery: StopDelivery;
  logChanges: LogChange[];
}

type MarkedStop = DeliveryMark & Pick<RouteStop, "product_ids">;
type TapResult = Omit<DeliveryMark, "counted_pos_id" | "counted_at" | "earlier_times">;

const NO_REASON = { reason: null, note: null, reason_at: null, reason_product_ids: [] };

const isBefore = (instant: string, other: string | null) =>
  other !== null && Date.parse(instant) < Date.parse(other);

function getReasonFields({ reason, note, reason_at, reason_product_ids }: DeliveryMark) {
  return { reason, note, reason_at, reason_product_ids };
}

/** A tap without a reason replaces the copies, and any reason that is older than it. */
function applyPlainTap(mark: DeliveryMark, productIds: string[], at: string): TapResult {
  const reasonFields = isBefore(at, mark.reason_at) ? getReasonFields(mark) : NO_REASON;
  return {
    ...reasonFields,
    marked_at: at,
    counted_product_ids: mergeCopies(productIds, reasonFields.reason_product_ids),
  };
}

/** A tap with a reason can only add copies. */
function applyReasonTap(
  mark: DeliveryMark,
  productIds: string[],
  at: string,
  { reason, note }: DeliveryInput,
): TapResult {
  return {
    ...(isBefore(at, mark.reason_at)
      ? getReasonFields(mark)
      : { reason: reason ?? "other", note: note || null, reason_at: at }),
    reason_product_ids: mergeCopies(mark.reason_product_ids, productIds),
    marked_at: mark.marked_at,
    counted_product_ids: mergeCopies(mark.counted_product_ids, productIds),
  };
}

function getDeliveryTimes(mark: DeliveryMark, countedIds: string[], at: string) {
  const { counted_at, earlier_times } = mark;
  const addedIds = new Set(subtractCopies(countedIds, mark.counted_product_ids));
  if (addedIds.size === 0 && mark.counted_pos_id !== null) return { counted_at, earlier_times };

  const earlierEntries = countedIds.flatMap((id) => {
    const time = earlier_times[id] ?? counted_at;
    return time === null || addedIds.has(id) ? [] : [[id, time] as const];
  });
  return { counted_at: at, earlier_times: Object.fromEntries(earlierEntries) };
}

function listLogChanges(pos_id: string, productIds: string[], copyCount: 1 | -1): LogChange[] {
  return productIds.map((product_id) => ({
    operation: "add",
    pos_id,
    product_id,
    subscription_delivered: copyCount,
  }));
}

/** Returns null when a later tap has already replaced the stop's copies. */
export function getDeliveryEffect(
  stop: MarkedStop,
  input: DeliveryInput,
  now: Date,
): DeliveryEffect | null {
  const tappedAt = input.at === undefined ? now : new Date(input.at);
  const at = (tappedAt < now ? tappedAt : now).toISOString();
  if (isBefore(at, stop.marked_at)) return null;

  const previousIds = stop.counted_product_ids;
  const tappedIds =
    input.product_ids ?? (input.delivered ? mergeCopies(stop.product_ids, previousIds) : []);
  const result =
    input.reason || input.note
      ? applyReasonTap(stop, tappedIds, at, input)
      : applyPlainTap(stop, input.delivered ? tappedIds : [], at);

  const countedIds = result.counted_product_ids;
  const isComplete = subtractCopies(stop.product_ids, countedIds).length === 0;
  // A stop without products has no copies to count, and can still be marked.
  const isCounted = countedIds.length > 0 || (isComplete && input.delivered);
  const delivered = isCounted && isComplete;
  const posId = stop.counted_pos_id ?? input.pos_id;
  const times = isCounted
    ? getDeliveryTimes(stop, countedIds, at)
    : { counted_at: null, earlier_times: {} };
  return {
    delivery: {
      ...result,
      ...times,
      counted_pos_id: isCounted ? posId : null,
      delivered,
      delivered_at: delivered ? times.counted_at : null,
    },
    logChanges: [
      ...listLogChanges(posId, subtractCopies(previousIds, countedIds), -1),
      ...listLogChanges(posId, subtractCopies(countedIds, previousIds), 1),
    ],
  };
}
