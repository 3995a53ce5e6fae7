import { RESOURCES } from "@dawnstand/contract";
import pg from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import { addRound } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpPolling() {
  const round = await addRound(backOffice);
  const lines = [{ product_id: round.courier.id, qty: 5 }];
  const order = await backOffice.addOrder(round.kiosk, lines);
  const client = await server.signIn(round.vendor);
  let { since } = (await client.get("/subscriber-complaints")).body;
  async function poll(query = "") {
    const { body } = await client.get(`/subscriber-complaints?since=${since}&${query}`);
    since = body.since;
    return body;
  }
  const pos_id = round.kiosk.id;
  return {
    ...round,
    order,
    lines,
    client,
    poll,
    sell: ({ id }) =>
      client.post("/daily-logs/sales", { pos_id, date: getTestDate(), product_id: id, qty: 1 }),
    checkIn: ({ id, lines: [line] }, counted_qty) =>
      client.put(`/orders/${id}/check-in`, { lines: [{ line_id: line.id, counted_qty }] }),
    markStop: ({ id }) => client.put(`/route-stops/${id}/delivery`, { delivered: true, pos_id }),
  };
}

async function beginTransaction(isolationLevel = "READ COMMITTED") {
  const connection = await backOffice.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
  return connection;
}

describe("changed", () => {
  test.each([
    [
      "a new stop",
      ["route-stops"],
      (round) => backOffice.addRouteStop(round.subscriber, [round.sports], { seq: 3 }),
    ],
    [
      "a deleted stop",
      ["route-stops"],
      ({ firstStop }) => backOffice.query("DELETE FROM route_stops WHERE id = $1", [firstStop.id]),
    ],
    [
      "a new address",
      ["route-stops", "subscribers"],
      ({ subscriber }) => backOffice.update("subscribers", subscriber.id, { address: "1 Quay" }),
    ],
    [
      "an allocation",
      ["orders"],
      ({ kiosk, lines }) => backOffice.addOrder(kiosk, lines, { state: "accepted" }),
    ],
    [
      "a dispatched order",
      ["orders", "assortment"],
      ({ kiosk, lines }) => backOffice.addOrder(kiosk, lines, { state: "dispatched" }),
    ],
    [
      "a delivery that moves to another stand",
      ["orders", "stock"],
      ({ order, stall }) => backOffice.update("orders", order.id, { pos_id: stall.id }),
    ],
    ["a count that equals the delivery", ["orders"], ({ checkIn, order }) => checkIn(order, 5)],
    ["a count that differs", ["orders", "stock"], ({ checkIn, order }) => checkIn(order, 4)],
    [
      "a corrected delivery",
      ["orders", "stock"],
      ({ order }) => backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 4 }),
    ],
    ["a log row", ["daily-logs"], ({ kiosk, courier }) => backOffice.addDailyLog(kiosk, courier)],
    ["news", ["news"], ({ vendor }) => backOffice.addNews(vendor)],
    ["a movement", ["movements"], ({ vendor }) => backOffice.addMovement(vendor, { credit: 5 })],
    [
      "a form",
      ["return-forms"],
      ({ vendor, courier }) => backOffice.addReturnForm(vendor, [courier]),
    ],
    [
      "an edition",
      ["products", "editions"],
      ({ vendor }) => backOffice.addProduct(vendor, { edition: 2 }),
    ],
    [
      "a price",
      ["products"],
      ({ sports }) => backOffice.update("products", sports.id, { price: "2.00" }),
    ],
    [
      "a title",
      ["product-details", "products"],
      ({ sports }) => backOffice.update("products", sports.id, { title: "Athletics" }),
    ],
    [
      "a vendor's name",
      ["me"],
      ({ vendor }) => backOffice.update("vendors", vendor.id, { name: "Ana" }),
    ],
  ])("names once, for %s, %j", async (_change, expectedResources, write) => {
    const round = await setUpPolling();

    await write(round);

    expect((await round.poll()).changed).toEqual(expectedResources);
    expect((await round.poll()).changed).toBeUndefined();
  });

  test("names stock for a count that equals a dispatched order's line", async () => {
    const { checkIn, kiosk, lines, poll } = await setUpPolling();
    const order = await backOffice.addOrder(kiosk, lines, { state: "dispatched" });
    await poll();

    await checkIn(order, 5);

    expect((await poll()).changed).toEqual(["orders", "stock"]);
  });

  test("names the subject of a message", async () => {
    const { order, poll } = await setUpPolling();
    const complaint = await backOffice.insert("order_complaints", {
      order_id: order.id,
      reason: "other",
      line_ids: [],
      text: "Late",
    });
    await poll();

    await backOffice.addMessage(complaint);

    expect((await poll()).changed).toEqual(["messages", "order-complaints"]);
  });

  test("omits the changes of the distributor's other vendors", async () => {
    const { vendor, poll } = await setUpPolling();
    const otherVendor = await backOffice.addVendor({ distributor_id: vendor.distributor_id });

    await backOffice.addMovement(otherVendor, { credit: 5 });

    expect((await poll()).changed).toBeUndefined();
  });

  test("names news that was dated ahead when it is due", async () => {
    const { vendor, poll } = await setUpPolling();
    const publishedAt = getTestInstant(0.01);
    await backOffice.addNews(vendor, { published_at: publishedAt });
    await poll();

    vi.setSystemTime(publishedAt);
    onTestFinished(() => void vi.useRealTimers());

    expect((await poll()).changed).toEqual(["news"]);
  });

  test("names every resource for a marker of version 1.0.0, with only the later complaints", async () => {
    const { client, courier, subscriber, vendor } = await setUpPolling();
    await backOffice.addSubscriberComplaint(subscriber, courier);
    const [{ version }] = await backOffice.query(
      "SELECT version FROM complaint_counters WHERE vendor_id = $1",
      [vendor.id],
    );
    const { id } = await backOffice.addSubscriberComplaint(subscriber, courier);

    const { body } = await client.get(`/subscriber-complaints?since=${version}`);

    expect(body).toMatchObject({ items: [{ id }], changed: RESOURCES, is_reset: true });
  });

  test("costs an idle poll no query beyond the token's", async () => {
    const { poll } = await setUpPolling();
    const querySpy = vi.spyOn(pg.Client.prototype, "query");
    onTestFinished(() => querySpy.mockRestore());

    await poll("figures_since=0");

    const statements = querySpy.mock.calls.map(([query]) => query.text ?? query);
    expect(statements.filter((text) => /change_counters|daily_logs/.test(text))).toHaveLength(1);
  });
});

