import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { vendor, client, pointOfSale, buildInput, addOrder } = await createOrderFixture(server);

test("editing a draft replaces its lines, type and point of sale", async () => {
  const draft = await addOrder({ state: "draft" });
  const kiosk = await backOffice.addPointOfSale(vendor);
  const edition = await backOffice.addProduct(vendor, { edition_date: getTestDate(3) });
  const input = { pos_id: kiosk.id, type: "future", lines: [{ product_id: edition.id, qty: 4 }] };
  const { body } = await client.put(`/orders/${draft.id}`, input);
  expect(body).toMatchObject({ ...input, number: draft.number, state: "draft", item_count: 4 });
});

test("an edit with submit set also submits the draft", async () => {
  const draft = await addOrder({ state: "draft" });
  const { body } = await client.put(`/orders/${draft.id}`, buildInput({ submit: true }));
  expect(body.state).toBe("submitted");
});

test("deleting a draft removes it", async () => {
  const draft = await addOrder({ state: "draft" });
  expect((await client.delete(`/orders/${draft.id}`)).status).toBe(204);
  expect((await client.get(`/orders/${draft.id}`)).status).toBe(404);
});

test("repeating a deletion with its idempotency key succeeds", async () => {
  const draft = await addOrder({ state: "draft" });
  const options = { idempotencyKey: randomUUID() };
  await client.delete(`/orders/${draft.id}`, options);
  expect((await client.delete(`/orders/${draft.id}`, options)).status).toBe(204);
});

test.each([
  ["edited", (id) => client.put(`/orders/${id}`, buildInput())],
  ["deleted", (id) => client.delete(`/orders/${id}`)],
  ["submitted again", (id) => client.post(`/orders/${id}/submit`)],
])("a submitted order cannot be %s", async (_action, sendRequest) => {
  const order = await addOrder({ state: "submitted" });
  await server.expectRefusal(() => sendRequest(order.id), { code: "order_not_draft" });
});

test.each([
  ["not_orderable", { orderable: false }],
  ["edition_not_future", { edition_date: getTestDate() }],
])("submit checks the rules again: %s", async (code, change) => {
  const edition = await backOffice.addProduct(vendor, { edition_date: getTestDate(1) });
  const lines = [{ product_id: edition.id, qty: 1 }];
  const { body: draft } = await client.post("/orders", buildInput({ type: "future", lines }));
  await backOffice.update("products", edition.id, change);
  await server.expectRefusal(() => client.post(`/orders/${draft.id}/submit`), {
    errors: { "lines.0.product_id": code },
  });
});

test("a draft without lines cannot be submitted", async () => {
  const draft = await backOffice.addOrder(pointOfSale, [], { state: "draft" });
  await server.expectRefusal(() => client.post(`/orders/${draft.id}/submit`), { code: "no_lines" });
});

test("a submitted order can be cancelled", async () => {
  const order = await addOrder({ state: "submitted" });
  expect((await client.post(`/orders/${order.id}/cancel`)).body.state).toBe("cancelled");
});

test.each(["draft", "accepted", "dispatched", "delivered", "cancelled"])(
  "an order in state %s cannot be cancelled",
  async (state) => {
    const order = await addOrder({ state });
    const { body } = await server.expectRefusal(() => client.post(`/orders/${order.id}/cancel`), {
      code: "order_not_cancellable",
    });
    expect(body.message).toContain(`state is ${state}`);
  },
);

test("the timeline records the vendor's and the back office's state changes", async () => {
  const { body: draft } = await client.post("/orders", buildInput());
  await client.post(`/orders/${draft.id}/submit`);
  for (const state of ["accepted", "dispatched", "delivered"]) {
    await backOffice.update("orders", draft.id, { state });
  }
  const { body } = await client.get(`/orders/${draft.id}`);
  expect(body.events).toMatchObject([
    { state: "draft", at: body.created_at },
    { state: "submitted", at: body.submitted_at },
    { state: "accepted" },
    { state: "dispatched" },
    { state: "delivered", at: body.delivered_at },
  ]);
});

test("deleting a draft keeps a movement that names it", async () => {
  const { vendor, client, addOrder } = await createOrderFixture(server);
  const draft = await addOrder({ state: "draft" });
  await server.backOffice.addMovement(vendor, { order_id: draft.id });

  expect((await client.delete(`/orders/${draft.id}`)).status).toBe(204);
  expect((await client.get("/movements")).body.items).toMatchObject([{ order_id: null }]);
});
