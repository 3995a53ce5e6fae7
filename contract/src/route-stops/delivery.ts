import type { LogChange } from "../daily-logs/figures.ts";
import type { DeliveryInput, RouteStop, StopDelivery } from "./schemas.ts";

export interface DeliveryEffect {
  delivery: StopDelivery;
  logChanges: LogChange[];
}

function countCopies(delivery: StopDelivery, copyCount: 1 | -1): LogChange[] {
  const { counted_pos_id: pos_id, counted_product_ids: productIds } = delivery;
  if (pos_id === null) return [];
  return productIds.map((product_id) => ({
    operation: "add",
    pos_id,
    product_id,
    subscription_delivered: copyCount,
  }));
}

/** Returns null when `stop` is already in the requested state: only a real change moves counts. */
export function getDeliveryEffect(
  stop: StopDelivery & Pick<RouteStop, "product_ids">,
  input: DeliveryInput,
  now: Date,
): DeliveryEffect | null {
  if (stop.delivered === input.delivered) return null;
  if (!input.delivered) {
    return {
      delivery: {
        delivered: false,
        delivered_at: null,
        counted_pos_id: null,
        counted_product_ids: [],
      },
      logChanges: countCopies(stop, -1),
    };
  }

  const tappedAt = input.at === undefined ? now : new Date(input.at);
  const delivery = {
    delivered: true,
    delivered_at: (tappedAt < now ? tappedAt : now).toISOString(),
    counted_pos_id: input.pos_id,
    counted_product_ids: stop.product_ids,
  };
  // If the back office reset `delivered`, the stop's earlier copies are still counted.
  return { delivery, logChanges: [...countCopies(stop, -1), ...countCopies(delivery, 1)] };
}
