import { addDays, countDaysBetween, getWeekdayIndex, type CalendarDate } from "@dawnstand/contract";
import { listPackedLines } from "../back-office/orders.ts";
import { runRecipe } from "../back-office/run-recipe.ts";
import type { SqlClient } from "../postgres.ts";
import { loadAllocations } from "./allocations.ts";
import { listDates } from "./load-context.ts";
import { backdateOrders, type OrderTimeline } from "./order-timelines.ts";
import { getSeededFraction, getSeededId, getSeededInteger } from "./seeded-random.ts";
import { isMainKiosk, type KioskTrade } from "./trade.ts";

interface SampleOrder extends OrderTimeline {
  trade: KioskTrade;
  /** The copies missing from the first line. */
  shortCount: number;
  lines: { id: string; order_id: string; product_id: string; qty: number; note: string | null }[];
}

// A vendor's order moves one step a day, at these hours.
const ORDER_STEPS = [
  { state: "submitted", hour: 9.5 },
  { state: "accepted", hour: 8 },
  { state: "dispatched", hour: 16 },
  { state: "delivered", hour: 5 },
];

function createVendorOrder(trade: KioskTrade, date: CalendarDate): SampleOrder {
  const { context } = trade;
  const id = getSeededId(trade.kiosk.id, "order", date);
  const ageInDays = countDaysBetween(date, context.today);
  const magazines = trade.editions
    .filter(({ publication }) => publication.frequency === "monthly")
    .filter((edition) => edition.date <= date && edition.lastSaleDate > addDays(date, 7))
    .sort((a, b) => getSeededFraction(id, a.id) - getSeededFraction(id, b.id));
  return {
    id,
    trade,
    shortCount: ageInDays === 4 || ageInDays === 5 ? 3 : 0,
    events: ORDER_STEPS.slice(0, ageInDays + 1).map(({ state, hour }, dayIndex) => ({
      state,
      at: context.getPastInstant(addDays(date, dayIndex), hour),
    })),
    lines: magazines.slice(0, 3).map((edition, index) => ({
      id: getSeededId(id, "line", index),
      order_id: id,
      product_id: edition.id,
      qty: getSeededInteger(4, 6, id, edition.id, "qty"),
      note: index === 1 && ageInDays === 3 ? "One reserved for Mrs Alonso" : null,
    })),
  };
}

/** The vendor orders on Tuesdays, and on each of the last six days so that every state shows. */
function listVendorOrders(trade: KioskTrade, loadedIds: Set<string>): SampleOrder[] {
  const { firstDate, today } = trade.context;
  const isOrderDate = (date: CalendarDate) =>
    date >= addDays(today, -5) || (getWeekdayIndex(date) === 1 && date > addDays(firstDate, 7));
  return listDates(firstDate, today).flatMap((date) => {
    const order = createVendorOrder(trade, date);
    return isOrderDate(date) || loadedIds.has(order.id) ? [order] : [];
  });
}

/** Returns the vendors' orders that are missing, or have not reached their last event. */
async function listPendingOrders(client: SqlClient, trades: KioskTrade[]): Promise<SampleOrder[]> {
  const { rows: storedEvents } = await client.query<{ order_id: string; state: string }>(
    "SELECT order_id, state FROM order_events",
  );
  const loadedIds = new Set(storedEvents.map((event) => event.order_id));
  const isUpToDate = ({ id, events }: SampleOrder) =>
    storedEvents.some(
      ({ order_id, state }) =>
        order_id === id && [events.at(-1)?.state, "delivered", "cancelled"].includes(state),
    );
  return trades
    .filter(isMainKiosk)
    .flatMap((trade) => listVendorOrders(trade, loadedIds))
    .filter((order) => !isUpToDate(order));
}

async function submitOrder({ id, trade, events, lines }: SampleOrder): Promise<void> {
  await trade.context.insertNewRows("orders", [
    {
      id,
      vendor_id: trade.vendor.id,
      pos_id: trade.kiosk.id,
      state: "submitted",
      created_at: events[0]?.at,
      submitted_at: events[0]?.at,
    },
  ]);
  await trade.context.insertNewRows("order_lines", lines);
}

async function advanceOrders(client: SqlClient, orders: SampleOrder[], state: string) {
  for (const order of orders) await submitOrder(order);
  if (state === "submitted") return;
  if (orders.length > 0) await runRecipe(client, "Pick");
  if (state === "accepted") return;
  for (const { id, shortCount } of orders) {
    await runRecipe(client, "Dispatch", await listPackedLines(client, id, shortCount));
  }
  if (state === "delivered") await runRecipe(client, "Deliver");
}

export async function loadOrders(client: SqlClient, trades: KioskTrade[]): Promise<void> {
  const allocations: OrderTimeline[] = [];
  for (const trade of trades) allocations.push(...(await loadAllocations(trade)));
  const orders = await listPendingOrders(client, trades);
  const timelines = [...allocations, ...orders];

  // A recipe moves every order that waits for it, so those that go furthest go first.
  for (const { state } of [...ORDER_STEPS].reverse()) {
    const endsInState = ({ events }: OrderTimeline) => events.at(-1)?.state === state;
    if (timelines.some(endsInState)) await advanceOrders(client, orders.filter(endsInState), state);
  }
  await backdateOrders(client, timelines);
  await runRecipe(client, "Bill");
}

/** Claims the older of the two short deliveries; the other is left for the vendor. */
export async function loadOrderComplaint(trade: KioskTrade): Promise<void> {
  const { context } = trade;
  const { client, today } = context;
  const order = createVendorOrder(trade, addDays(today, -5));
  const [complaint] = await context.insertNewRows("order_complaints", [
    {
      id: getSeededId(order.id, "complaint"),
      order_id: order.id,
      reason: "missing",
      line_ids: [getSeededId(order.id, "line", 0)],
      text: "The bundle came with its strap cut and three copies short.",
      created_at: context.getInstant(addDays(today, -2), 7),
    },
  ]);
  if (!complaint) return;

  await runRecipe(client, "Answer", [
    {
      thread_type: "order_complaint",
      thread_id: complaint.id,
      reference: "answer-1",
      body: "Thank you. We are checking the van's loading sheet and will write again tomorrow.",
      state: "in_review",
    },
  ]);
  await client.query(
    "UPDATE messages SET sent_at = $2 WHERE thread_id = $1 AND author = 'distributor'",
    [complaint.id, context.getInstant(addDays(today, -1), 10.5)],
  );
}
