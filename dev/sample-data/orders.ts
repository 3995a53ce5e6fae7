import { addDays, countDaysBetween, getWeekdayIndex, type CalendarDate } from "@dawnstand/contract";
import { listDates, type LoadContext } from "./load-context.ts";
import { getSeededFraction, getSeededId, getSeededInteger } from "./seeded-random.ts";
import { countAllocatedCopies, type KioskTrade } from "./trade.ts";

interface SampleOrder {
  id: string;
  trade: KioskTrade;
  origin: "vendor" | "allocation";
  events: { state: string; at: Date }[];
  lines: { product_id: string; qty: number; shortCount: number; note: string | null }[];
}

// A vendor's order moves one step a day, at these hours.
const ORDER_STEPS = [
  { state: "submitted", hour: 9.5 },
  { state: "accepted", hour: 8 },
  { state: "dispatched", hour: 16 },
  { state: "delivered", hour: 5 },
];

function createAllocation(
  context: LoadContext,
  trade: KioskTrade,
  date: CalendarDate,
): SampleOrder {
  return {
    id: getSeededId(trade.kiosk.id, "allocation", date),
    trade,
    origin: "allocation",
    events: [
      { state: "dispatched", at: context.getPastInstant(date, 3.25) },
      { state: "delivered", at: context.getPastInstant(date, 4.2) },
    ],
    lines: trade.editions
      .filter((edition) => edition.date === date)
      .map((edition) => ({
        product_id: edition.id,
        qty: countAllocatedCopies(trade, edition),
        shortCount: 0,
        note: null,
      })),
  };
}

function createVendorOrder(
  context: LoadContext,
  trade: KioskTrade,
  date: CalendarDate,
): SampleOrder {
  const id = getSeededId(trade.kiosk.id, "order", date);
  const ageInDays = countDaysBetween(date, context.today);
  const magazines = trade.editions
    .filter(({ publication }) => publication.frequency === "monthly")
    .filter((edition) => edition.date <= date && edition.lastSaleDate > addDays(date, 7))
    .sort((a, b) => getSeededFraction(id, a.id) - getSeededFraction(id, b.id));
  return {
    id,
    trade,
    origin: "vendor",
    events: ORDER_STEPS.slice(0, ageInDays + 1).map(({ state, hour }, dayIndex) => ({
      state,
      at: context.getPastInstant(addDays(date, dayIndex), hour),
    })),
    lines: magazines.slice(0, 3).map((edition, index) => ({
      product_id: edition.id,
      qty: getSeededInteger(4, 6, id, edition.id, "qty"),
      shortCount: index === 0 && (ageInDays === 4 || ageInDays === 5) ? 3 : 0,
      note: index === 1 && ageInDays === 3 ? "One reserved for Mrs Alonso" : null,
    })),
  };
}

/** The vendor orders on Tuesdays, and on each of the last six days so that every state shows. */
async function listOrders(context: LoadContext, trades: KioskTrade[]): Promise<SampleOrder[]> {
  const { client, firstDate, today } = context;
  const { rows: loadedOrders } = await client.query<{ id: string }>("SELECT id FROM orders");
  const loadedIds = new Set(loadedOrders.map((order) => order.id));
  const isOrderDate = (date: CalendarDate) =>
    date >= addDays(today, -5) || (getWeekdayIndex(date) === 1 && date > addDays(firstDate, 7));
  return listDates(firstDate, today).flatMap((date) => {
    const allocations = trades.map((trade) => createAllocation(context, trade, date));
    const vendorOrder = trades[0] && createVendorOrder(context, trades[0], date);
    const isOrdered = vendorOrder && (isOrderDate(date) || loadedIds.has(vendorOrder.id));
    return isOrdered ? [...allocations, vendorOrder] : allocations;
  });
}

export async function loadOrders(context: LoadContext, trades: KioskTrade[]): Promise<void> {
  const { client } = context;
  const orders = await listOrders(context, trades);
  const orderRows = orders.map(({ id, trade, origin, events }) => ({
    id,
    origin,
    vendor_id: trade.vendor.id,
    pos_id: trade.kiosk.id,
    state: events.at(-1)?.state,
    created_at: events[0]?.at,
    submitted_at: events.find((event) => event.state === "submitted")?.at ?? null,
    delivered_at: events.find((event) => event.state === "delivered")?.at ?? null,
  }));
  const lineRows = orders.flatMap((order) =>
    order.lines.map(({ shortCount, ...line }, index) => ({
      ...line,
      id: getSeededId(order.id, "line", index),
      order_id: order.id,
      delivered_qty: shortCount > 0 ? line.qty - shortCount : null,
    })),
  );
  const eventRows = orders.flatMap(({ id, events }) =>
    events.map((event) => ({ order_id: id, ...event })),
  );

  await context.insertNewRows("orders", orderRows);
  await context.insertNewRows("order_lines", lineRows);
  await client.query(
    `UPDATE orders SET state = 'delivered', delivered_at = aged.delivered_at
     FROM jsonb_populate_recordset(NULL::orders, $1) aged
     WHERE aged.id = orders.id AND aged.state = 'delivered'
       AND orders.state NOT IN ('delivered', 'cancelled')`,
    [JSON.stringify(orderRows)],
  );
  // The trigger saw only each order's last state, so the timeline is written out in full.
  const { rows: replaced } = await client.query<{ order_id: string }>(
    `DELETE FROM order_events USING orders, jsonb_populate_recordset(NULL::orders, $1) sample
     WHERE orders.id = order_id AND sample.id = orders.id AND sample.state = orders.state
     RETURNING order_id`,
    [JSON.stringify(orderRows)],
  );
  const replacedIds = new Set(replaced.map((event) => event.order_id));
  await context.insertNewRows(
    "order_events",
    eventRows.filter((event) => replacedIds.has(event.order_id)),
  );
}

/** Claims the older of the two short deliveries; the other is left for the vendor. */
export async function loadOrderComplaint(context: LoadContext, trade: KioskTrade): Promise<void> {
  const { today } = context;
  const order = createVendorOrder(context, trade, addDays(today, -5));
  const complaints = await context.insertNewRows("order_complaints", [
    {
      id: getSeededId(order.id, "complaint"),
      order_id: order.id,
      reason: "missing",
      line_ids: [getSeededId(order.id, "line", 0)],
      text: "The bundle came with its strap cut and three copies short.",
      state: "in_review",
      created_at: context.getInstant(addDays(today, -2), 7),
    },
  ]);
  const messages = complaints.map((complaint) => ({
    thread_type: "order_complaint",
    thread_id: complaint.id,
    author: "distributor",
    body: "Thank you. We are checking the van's loading sheet and will write again tomorrow.",
    sent_at: context.getInstant(addDays(today, -1), 10.5),
  }));
  await context.insertNewRows("messages", messages);
}