describe("edited_products", () => {
  const SET_PRICE = "UPDATE products SET price = 9 WHERE id = $1";

  test("lists an edited product once", async () => {
    const { poll, sports } = await setUpPolling();

    await backOffice.query(SET_PRICE, [sports.id]);

    expect((await poll()).edited_products).toMatchObject([{ id: sports.id, price: "9.00" }]);
    expect((await poll()).edited_products).toBeUndefined();
  });

  test("lists an edit that commits after a later one was reported", async () => {
    const { courier, poll, sports } = await setUpPolling();
    const transaction = await beginTransaction();
    await transaction.query(SET_PRICE, [courier.id]);
    await backOffice.query(SET_PRICE, [sports.id]);
    await poll();

    await transaction.query("COMMIT");

    expect((await poll()).edited_products.map(({ id }) => id)).toContain(courier.id);
  });

  test("is replaced by product-details beyond 20 products", async () => {
    const { poll, vendor } = await setUpPolling();
    for (let edition = 1; edition <= 19; edition++)
      await backOffice.addProduct(vendor, { edition });
    await poll();

    await backOffice.query("UPDATE products SET price = 9 WHERE distributor_id = $1", [
      vendor.distributor_id,
    ]);

    const { changed, edited_products } = await poll();
    expect(changed).toEqual(["product-details", "products"]);
    expect(edited_products).toBeUndefined();
  });
});

