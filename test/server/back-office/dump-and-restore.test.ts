import { readFile } from "node:fs/promises";
import { getToday, RESOURCES } from "@dawnstand/contract";
import { afterAll, expect, test } from "vitest";
import { MAIN_VENDOR } from "../../../dev/sample-data/accounts.ts";
import { loadSampleData } from "../../../dev/sample-data/load-sample-data.ts";
import { dumpDatabase, runPsql } from "./postgres-tools.ts";
import { createTestDatabase } from "../../support/test-database.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";

const now = new Date();
const original = await setUpTestServer();
await loadSampleData({ databaseUrl: original.databaseUrl, coverOrigin: original.url, now });
const { token } = await original.signInByCode({ auth_subject: MAIN_VENDOR.email });

const restoredDatabase = await createTestDatabase();
await runPsql(restoredDatabase.url, await dumpDatabase(original.databaseUrl));
const restored = await startTestServer({ DATABASE_URL: restoredDatabase.url });

afterAll(async () => {
  await restored.stop();
  await restoredDatabase.drop();
});

async function getBody(server, url) {
  const response = await fetch(server.url + url, { headers: { authorization: `Bearer ${token}` } });
  expect(response.status).toBe(200);
  return response.json();
}

const kioskId = MAIN_VENDOR.kiosks[0].id;
const today = getToday({ now, timeZone: MAIN_VENDOR.distributor.time_zone });

test.each([
  "/points-of-sale",
  "/products?q=atlantica",
  "/orders",
  "/order-complaints",
  `/daily-logs?pos_id=${kioskId}&date=${today}`,
  `/route-stops?date=${today}`,
  "/subscriber-complaints",
  "/news",
  "/movements",
  "/return-forms",
  "/returns",
  "/stock",
])("GET %s gives the same answer after a restore", async (url) => {
  const expected = await getBody(original, url);
  expect(expected.items).not.toHaveLength(0);
  // A poll marker names its database.
  expect({ ...(await getBody(restored, url)), since: expected.since }).toEqual(expected);
});

test("a marker from before the dump reports every resource as changed", async () => {
  const { since } = await getBody(original, "/subscriber-complaints");
  expect(await getBody(restored, `/subscriber-complaints?since=${since}`)).toMatchObject({
    changed: RESOURCES,
    is_reset: true,
  });
});

test("a marker from before the dump reports a complaint added after the restore", async () => {
  const { since, items } = await getBody(original, "/subscriber-complaints");
  const subscriber = { ...items[0].subscriber, vendor_id: MAIN_VENDOR.id };
  const complaint = await restored.backOffice.addSubscriberComplaint(subscriber, items[0].product);
  expect((await getBody(restored, `/subscriber-complaints?since=${since}`)).items).toMatchObject([
    { id: complaint.id },
  ]);
});

test("the documented restore steps skip the order numbers given after the dump", async () => {
  const kiosk = { id: kioskId, vendor_id: MAIN_VENDOR.id };
  const lostOrder = await original.backOffice.addOrder(kiosk, []);
  const guide = await readFile(new URL("../../../docs/deployment.md", import.meta.url), "utf8");
  await runPsql(restoredDatabase.url, /<<'SQL'\n([^]+?)\nSQL/.exec(guide)[1]);

  const newOrder = await restored.backOffice.addOrder(kiosk, []);

  expect(newOrder.number).toBeGreaterThan(lostOrder.number);
});
