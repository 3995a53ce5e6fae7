import {
  dailyLogSchema,
  messageSchema,
  orderSchema,
  pointOfSaleSchema,
  savedDeliverySchema,
  vendorReturnSchema,
} from "@dawnstand/contract";
import { expect, test } from "vitest";
import { readFigures } from "../support/scenarios.ts";
import { appliedRequests, ids } from "./released-data.ts";
import { setUpUpgradedServer } from "./upgrade-harness.ts";

const { server, client } = await setUpUpgradedServer();
const readBody = async (path) => (await client.get(path)).body;

test("the session and both points of sale open", async () => {
  const { items } = await readBody("/points-of-sale");
  expect(items).toMatchObject([
    { name: "Harbour Kiosk" },
    { name: "Market Stall", email: "stall@example.com" },
  ]);
});

test("a delivered order gets the price of its delivery day", async () => {
  expect(await readBody(`/orders/${ids.oldStallOrder}`)).toMatchObject({
    cover_value: "40.00",
    lines: [{ qty: 10, unit_price: "4.00", unit_cost: null }],
  });
});

test("an undelivered order gets today's price", async () => {
  const { lines } = await readBody(`/orders/${ids.submittedOrder}`);
  expect(lines).toMatchObject([{ qty: 3, unit_price: "4.50" }]);
});

test("the daily logs keep their figures", async () => {
  expect(await readFigures(server.backOffice, { id: ids.kiosk })).toEqual({
    "City Weekly": [5, 0],
    "Morning Courier": [4, 1],
    "Sports Daily": [7, 2],
  });
});

test("marked stops keep the copies that they counted", async () => {
  const marked = { delivered: true, counted_pos_id: ids.kiosk };
  expect((await readBody("/route-stops")).items).toMatchObject([
    { ...marked, counted_product_ids: [ids.courier, ids.sports] },
    { ...marked, counted_product_ids: [ids.sports] },
    { delivered: false },
    { delivered: false },
  ]);
});

test.each([
  ["draftReturn", "draft", 7],
  ["submittedReturn", "submitted", 18],
  ["correctedReturn", "checked", 5],
])("%s keeps its state and lines", async (name, state, qty) => {
  expect(await readBody(`/returns/${ids[name]}`)).toMatchObject({ state, lines: [{ qty }] });
});

test("a submitted return gets its submitted lines, and a split that adds up to them", async () => {
  expect((await readBody(`/returns/${ids.submittedReturn}`)).submitted_lines).toMatchObject([
    { qty: 18 },
  ]);
  const sql = "SELECT sum(qty)::integer AS qty FROM return_shares WHERE return_id = $1";
  expect(await server.backOffice.query(sql, [ids.submittedReturn])).toEqual([{ qty: 18 }]);
});

test("the balance is unchanged", async () => {
  expect((await readBody("/movements")).balance).toBe("70.00");
});

const SCHEMAS_BY_RESOURCE = {
  "daily-logs": dailyLogSchema,
  messages: messageSchema,
  orders: orderSchema,
  "points-of-sale": pointOfSaleSchema,
  returns: vendorReturnSchema,
  "route-stops": savedDeliverySchema,
};

test.each(appliedRequests)(
  "a repeat of $method $url changes nothing, and its answer parses",
  async ({ key, method, url, body }) => {
    const response = await server.expectNoChange(() =>
      client.request(method, url, body, { idempotencyKey: key }),
    );
    const [, resource] = url.split("/");
    expect(SCHEMAS_BY_RESOURCE[resource].safeParse(response.body).error?.issues).toBeUndefined();
  },
);
