import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { withTransaction } from "../../dev/postgres.ts";
import { sendInParallel } from "../support/http-client.ts";
import { waitForBlockedQuery } from "../support/open-transaction.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const REQUEST_COUNT = 10;

test("parallel requests with one idempotency key make one order", async () => {
  const { client, buildInput } = await createOrderFixture(server);
  const options = { idempotencyKey: randomUUID() };
  const responses = await sendInParallel(REQUEST_COUNT, () =>
    client.post("/orders", buildInput({ submit: true }), options),
  );
  const { items } = (await client.get("/orders")).body;
  expect(items).toHaveLength(1);
  expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(items[0].id));
});

test("a correction under the same key names the saved order and makes no second one", async () => {
  const { client, product, buildInput } = await createOrderFixture(server);
  const options = { idempotencyKey: randomUUID() };
  const { body: saved } = await client.post("/orders", buildInput(), options);
  const correction = buildInput({ lines: [{ product_id: product.id, qty: 11 }] });
  const { body } = await server.expectRefusal(() => client.post("/orders", correction, options), {
    code: "idempotency_key_reused",
  });
  expect(body.saved).toEqual(saved);
});

test("a cancel waits for an uncommitted accept and is then refused", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  const order = await addOrder({ state: "submitted" });
  let cancelRequest;
  await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query("UPDATE orders SET state = 'accepted' WHERE id = $1", [order.id]);
    cancelRequest = client.post(`/orders/${order.id}/cancel`);
    await waitForBlockedQuery(backOffice);
  });
  expect((await cancelRequest).body.code).toBe("order_not_cancellable");
  expect((await client.get(`/orders/${order.id}`)).body.state).toBe("accepted");
});

test("exactly one of a parallel cancel and accept succeeds", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  for (let delayMs = 0; delayMs < 20; delayMs += 1) {
    const order = await addOrder({ state: "submitted" });
    const acceptOrder = async () => {
      await backOffice.query("SELECT pg_sleep($1)", [delayMs / 1000]);
      await backOffice.update("orders", order.id, { state: "accepted" });
    };
    const [cancel, accept] = await Promise.allSettled([
      client.post(`/orders/${order.id}/cancel`),
      acceptOrder(),
    ]);
    const { events } = (await client.get(`/orders/${order.id}`)).body;
    expect([cancel.value.status, accept.status, events.map(({ state }) => state)]).toBeOneOf([
      [200, "rejected", ["submitted", "cancelled"]],
      [422, "fulfilled", ["submitted", "accepted"]],
    ]);
  }
});

test("parallel requests open one complaint on an order", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  const order = await addOrder();
  const input = { order_id: order.id, reason: "damaged", line_ids: [], text: "Wet bundle." };
  const responses = await sendInParallel(REQUEST_COUNT, () =>
    client.post("/order-complaints", input, { idempotencyKey: randomUUID() }),
  );
  const refusals = responses.filter(({ status }) => status !== 201);
  expect(refusals.map(({ body }) => body.code)).toEqual(Array(9).fill("complaint_already_open"));
  expect((await client.get("/order-complaints")).body.items).toHaveLength(1);
});

test("an uncommitted catalog change does not block an order", async () => {
  const { client, product, buildInput } = await createOrderFixture(server);
  await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query("UPDATE products SET title = 'New', price = 3 WHERE id = $1", [
      product.id,
    ]);
    expect((await client.post("/orders", buildInput({ submit: true }))).status).toBe(201);
  });
});
