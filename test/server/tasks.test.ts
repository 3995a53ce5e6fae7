import { describe, expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const addOrder = (lines, columns = {}) =>
    backOffice.addOrder(
      pos,
      lines.map((line) => ({ product_id: product.id, ...line })),
      columns,
    );
  const getTasks = async () => (await client.get("/tasks")).body;
  return { vendor, pos, product, addOrder, getTasks };
}

describe("delivery shortages", () => {
  const SHORT_LINE = { qty: 10, delivered_qty: 7 };

  test("a surplus on one line does not offset a shortage on another", async () => {
    const { addOrder, getTasks } = await setUpVendor();
    const order = await addOrder([SHORT_LINE, { qty: 5, delivered_qty: 9 }, { qty: 4 }]);

    expect((await getTasks()).shortages).toMatchObject([
      { order_id: order.id, order_number: order.number, missing_count: 3 },
    ]);
  });

  test("a shortage is listed until the 7th day after delivery", async () => {
    const { addOrder, getTasks } = await setUpVendor();
    const order = await addOrder([SHORT_LINE], { delivered_at: getTestInstant(-7) });
    await addOrder([SHORT_LINE], { delivered_at: getTestInstant(-8) });

    expect((await getTasks()).shortages).toMatchObject([{ order_id: order.id }]);
  });

  test.each([
    ["missing", "open", 0],
    ["missing", "rejected", 0],
    ["damaged", "in_review", 0],
    ["damaged", "resolved", 1],
  ])("after a %s complaint that is %s, the count is %i", async (reason, state, expectedCount) => {
    const { addOrder, getTasks } = await setUpVendor();
    const order = await addOrder([SHORT_LINE]);
    await backOffice.insert("order_complaints", {
      order_id: order.id,
      reason,
      state,
      text: "Bundle",
    });

    expect((await getTasks()).shortages).toHaveLength(expectedCount);
  });
});

test("reservations are listed on the day of delivery and the next", async () => {
  const { addOrder, getTasks } = await setUpVendor();
  const lines = [{ qty: 1, note: "Mrs Okafor" }, { qty: 5 }];
  const order = await addOrder(lines, { delivered_at: getTestInstant(-1) });
  await addOrder(lines, { delivered_at: getTestInstant(-2) });
  await addOrder(lines, { state: "dispatched" });

  expect((await getTasks()).reservations).toMatchObject([{ order_id: order.id, note_count: 1 }]);
});

describe("route shortfalls", () => {
  async function setUpRouteOfThreeCopies() {
    const context = await setUpVendor();
    const { vendor, product } = context;
    const subscriber = await backOffice.addSubscriber(vendor);
    await backOffice.addRouteStop(subscriber, [product, product]);
    await backOffice.addRouteStop(subscriber, [product], { seq: 2 });
    await backOffice.addRouteStop(subscriber, [product], { date: getTestDate(1) });
    return context;
  }

  test("today's route is compared with the copies received", async () => {
    const { product, addOrder, getTasks } = await setUpRouteOfThreeCopies();
    await addOrder([{ qty: 2 }]);

    expect((await getTasks()).route_shortfalls).toMatchObject([
      { product: { id: product.id }, needed: 3, received: 2, covering_order_id: null },
    ]);
  });

  test("enough copies give no shortfall", async () => {
    const { addOrder, getTasks } = await setUpRouteOfThreeCopies();
    await addOrder([{ qty: 3 }]);

    expect((await getTasks()).route_shortfalls).toEqual([]);
  });

  test("an undelivered order that covers the shortfall is named", async () => {
    const { addOrder, getTasks } = await setUpRouteOfThreeCopies();
    const order = await addOrder([{ qty: 3 }], { state: "dispatched" });

    expect((await getTasks()).route_shortfalls).toMatchObject([{ covering_order_id: order.id }]);
  });

  test("an undelivered order that is too small is not named", async () => {
    const { addOrder, getTasks } = await setUpRouteOfThreeCopies();
    await addOrder([{ qty: 2 }], { state: "submitted" });

    expect((await getTasks()).route_shortfalls).toMatchObject([{ covering_order_id: null }]);
  });
});

describe("first steps", () => {
  test("a draft does not count as a first order", async () => {
    const { addOrder, getTasks } = await setUpVendor();
    await addOrder([{ qty: 1 }], { state: "draft" });

    expect(await getTasks()).toMatchObject({ has_order: false, has_daily_log: false });
  });

  test("an allocation and a daily log complete them", async () => {
    const { pos, product, addOrder, getTasks } = await setUpVendor();
    await addOrder([{ qty: 1 }], { origin: "allocation" });
    await backOffice.addDailyLog(pos, product, { counter_sold: 1 });

    expect(await getTasks()).toMatchObject({ has_order: true, has_daily_log: true });
  });
});
