import { expect, test } from "vitest";
import { withTransaction } from "../../dev/postgres.ts";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const REPUBLISH_LINES = `
  WITH deleted AS (DELETE FROM order_lines WHERE order_id = $1 RETURNING *)
  INSERT INTO order_lines (order_id, product_id, qty) SELECT order_id, product_id, qty FROM deleted ORDER BY seq`;

/** The order has 7 copies of Anchor and 5 of Beacon. */
async function setUpDelivery(state = "delivered") {
  const { vendor, client } = await server.signInNewVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  const anchor = await backOffice.addProduct(vendor, { title: "Anchor" });
  const beacon = await backOffice.addProduct(vendor, { title: "Beacon" });
  const lines = [
    { product_id: anchor.id, qty: 7 },
    { product_id: beacon.id, qty: 5 },
  ];
  const order = await backOffice.addOrder(pos, lines, { state });
  const sendLines = (counts) => client.put(`/orders/${order.id}/check-in`, { lines: counts });

  /** Sends a count for each line, as a phone that saw no earlier count does. */
  const checkIn = (...counts) =>
    sendLines(
      counts.map((counted_qty, index) => {
        const { id, product_id, qty } = order.lines[index];
        return { line_id: id, product_id, counted_qty, expected_qty: qty };
      }),
    );
  const readOrder = async () => (await client.get(`/orders/${order.id}`)).body;
  const readCounts = async () => (await readOrder()).lines.map((line) => line.counted_qty);
  const readReceived = async () =>
    (await client.get("/stock")).body.items.map((item) => item.received);
  return {
    vendor,
    client,
    pos,
    anchor,
    order,
    sendLines,
    checkIn,
    readOrder,
    readCounts,
    readReceived,
  };
}

test("a count corrects the stock and leaves the distributor's figures", async () => {
  const { order, sendLines, readReceived } = await setUpDelivery();

  const { body } = await sendLines([{ line_id: order.lines[0].id, counted_qty: 4 }]);

  expect(body.lines).toMatchObject([
    { qty: 7, delivered_qty: null, counted_qty: 4 },
    { counted_qty: null },
  ]);
  expect(await readReceived()).toEqual([4, 5]);
});

test("a count leaves the return cap at the distributor's figure", async () => {
  const { vendor, client, anchor, checkIn } = await setUpDelivery();
  const form = await backOffice.addReturnForm(vendor, [anchor]);

  await checkIn(4);

  expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([
    { cap: 7, unsold: 4 },
  ]);
});

test("a dispatched order's count is in stock once, before and after its delivery", async () => {
  const { order, checkIn, readReceived } = await setUpDelivery("dispatched");

  expect((await checkIn(4, 5)).body.state).toBe("dispatched");
  expect(await readReceived()).toEqual([4, 5]);

  await backOffice.update("orders", order.id, { state: "delivered" });
  expect(await readReceived()).toEqual([4, 5]);
});

test("tomorrow's edition on a dispatched order is carried once it is counted", async () => {
  const { client, pos, order, checkIn } = await setUpDelivery("dispatched");
  for (const { product_id } of order.lines) {
    await backOffice.update("products", product_id, { edition_date: getTestDate(1) });
  }

  await checkIn(7, 0);

  const { body } = await client.get(`/assortment?pos_id=${pos.id}&date=${getTestDate()}`);
  expect(body.items.map((item) => item.is_carried)).toEqual([true, false]);
});

test("two phones that each find another line short keep both counts", async () => {
  const { checkIn, readCounts } = await setUpDelivery();

  await Promise.all([checkIn(4, 5), checkIn(7, 3)]);

  expect(await readCounts()).toEqual([4, 3]);
});

test("a count that differs from an unseen one is reported, and the others are saved", async () => {
  const { order, checkIn, readCounts } = await setUpDelivery();
  await checkIn(4);

  const { body } = await checkIn(6, 2);

  expect(body.conflicts).toEqual([{ line_id: order.lines[0].id, stored: 4 }]);
  expect(await readCounts()).toEqual([4, 2]);
});

test.each([
  ["delivers the order", "UPDATE orders SET state = 'delivered' WHERE id = $1"],
  ["corrects the lines", "UPDATE order_lines SET delivered_qty = 6 WHERE order_id = $1"],
  ["replaces the lines", REPUBLISH_LINES],
])("a count is saved while an open transaction %s", async (_name, sql) => {
  const { order, checkIn, readCounts, readReceived } = await setUpDelivery("dispatched");

  await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query(sql, [order.id]);
    expect((await checkIn(4, 5)).status).toBe(200);
  });
  await backOffice.update("orders", order.id, { state: "delivered" });

  expect(await readCounts()).toEqual([4, 5]);
  expect(await readReceived()).toEqual([4, 5]);
});

