import { expect, test } from "vitest";
import { getTestInstant } from "../support/back-office.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const listIds = async (client, parameters) =>
  (await readAllPages(client, "/orders", parameters)).map(({ id }) => id);

test("orders page newest first, by number within one instant", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  const yesterday = getTestInstant(-1);
  const newest = await addOrder();
  const first = await addOrder({ created_at: yesterday });
  const second = await addOrder({ created_at: yesterday });
  expect(await listIds(client, { limit: 1 })).toEqual([newest.id, second.id, first.id]);
});

test("a week-old draft is first once it is submitted", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  const draft = await addOrder({ state: "draft", created_at: getTestInstant(-7) });
  const recent = await addOrder({ created_at: getTestInstant(-1) });
  await client.post(`/orders/${draft.id}/submit`);
  expect(await listIds(client, { limit: 1 })).toEqual([draft.id, recent.id]);
});

test("the type and state filters combine", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  await addOrder({ type: "future", state: "draft" });
  await addOrder({ type: "store", state: "submitted" });
  const match = await addOrder({ type: "future", state: "submitted" });
  expect(await listIds(client, { type: "future", state: "submitted" })).toEqual([match.id]);
});

test("the origin filter leaves out allocations", async () => {
  const { client, addOrder } = await createOrderFixture(server);
  await addOrder({ origin: "allocation" });
  const ownOrder = await addOrder();
  expect(await listIds(client, { origin: "vendor" })).toEqual([ownOrder.id]);
});

test("an allocation is listed as such and is not bound by the vendor's limits", async () => {
  const { client, pointOfSale, product } = await createOrderFixture(server);
  const lines = Array(101).fill({ product_id: product.id, qty: 1500 });
  const order = await backOffice.addOrder(pointOfSale, lines, { origin: "allocation" });
  expect((await client.get("/orders")).body.items).toMatchObject([
    { origin: "allocation", line_count: 101, item_count: 151_500 },
  ]);
  expect((await client.get(`/orders/${order.id}`)).body.lines).toHaveLength(101);
});

test("a surplus on one line does not offset the shortage on another", async () => {
  const { client, pointOfSale, product } = await createOrderFixture(server);
  const lines = [7, 12, null].map((delivered_qty) => ({
    product_id: product.id,
    qty: 10,
    delivered_qty,
  }));
  await backOffice.addOrder(pointOfSale, lines);
  expect((await client.get("/orders")).body.items).toMatchObject([{ short_count: 3 }]);
});

test("totals follow the back office's updates and deletions of lines", async () => {
  const { client, pointOfSale, product } = await createOrderFixture(server);
  const { lines } = await backOffice.addOrder(pointOfSale, [
    { product_id: product.id, qty: 10 },
    { product_id: product.id, qty: 5, delivered_qty: 1 },
  ]);
  await backOffice.update("order_lines", lines[0].id, { qty: 8, delivered_qty: 6, note: "Ana" });
  await backOffice.query("DELETE FROM order_lines WHERE id = $1", [lines[1].id]);
  expect((await client.get("/orders")).body.items).toMatchObject([
    { line_count: 1, item_count: 8, short_count: 2, note_count: 1, first_titles: [product.title] },
  ]);
});