describe("an open back-office transaction", () => {
  const EDIT_SUBSCRIBER = "UPDATE subscribers SET note = 'Dog' WHERE id = $1";

  test.each(["READ COMMITTED", "REPEATABLE READ"])(
    "at %s blocks no later writer, and is reported when it commits",
    async (isolationLevel) => {
      const { subscriber, neighbour, poll } = await setUpPolling();
      const transaction = await beginTransaction(isolationLevel);
      await transaction.query(EDIT_SUBSCRIBER, [subscriber.id]);
      await backOffice.query(EDIT_SUBSCRIBER, [neighbour.id]);
      await poll();

      await transaction.query("COMMIT");

      expect((await poll()).changed).toEqual(["route-stops", "subscribers"]);
    },
  );

  test("that edits a line makes its equal count a change of stock", async () => {
    const { checkIn, order, poll } = await setUpPolling();
    const transaction = await beginTransaction();
    await transaction.query("UPDATE order_lines SET delivered_qty = 4 WHERE order_id = $1", [
      order.id,
    ]);

    await checkIn(order, 5);

    expect((await poll()).changed).toEqual(["orders", "stock"]);
  });

  test("leaves rows that a poll merges without changing the marker", async () => {
    const { subscriber, vendor, poll } = await setUpPolling();
    const transaction = await beginTransaction("REPEATABLE READ");
    for (let index = 0; index < 5; index++) {
      await transaction.query(EDIT_SUBSCRIBER, [subscriber.id]);
      await transaction.query("COMMIT AND CHAIN");
    }

    await poll();

    const rows = await backOffice.query(
      "SELECT FROM change_counters WHERE owner_id = $1 AND resource = 'route-stops'",
      [vendor.id],
    );
    expect(rows).toHaveLength(1);
    expect((await poll()).changed).toBeUndefined();
  });
});

describe("a phone's figures", () => {
  test("are named as resources without figures_since", async () => {
    const { courier, firstStop, markStop, poll, sell } = await setUpPolling();

    await sell(courier);
    expect((await poll()).changed).toEqual(["daily-logs", "stock"]);

    await markStop(firstStop);
    expect((await poll()).changed).toEqual(["daily-logs", "route-stops", "stock"]);
  });

  test("are returned instead, from figures_since on", async () => {
    const { courier, sports, secondStop, markStop, poll, sell } = await setUpPolling();
    await sell(sports);
    const { version } = (await poll("figures_since=latest")).figures;
    await markStop(secondStop);

    const { changed, figures } = await poll(`figures_since=${version}`);

    expect(changed).toBeUndefined();
    expect(figures).toMatchObject({
      version: version + 1,
      daily_logs: [{ product_id: courier.id, subscription_delivered: 2 }],
      route_stops: [{ id: secondStop.id, delivered: true }],
    });
  });
});

describe("figures_known", () => {
  async function setUpOwnWrites() {
    const round = await setUpPolling();
    await round.sell(round.sports);
    const { body } = await round.markStop(round.secondStop);
    return { ...round, query: `figures_since=0&figures_known=${body.figure_version}` };
  }

  test("makes the poll after the client's own writes an idle one", async () => {
    const { poll, query } = await setUpOwnWrites();
    const querySpy = vi.spyOn(pg.Client.prototype, "query");
    onTestFinished(() => querySpy.mockRestore());

    const answers = [await poll(query), await poll("figures_since=2")];

    expect(answers.map(({ figures }) => figures)).toEqual([undefined, undefined]);
    const statements = querySpy.mock.calls.map(([statement]) => statement.text ?? statement);
    expect(statements.filter((text) => /change_counters|daily_logs/.test(text))).toHaveLength(2);
  });

  test("is ignored when anything else has changed", async () => {
    const { poll, query, vendor } = await setUpOwnWrites();
    await backOffice.addMovement(vendor, { credit: 5 });

    const { changed, figures } = await poll(query);

    expect(changed).toEqual(["movements"]);
    expect(figures.daily_logs).toHaveLength(2);
  });

  test("is ignored after a poll that skipped the figures", async () => {
    const { poll, query } = await setUpOwnWrites();
    await poll("figures_since=latest");

    expect((await poll(query)).figures.daily_logs).toHaveLength(2);
  });
});
