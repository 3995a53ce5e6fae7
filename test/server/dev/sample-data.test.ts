import { getToday, parseBarcode } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { MAIN_VENDOR } from "../../../dev/sample-data/accounts.ts";
import { loadSampleData } from "../../../dev/sample-data/load-sample-data.ts";
import { getTestInstant } from "../../support/back-office.ts";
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

test("a second load on the same day leaves the account as it was", async () => {
  const expected = await listItems("/movements");
  await loadAsOf(now);
  expect(await listItems("/movements")).toEqual(expected);
});