test("an offline count finds lines that were replaced meanwhile", async () => {
  const { order, checkIn, readCounts } = await setUpDelivery();
  await backOffice.query(REPUBLISH_LINES, [order.id]);

  await checkIn(4, 5);

  expect(await readCounts()).toEqual([4, 5]);
});

test("a count outlives its line and can be corrected", async () => {
  const { order, checkIn, sendLines, readOrder, readReceived } = await setUpDelivery();
  await checkIn(4, 5);
  await backOffice.query("DELETE FROM order_lines WHERE id = $1", [order.lines[0].id]);
  const [removedLine] = (await readOrder()).removed_lines;
  expect(removedLine).toMatchObject({ qty: 0, counted_qty: 4, product: { title: "Anchor" } });

  await sendLines([{ line_id: removedLine.id, counted_qty: 1 }]);

  expect(await readReceived()).toEqual([1, 5]);
});

test("two lines of one edition are counted separately", async () => {
  const { anchor, order, sendLines, readCounts, readReceived } = await setUpDelivery();
  const line = await backOffice.insert("order_lines", {
    order_id: order.id,
    product_id: anchor.id,
    qty: 3,
  });

  await sendLines([{ line_id: line.id, counted_qty: 1 }]);

  expect(await readCounts()).toEqual([null, null, 1]);
  expect(await readReceived()).toEqual([8, 5]);
});

test.each(["draft", "submitted", "accepted", "cancelled"])(
  "a %s order is refused",
  async (state) => {
    const { checkIn } = await setUpDelivery(state);

    expect(await checkIn(7)).toMatchObject({ status: 422, body: { code: "order_not_arrived" } });
  },
);

test("an unknown line refuses the whole request", async () => {
  const { order, sendLines, readCounts } = await setUpDelivery();

  const { body } = await sendLines(
    [order.lines[0].id, order.id].map((line_id) => ({ line_id, counted_qty: 1 })),
  );

  expect(body.code).toBe("not_found");
  expect(await readCounts()).toEqual([null, null]);
});

test("a line that is listed twice is refused", async () => {
  const { order, sendLines } = await setUpDelivery();

  const { body } = await sendLines(
    [1, 2].map((counted_qty) => ({ line_id: order.lines[0].id, counted_qty })),
  );

  expect(body.errors).toEqual({ "lines.1.line_id": "duplicate_product" });
});

test("an edition outside the catalog is skipped, and the other counts are saved", async () => {
  const { order, sendLines, readOrder } = await setUpDelivery();
  const [foreignLine] = (await setUpDelivery()).order.lines;

  await sendLines(
    [foreignLine, order.lines[0]].map(({ id, product_id }) => ({
      line_id: id,
      product_id,
      counted_qty: 1,
    })),
  );

  expect(await readOrder()).toMatchObject({ lines: [{ counted_qty: 1 }, {}], removed_lines: [] });
});

test.each(["dispatched", "delivered"])(
  "a %s order is a task until every line is counted",
  async (state) => {
    const { client, order, checkIn } = await setUpDelivery(state);

    await checkIn(7);
    expect((await client.get("/tasks")).body.deliveries).toMatchObject([
      { order_id: order.id, date: getTestDate(), line_count: 2 },
    ]);

    await checkIn(7, 5);
    expect((await client.get("/tasks")).body).toMatchObject({ deliveries: [], shortages: [] });
  },
);

test.each(["dispatched", "delivered"])(
  "a short count of a %s order is a shortage, whatever else came extra",
  async (state) => {
    const { client, checkIn } = await setUpDelivery(state);

    await checkIn(4, 9);

    expect((await client.get("/tasks")).body.shortages).toMatchObject([{ missing_count: 3 }]);
  },
);

test("a full count ends a shortage that the distributor recorded", async () => {
  const { client, order, checkIn } = await setUpDelivery();
  await backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 4 });

  await checkIn(7, 5);

  expect((await client.get("/tasks")).body.shortages).toEqual([]);
});

test("an order that was counted short no longer covers the route's shortfall", async () => {
  const { vendor, client, anchor, checkIn } = await setUpDelivery("dispatched");
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), Array(6).fill(anchor));

  await checkIn(4, 5);

  expect((await client.get("/tasks")).body.route_shortfalls).toMatchObject([
    { received: 4, covering_order_id: null },
  ]);
});
