import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { assortmentApi, selectAssortment } from "@/src/api/assortment";
import { api } from "@/src/api/base-api";
import { cacheOrder, ordersApi } from "@/src/api/orders";
import { stockApi } from "@/src/api/stock";
import { readClock } from "@/src/store/clock";
import { MAX_HEAVY_DELAY_MS, MAX_SCREEN_DELAY_MS } from "@/src/store/live/live-sync";
import { getTestDate } from "../../support/back-office.ts";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { advanceClock, failReadsOf, mountQuery, setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { getAssortment } = assortmentApi.endpoints;
const { getOrders } = ordersApi.endpoints;

// Each sweep is then due after between a quarter and half of its longest delay.
const drawRandom = Math.random;
beforeEach(() => void vi.spyOn(Math, "random").mockImplementation(() => 0.25 + drawRandom() / 4));
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test("an idle phone sends only polls, however much time passes", async () => {
  const { poll } = await setUpLivePhone(server);

  advanceClock(8 * 60 * 60_000);

  expect(await poll()).toEqual([]);
});

test("the first poll after a sign-in repeats no read", async () => {
  const { phone } = await setUpLivePhone(server);

  const paths = phone.requests.map(({ path }) => path);

  expect(paths.filter((path) => path === `/route-stops?date=${getTestDate()}`)).toHaveLength(1);
});

test("a restart refetches nothing that is unchanged", async () => {
  const { phone, resume } = await setUpLivePhone(server);

  await phone.restart();

  expect(await resume()).toEqual([]);
});

test("a new stop refetches only the routes, with the next poll", async () => {
  const round = await setUpLivePhone(server);
  await round.addStop();

  expect(await round.poll()).toEqual(["/route-stops", "/route-stops"]);
  expect(round.phone.getRoute().stops).toHaveLength(3);
});

test("a failed refetch is repeated", async () => {
  const { phone, poll, ...round } = await setUpLivePhone(server);
  await round.addStop();
  phone.handleRequest = failReadsOf("/route-stops");
  await poll();
  phone.handleRequest = forwardRequest;

  advanceClock(MAX_SCREEN_DELAY_MS);
  await poll();

  expect(phone.getRoute().stops).toHaveLength(3);
});

test("a change whose refetch failed survives a restart", async () => {
  const { phone, poll, resume, ...round } = await setUpLivePhone(server);
  await round.addStop();
  phone.handleRequest = failReadsOf("/route-stops");
  await poll();
  await phone.flushStorage();
  phone.handleRequest = forwardRequest;

  await phone.restart();
  await resume();

  expect(phone.getRoute().stops).toHaveLength(3);
});

test("a new edition reaches a mounted assortment with the next poll", async () => {
  const { phone, vendor, kiosk, poll } = await setUpLivePhone(server);
  await mountQuery(phone, getAssortment, { pos_id: kiosk.id, date: getTestDate() });
  const edition = await backOffice.addProduct(vendor, { edition: 2 });

  await poll();

  const { items } = phone.select((state) => selectAssortment(state, kiosk.id, getTestDate()));
  expect(items.map(({ product }) => product.id)).toContain(edition.id);
});

test("a new return form is fetched with the next poll", async () => {
  const { vendor, courier, poll } = await setUpLivePhone(server);
  await backOffice.addReturnForm(vendor, [courier]);

  expect(await poll()).toContain("/return-forms");
});

test("a catalog that is loaded row by row is not refetched after each poll", async () => {
  const { vendor, poll } = await setUpLivePhone(server);
  await backOffice.addProduct(vendor, { edition: 2 });
  await poll();
  await backOffice.addProduct(vendor, { edition: 3 });

  expect(await poll()).toEqual([]);
});

test("a second news item is fetched with the next poll", async () => {
  const { vendor, poll } = await setUpLivePhone(server);
  await backOffice.addNews(vendor);
  await poll();
  await backOffice.addNews(vendor);

  expect(await poll()).toContain("/news");
});

test("the return forms are refetched once when a deadline passes", async () => {
  const { phone, vendor, courier, poll, resume } = await setUpLivePhone(server);
  const deadline = new Date(phone.select(readClock).now.getTime() + MAX_HEAVY_DELAY_MS);
  await backOffice.addReturnForm(vendor, [courier], { deadline });
  await resume();

  advanceClock(2 * MAX_HEAVY_DELAY_MS);
  expect(await poll()).toContain("/return-forms");

  advanceClock(MAX_SCREEN_DELAY_MS);
  expect(await poll()).toEqual([]);
});

test("a screen that opens refetches only what has changed", async () => {
  const { phone, kiosk, vendor, poll } = await setUpLivePhone(server);
  await backOffice.addProduct(vendor, { edition: 2 });
  await poll();

  expect(await mountQuery(phone, getOrders, {})).toBe(0);
  expect(await mountQuery(phone, getAssortment, { pos_id: kiosk.id, date: getTestDate() })).toBe(1);
});

test("a screen opens on a saved record whose earlier read is still running", async () => {
  const { phone } = await setUpLivePhone(server);
  const { getOrder } = ordersApi.endpoints;
  const [{ id }] = phone.select(getOrders.select({})).data.pages[0].items;
  const order = phone.select(getOrder.select(id)).data;
  phone.dispatch(api.util.invalidateTags(["Order"]));
  const read = phone.fetchQuery(getOrder, id);
  phone.dispatch(cacheOrder(order));
  const initiate = vi.spyOn(getOrder, "initiate");

  await Promise.all([read, phone.dispatch(getOrder.initiate(id))]);

  expect(initiate.mock.calls.length).toBeLessThanOrEqual(2);
});

test("a list of several pages is refetched with one request after a restart", async () => {
  const { phone, kiosk, resume, vendor } = await setUpLivePhone(server);
  const order = { vendor_id: vendor.id, pos_id: kiosk.id, type: "store", state: "accepted" };
  await backOffice.insertMany("orders", Array(200).fill(order));
  await phone.fetchQuery(getOrders, {});
  for (let pageIndex = 1; pageIndex < 3; pageIndex++) {
    await phone.dispatch(getOrders.initiate({}, { direction: "forward", subscribe: false }));
  }
  await phone.flushStorage();
  await phone.restart();
  expect(phone.select(getOrders.select({})).data.pages).toHaveLength(3);

  expect((await resume()).filter((path) => path === "/orders")).toHaveLength(1);
});

test("a stand that was never opened is stored for today and tomorrow", async () => {
  const { phone, stall } = await setUpLivePhone(server);
  phone.disconnect();

  await phone.restart();

  expect(phone.select(stockApi.endpoints.getStock.select({ posId: stall.id })).data).toBeDefined();
  for (const date of [getTestDate(), getTestDate(1)]) {
    expect(phone.getLog(stall, date).isLoaded).toBe(true);
    expect(phone.select((state) => selectAssortment(state, stall.id, date)).items).toHaveLength(2);
  }
});
