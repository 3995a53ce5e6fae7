import { getToday, parseBarcode } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { MAIN_VENDOR } from "../../../dev/sample-data/accounts.ts";
import { loadSampleData } from "../../../dev/sample-data/load-sample-data.ts";
import { getTestInstant } from "../../support/back-office.ts";
import { getTableChecksums } from "../../support/table-checksums.ts";
import { setUpTestServer } from "../../support/test-server.ts";

// The data is loaded as of a week ago and then again now, as after a week away from the project.
const server = await setUpTestServer();
const now = new Date();
const today = getToday({ now, timeZone: MAIN_VENDOR.distributor.time_zone });
const loadAsOf = (instant) =>
  loadSampleData({ databaseUrl: server.databaseUrl, coverOrigin: server.url, now: instant });
await loadAsOf(new Date(getTestInstant(-7)));
const addedKiosk = await server.backOffice.addPointOfSale(MAIN_VENDOR, {
  name: "Added in the app",
});
await loadAsOf(now);

const client = await server.signInByCode({ auth_subject: MAIN_VENDOR.email });
const listItems = async (url) => (await client.get(url)).body.items;

test("today's round is under way", async () => {
  const stops = await listItems(`/route-stops?date=${today}`);
  expect([stops.filter((stop) => stop.delivered).length, stops.length]).toEqual([30, 47]);
});

test("one door of today's round was missed", async () => {
  const stops = await listItems(`/route-stops?date=${today}`);
  expect(stops.flatMap((stop) => stop.reason ?? [])).toEqual(["no_access"]);
});

test("today has sales", async () => {
  const { body } = await client.get(`/daily-logs?pos_id=${MAIN_VENDOR.kiosks[0].id}&date=${today}`);
  expect(Number(body.sales_total)).toBeGreaterThan(0);
});

test.each(["submitted", "accepted", "dispatched"])("one order is %s", async (state) => {
  expect(await listItems(`/orders?state=${state}`)).toHaveLength(1);
});

test("yesterday's delivery was counted short, and today's is still to be checked in", async () => {
  const { shortages, deliveries } = (await client.get("/tasks")).body;
  expect(shortages).toContainEqual(expect.objectContaining({ missing_count: 2 }));
  expect(deliveries).toContainEqual(expect.objectContaining({ date: today }));
});

test("one edition has moved, damaged and lost copies", async () => {
  const items = await listItems(`/stock?pos_id=${MAIN_VENDOR.kiosks[0].id}`);
  expect(items).toContainEqual(expect.objectContaining({ moved: -2, damaged: 2, lost: 1 }));
});

test("an open return form is still to be filled in", async () => {
  const forms = await server.backOffice.query(
    "SELECT FROM return_forms WHERE distributor_id = $1 AND deadline > now() AND id NOT IN (SELECT form_id FROM returns)",
    [MAIN_VENDOR.distributor.id],
  );
  expect(forms).toHaveLength(1);
});

test("every publication has a valid barcode of its own", async () => {
  const rows = await server.backOffice.query("SELECT DISTINCT barcode FROM products");
  expect(rows.filter(({ barcode }) => parseBarcode(barcode))).toHaveLength(60);
});

test("a later load keeps what was entered in the app", async () => {
  expect((await client.get(`/points-of-sale/${addedKiosk.id}`)).status).toBe(200);
});

test("every delivery is billed on its own day, at the vendor's discount", async () => {
  const bills = await server.backOffice.query(
    `SELECT DISTINCT date = (delivered_at AT TIME ZONE $2)::date AS is_on_delivery_day, debit = (
       SELECT sum(coalesce(delivered_qty, qty) * round(unit_price * 0.75, 2))
       FROM order_lines WHERE order_id = orders.id) AS is_discounted
     FROM orders LEFT JOIN account_movements ON order_id = orders.id
     WHERE orders.vendor_id = $1 AND state = 'delivered'`,
    [MAIN_VENDOR.id, MAIN_VENDOR.distributor.time_zone],
  );
  expect(bills).toEqual([{ is_on_delivery_day: true, is_discounted: true }]);
});

test("a debit exceeds what the vendor counted", async () => {
  expect((await client.get("/movements/overview")).body.overbilled).not.toEqual([]);
});

test("every sale of this month has a cost", async () => {
  const { body } = await client.get("/earnings");
  expect(Number(body.cost)).toBeGreaterThan(0);
  expect(body.uncosted_count).toBe(0);
});

test("each allocation was delivered on its date", async () => {
  const delays = await server.backOffice.query(
    `SELECT DISTINCT (delivered_at AT TIME ZONE $2)::date - delivery_date AS day_count
     FROM orders WHERE vendor_id = $1 AND origin = 'allocation'`,
    [MAIN_VENDOR.id, MAIN_VENDOR.distributor.time_zone],
  );
  expect(delays).toEqual([{ day_count: 0 }]);
});

test("a second load on the same day changes nothing", async () => {
  const expected = await getTableChecksums(server.backOffice);
  await loadAsOf(now);
  expect(await getTableChecksums(server.backOffice)).toEqual(expected);
});
