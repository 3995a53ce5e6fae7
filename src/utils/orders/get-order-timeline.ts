import type { Order, OrderState } from "@dawnstand/contract";

const DELIVERY_STATES: OrderState[] = ["submitted", "accepted", "dispatched", "delivered"];

interface OrderTimelineEntry {
  state: OrderState;
  /** Null for a state that the order has yet to reach. */
  at: string | null;
}

/** Returns the recorded states since submission, then those ahead. A skipped state is left out. */
export function getOrderTimeline(order: Pick<Order, "state" | "events">): OrderTimelineEntry[] {
  const recorded = order.events.filter((event) => event.state !== "draft");
  if (order.state === "cancelled") return recorded;
  const remainingStates = DELIVERY_STATES.slice(DELIVERY_STATES.indexOf(order.state) + 1);
  return [...recorded, ...remainingStates.map((state) => ({ state, at: null }))];
}
