import { describe, expect, test, vi } from "vitest";
import { api } from "@/src/api/base-api";
import { productsApi } from "@/src/api/products";
import { foregroundChanged } from "@/src/store/connectivity";
import { routeStopsApi } from "@/src/store/outbox/route-query";
import { ChunkedStorage } from "@/src/store/persistence/chunked-storage";
import { createInMemoryLogger } from "../../doubles/in-memory-logger.ts";
import { createInMemoryStorage } from "../../doubles/in-memory-storage.ts";
import { getTestDate } from "../../support/back-office.ts";
import { respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { getRoute } = routeStopsApi.endpoints;
const { searchProducts } = productsApi.endpoints;

const findRouteKey = (phone) =>
  phone.storage.listKeys("cache/").find((key) => /getRoute/.test(key));

async function restartOffline(phone) {
  await phone.flushStorage();
  phone.disconnect();
  await phone.restart();
}

test("a query is in the store after an offline restart, with its latest fetch time", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  const { data, fulfilledTimeStamp } = await phone.fetchRoute();
  await restartOffline(phone);
  expect(phone.select(getRoute.select(getTestDate()))).toMatchObject({ data, fulfilledTimeStamp });
});

test("a refetch with an unchanged response does not write it again", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  const setItem = vi.spyOn(phone.storage, "setItem");
  await phone.fetchRoute();
  // A later change is saved, so the refetch has had its chance to write.
  await phone.fetchRoute(getTestDate(1));
  await phone.waitUntil(() =>
    phone.storage.listKeys("").some((key) => key.includes(getTestDate(1))),
  );
  const queryKeys = setItem.mock.calls
    .map(([key]) => key)
    .filter((key) => key.includes("/queries/"));
  expect([...new Set(queryKeys)]).toEqual([expect.stringContaining(getTestDate(1))]);
});

test.each([
  ["an invalidation", [api.util.invalidateTags(["Route"])]],
  ["a return to the foreground", [foregroundChanged(false), foregroundChanged(true)]],
])("a query that no screen shows outlives %s", async (_title, actions) => {
  const { phone } = await setUpPhoneOnRound(server);
  const subscription = phone.dispatch(getRoute.initiate(getTestDate()));
  await subscription;
  subscription.unsubscribe();
  actions.forEach(phone.dispatch);
  expect(phone.getRoute().stops).toHaveLength(2);
});

test("a record that the server no longer has leaves the cache", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  phone.handleRequest = respondWithError(404, "not_found");
  await phone.fetchRoute();
  await phone.flushStorage();
  expect(findRouteKey(phone)).toBeUndefined();
});

test.each([
  ["is truncated", (text) => text.slice(0, 100)],
  ["has another shape", () => '{"version":1,"value":[]}'],
  ["has another version", (text) => text.replace('"version":1', '"version":0')],
])("a stored query that %s is deleted, and the others open", async (_title, corruptText) => {
  const { phone, kiosk } = await setUpPhoneOnRound(server);
  const key = findRouteKey(phone);
  phone.storage.values.set(key, corruptText(phone.storage.values.get(key)));
  await restartOffline(phone);
  expect(findRouteKey(phone)).toBeUndefined();
  expect(phone.getLog(kiosk).isLoaded).toBe(true);
});

test("a catalog of 5,000 editions is stored whole, in values under 1 MB", async () => {
  const { phone, vendor } = await setUpPhoneOnRound(server);
  await server.backOffice.query(
    `INSERT INTO products
       (distributor_id, barcode, title, description, edition, edition_date, price, kind, orderable)
     SELECT $1, '9771234567003', 'Łódź Weekly', repeat('Привет ', 15), edition, $2, 1, 'current', true
     FROM generate_series(1, 4998) AS edition`,
    [vendor.distributor_id, getTestDate()],
  );
  let query = await phone.fetchQuery(searchProducts, {});
  while (query.hasNextPage) {
    query = await phone.dispatch(searchProducts.initiate({}, { direction: "forward" }));
  }
  await restartOffline(phone);

  const byteCounts = [...phone.storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(phone.storage.countUsedBytes()).toBeGreaterThan(2_000_000);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  const { pages } = phone.select(searchProducts.select({})).data;
  expect(pages.flatMap((page) => page.items)).toHaveLength(5000);
});

describe("chunked storage", () => {
  const createChunks = (storage) =>
    new ChunkedStorage({ storage, logger: createInMemoryLogger() }, "p/");
  const readBack = async (storage) => (await createChunks(storage).readAll()).get("a/b");

  test("keeps an emoji that falls on a chunk boundary", async () => {
    const storage = createInMemoryStorage();
    const text = JSON.stringify("📰".repeat(200_000));
    await createChunks(storage).write("a/b", text);
    expect((await readBack(storage)) === text).toBe(true);
  });

  test("leaves no chunk of a longer previous text", async () => {
    const storage = createInMemoryStorage();
    const chunks = createChunks(storage);
    await chunks.write("a/b", "1".repeat(600_000));
    await chunks.write("a/b", "2");
    expect(await readBack(storage)).toBe("2");
  });
});
