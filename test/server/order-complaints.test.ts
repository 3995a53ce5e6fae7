import { expect, test } from "vitest";
import { getTestInstant } from "../support/back-office.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { vendor, client, addOrder } = await createOrderFixture(server);

function fileComplaint(order, overrides = {}) {
  return client.post("/order-complaints", {
    order_id: order.id,
    reason: "missing",
    line_ids: [order.lines[0].id],
    text: "Three copies are missing.",
    ...overrides,
  });
}

test("a complaint starts open and answers as its detail does", async () => {
  const order = await addOrder({ delivered_at: getTestInstant(-3) });
  const { status, body } = await fileComplaint(order);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    order_number: order.number,
    state: "open",
    reason: "missing",
    line_ids: [order.lines[0].id],
    text: "Three copies are missing.",
  });
  expect((await client.get(`/order-complaints/${body.id}`)).body).toEqual(body);
});

test("a complaint's text is the first message of its thread", async () => {
  const { body: complaint } = await fileComplaint(await addOrder());
  await backOffice.addMessage(complaint, { author: "distributor", body: "We are checking." });

  const { body } = await client.get(
    `/messages?thread_type=order_complaint&thread_id=${complaint.id}`,
  );

  expect(body.items).toMatchObject([
    { author: "vendor", body: complaint.text, sent_at: complaint.created_at },
    { author: "distributor", body: "We are checking." },
  ]);
});

test.each([
  ["an order dispatched long ago", { state: "dispatched", created_at: getTestInstant(-30) }],
  ["an order delivered 7 days ago", { delivered_at: getTestInstant(-7.25) }],
  ["an allocation", { origin: "allocation" }],
])("%s takes a complaint", async (_description, columns) => {
  expect((await fileComplaint(await addOrder(columns))).status).toBe(201);
});

test("an order delivered 8 days ago is refused", async () => {
  const order = await addOrder({ delivered_at: getTestInstant(-8) });
  await server.expectRefusal(() => fileComplaint(order), { code: "complaint_window_closed" });
});

test.each(["draft", "submitted", "accepted", "cancelled"])(
  "an order in state %s is refused",
  async (state) => {
    const order = await addOrder({ state });
    await server.expectRefusal(() => fileComplaint(order), { code: "order_not_dispatched" });
  },
);

async function addOrderWithComplaint(state) {
  const order = await addOrder();
  const { body: complaint } = await fileComplaint(order);
  await backOffice.update("order_complaints", complaint.id, { state });
  return order;
}

test.each(["open", "in_review"])("a complaint in state %s blocks a second one", async (state) => {
  const order = await addOrderWithComplaint(state);
  await server.expectRefusal(() => fileComplaint(order), { code: "complaint_already_open" });
});

test.each(["resolved", "rejected"])(
  "a complaint in state %s allows a second one",
  async (state) => {
    const order = await addOrderWithComplaint(state);
    expect((await fileComplaint(order)).status).toBe(201);
  },
);

test("an order names its open complaint", async () => {
  const order = await addOrder();
  const { body: complaint } = await fileComplaint(order);
  expect((await client.get(`/orders/${order.id}`)).body.open_complaint_id).toBe(complaint.id);
});

test("a line of another order is refused", async () => {
  const [order, otherOrder] = [await addOrder(), await addOrder()];
  await server.expectRefusal(() => fileComplaint(order, { line_ids: [otherOrder.lines[0].id] }), {
    errors: { line_ids: "line_not_in_order" },
  });
});

test("a repeated line is stored once", async () => {
  const order = await addOrder();
  const lineId = order.lines[0].id;
  const { body } = await fileComplaint(order, { line_ids: [lineId, lineId] });
  expect(body.line_ids).toEqual([lineId]);
});

test.each([
  ["required", "  "],
  ["max_4000_characters", "a".repeat(4001)],
])("the text is refused with %s", async (code, text) => {
  const order = await addOrder();
  await server.expectRefusal(() => fileComplaint(order, { text }), { errors: { text: code } });
});

test("an order's complaints page newest first", async () => {
  const order = await addOrderWithComplaint("rejected");
  await fileComplaint(order);
  await fileComplaint(await addOrder());
  const items = await readAllPages(client, "/order-complaints", { order_id: order.id, limit: 1 });
  expect(items.map(({ state }) => state)).toEqual(["open", "rejected"]);
});

test("a complaint follows its order to another vendor", async () => {
  const order = await addOrder();
  const { body: complaint } = await fileComplaint(order);
  const otherVendor = await backOffice.addVendor({ distributor_id: vendor.distributor_id });
  const { id: pos_id, vendor_id } = await backOffice.addPointOfSale(otherVendor);

  await backOffice.update("orders", order.id, { vendor_id, pos_id });

  expect((await client.get(`/order-complaints/${complaint.id}`)).status).toBe(404);
});
