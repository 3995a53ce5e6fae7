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
      ["route-stops"],
      ({ subscriber }) => backOffice.update("subscribers", subscriber.id, { address: "1 Quay" }),
    ],
    [
      "an allocation",
      ["orders"],
      ({ kiosk, lines }) => backOffice.addOrder(kiosk, lines, { state: "accepted" }),
    ],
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
    ["an edition", ["products"], ({ vendor }) => backOffice.addProduct(vendor, { edition: 2 })],
    [
      "a price",
      ["product-details", "products"],
      ({ sports }) => backOffice.update("products", sports.id, { price: "2.00" }),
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

      expect((await poll()).changed).toEqual(["route-stops"]);
    },
  );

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
