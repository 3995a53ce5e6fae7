import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { sendInParallel } from "../../support/http-client.ts";
import { openTransaction, waitForBlockedQuery } from "../../support/open-transaction.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function createVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const order = {
    pos_id: pointOfSale.id,
    type: "store",
    lines: [{ product_id: product.id, qty: 3 }],
    submit: true,
  };
  const getOrderIds = async () => (await client.get("/orders")).body.items.map(({ id }) => id);
  return { vendor, client, product, order, getOrderIds, idempotencyKey: randomUUID() };
}

test("a repeat returns the first response and changes nothing", async () => {
  const { client, order, idempotencyKey } = await createVendor();
  const first = await client.post("/orders", order, { idempotencyKey });

  const repeat = await server.expectNoChange(() =>
    client.post("/orders", order, { idempotencyKey }),
  );

  expect([repeat.status, repeat.body]).toEqual([first.status, first.body]);
});

test("parallel repeats all receive the one saved record", async () => {
  const { client, order, getOrderIds, idempotencyKey } = await createVendor();

  const responses = await sendInParallel(20, () =>
    client.post("/orders", order, { idempotencyKey }),
  );

  const orderIds = await getOrderIds();
  expect(orderIds).toHaveLength(1);
  expect(new Set(responses.map((response) => response.body.id))).toEqual(new Set(orderIds));
});

test("the order of a body's keys does not matter", async () => {
  const { client, order, idempotencyKey } = await createVendor();
  const first = await client.post("/orders", order, { idempotencyKey });
  const reordered = Object.fromEntries(Object.entries(order).reverse());

  const repeat = await client.post("/orders", reordered, { idempotencyKey });

  expect(repeat.body).toEqual(first.body);
});

test("a key that is reused with another body is refused with the saved record", async () => {
  const { client, product, order, idempotencyKey } = await createVendor();
  const first = await client.post("/orders", order, { idempotencyKey });
  const corrected = { ...order, lines: [{ product_id: product.id, qty: 4 }] };

  const { body } = await server.expectRefusal(
    () => client.post("/orders", corrected, { idempotencyKey }),
    { code: "idempotency_key_reused" },
  );

  expect(body.saved).toEqual(first.body);
});

test("a key that is reused for another record's path is refused", async () => {
  const { client, order, idempotencyKey } = await createVendor();
  const [first, second] = await sendInParallel(2, () => client.post("/orders", order));
  await client.post(`/orders/${first.body.id}/cancel`, undefined, { idempotencyKey });

  await server.expectRefusal(
    () => client.post(`/orders/${second.body.id}/cancel`, undefined, { idempotencyKey }),
    { code: "idempotency_key_reused" },
  );
});

test("a refused write leaves its key free", async () => {
  const { client, product, order, idempotencyKey } = await createVendor();
  await backOffice.update("products", product.id, { orderable: false });
  await server.expectRefusal(() => client.post("/orders", order, { idempotencyKey }), {});
  await backOffice.update("products", product.id, { orderable: true });

  const retry = await client.post("/orders", order, { idempotencyKey });

  expect(retry.body.state).toBe("submitted");
});

test("a repeat is answered while the back office has locked its rows", async () => {
  const { client, order, idempotencyKey } = await createVendor();
  const { id } = (await client.post("/orders", order)).body;
  const cancelOrder = () => client.post(`/orders/${id}/cancel`, undefined, { idempotencyKey });
  const first = await cancelOrder();
  await openTransaction(backOffice, "SELECT FROM orders FOR UPDATE");

  expect((await cancelOrder()).body).toEqual(first.body);
});

test("a write whose response cannot be stored fails and saves nothing", async () => {
  const { client, order, getOrderIds, idempotencyKey } = await createVendor();
  await backOffice.query(
    `ALTER TABLE idempotency_keys ADD CHECK (key <> '${idempotencyKey}' OR response IS NULL)`,
  );

  const response = await client.post("/orders", order, { idempotencyKey });

  expect([response.status, await getOrderIds()]).toEqual([500, []]);
});

test("a repeated deletion succeeds", async () => {
  const { client, order, idempotencyKey } = await createVendor();
  const draft = await client.post("/orders", { ...order, submit: false });
  await client.delete(`/orders/${draft.body.id}`, { idempotencyKey });

  const repeat = await client.delete(`/orders/${draft.body.id}`, { idempotencyKey });

  expect(repeat.status).toBeLessThan(300);
});

test("a key holds across the vendor's sessions", async () => {
  const { vendor, client, order, idempotencyKey } = await createVendor();
  const first = await client.post("/orders", order, { idempotencyKey });
  const laterSession = await server.signIn(vendor);

  const repeat = await laterSession.post("/orders", order, { idempotencyKey });

  expect(repeat.body).toEqual(first.body);
});

test("two vendors can use the same key", async () => {
  const [first, second] = [await createVendor(), await createVendor()];
  const { idempotencyKey } = first;
  await first.client.post("/orders", first.order, { idempotencyKey });

  const { body } = await second.client.post("/orders", second.order, { idempotencyKey });

  expect(await second.getOrderIds()).toEqual([body.id]);
});

test("a key that is not a UUID is refused", async () => {
  const { client, order } = await createVendor();

  await server.expectRefusal(() => client.post("/orders", order, { idempotencyKey: "1" }), {
    errors: { "Idempotency-Key": "invalid_id" },
  });
});

describe("settling a key", () => {
  const settleKey = async (client, key) =>
    (await client.post(`/idempotency-keys/${key}/settle`)).body;

  test("returns the response of a saved write", async () => {
    const { client, order, idempotencyKey } = await createVendor();
    const { body } = await client.post("/orders", order, { idempotencyKey });

    expect(await settleKey(client, idempotencyKey)).toEqual({ is_saved: true, response: body });
  });

  test("refuses the write that arrives after it", async () => {
    const { client, order, idempotencyKey } = await createVendor();

    expect(await settleKey(client, idempotencyKey)).toEqual({ is_saved: false, response: null });

    await server.expectRefusal(() => client.post("/orders", order, { idempotencyKey }), {
      code: "idempotency_key_retired",
    });
  });

  test("refuses the write that is blocked by a lock", async () => {
    const { client, order, idempotencyKey } = await createVendor();
    const { id } = (await client.post("/orders", order)).body;
    const transaction = await openTransaction(backOffice, "SELECT FROM orders FOR UPDATE");
    const cancellation = client.post(`/orders/${id}/cancel`, undefined, { idempotencyKey });
    await waitForBlockedQuery(backOffice);

    expect(await settleKey(client, idempotencyKey)).toEqual({ is_saved: false, response: null });

    await transaction.commit();
    expect((await cancellation).body.code).toBe("idempotency_key_retired");
  });

  test("reveals nothing of another vendor's write", async () => {
    const [owner, other] = [await createVendor(), await createVendor()];
    const { idempotencyKey } = owner;
    await owner.client.post("/orders", owner.order, { idempotencyKey });

    expect(await settleKey(other.client, idempotencyKey)).toEqual({
      is_saved: false,
      response: null,
    });
  });
});
