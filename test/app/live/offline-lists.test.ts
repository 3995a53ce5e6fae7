import { expect, test } from "vitest";
import { assortmentApi, selectAssortment } from "@/src/api/assortment";
import { stockApi } from "@/src/api/stock";
import { listOfflineQueries } from "@/src/store/live/offline-queries";
import { getTestDate } from "../../support/back-office.ts";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const listItems = (phone, { id }, dayOffset = 0) =>
  phone.select((state) => selectAssortment(state, id, getTestDate(dayOffset))).items;
const findItem = (items, { id }) => items.find(({ product }) => product.id === id);

async function setUpNextEdition() {
  const round = await setUpLivePhone(server);
  const { vendor, kiosk, courier } = round;
  await backOffice.addDailyLog(kiosk, courier, { counter_sold: 4 });
  const nextEdition = await backOffice.addProduct(vendor, {
    title: courier.title,
    edition: 2,
    edition_date: getTestDate(1),
    kind: "future",
  });
  await round.resume();
  return { ...round, nextEdition };
}

test("tomorrow's stored list equals the server's list of that date", async () => {
  const { phone, client, kiosk, nextEdition } = await setUpNextEdition();

  const { body } = await client.get(`/assortment?pos_id=${kiosk.id}&date=${getTestDate(1)}`);

  expect(body.items[0]).toMatchObject({ product: { id: nextEdition.id }, recent_sold: 4 });
  expect(listItems(phone, kiosk, 1)).toEqual(body.items);
});

test("the next morning, the assortment that holds the day's list is still kept offline", async () => {
  const { phone, stall } = await setUpLivePhone(server);

  const queries = phone.select((state) => listOfflineQueries(state, getTestDate(1)));

  const originalArgs = { pos_id: stall.id, date: getTestDate() };
  expect(queries).toContainEqual(
    expect.objectContaining({ endpointName: "getAssortment", originalArgs }),
  );
});

test("a route of products that every stand carries refetches no assortment", async () => {
  const { poll, resume, stall, courier, subscriber } = await setUpLivePhone(server);
  await backOffice.addOrder(stall, [{ product_id: courier.id, qty: 5 }]);
  await resume();

  await backOffice.addRouteStop(subscriber, [courier], { date: getTestDate(1) });

  expect([...(await poll()), ...(await resume())]).not.toContain("/assortment");
});

test("a route's new product reaches a stand that does not carry it", async () => {
  const { phone, resume, stall, subscriber, nextEdition } = await setUpNextEdition();
  await backOffice.addRouteStop(subscriber, [nextEdition], { date: getTestDate(1) });

  await resume();

  expect(findItem(listItems(phone, stall, 1), nextEdition).is_carried).toBe(true);
});

test("a corrected price is in the assortment, the stock and the route after one poll", async () => {
  const { phone, poll, kiosk, courier } = await setUpLivePhone(server);
  await backOffice.update("products", courier.id, { price: 9 });

  await poll();

  const { pages } = phone.select(stockApi.endpoints.getStock.select({ posId: kiosk.id })).data;
  expect(findItem(listItems(phone, kiosk), courier).product.price).toBe("9.00");
  expect(findItem(pages[0].items, courier).product.price).toBe("9.00");
  expect(phone.getRoute().products.find(({ id }) => id === courier.id).price).toBe("9.00");
});

test("a corrected price of tomorrow's edition is stored without any read", async () => {
  const { phone, resume, kiosk, nextEdition } = await setUpNextEdition();
  await backOffice.update("products", nextEdition.id, { price: 9 });

  expect(await resume()).toEqual([]);

  expect(findItem(listItems(phone, kiosk, 1), nextEdition).product.price).toBe("9.00");
});

test("a corrected price is in today's takings after one poll, and not in yesterday's", async () => {
  const { phone, poll, resume, kiosk, courier } = await setUpNextEdition();
  await backOffice.addDailyLog(kiosk, courier, { counter_sold: 1, date: getTestDate(-1) });
  await resume();
  await backOffice.update("products", courier.id, { price: 9 });

  await poll();

  expect(phone.getLog(kiosk).salesTotal).toBe("36.00");
  expect(phone.getLog(kiosk, getTestDate(-1)).salesTotal).toBe(courier.price);
});

test("a corrected price refetches only the log that names the product", async () => {
  const { phone, resume, kiosk, courier } = await setUpNextEdition();
  await backOffice.update("products", courier.id, { price: 9 });

  expect(await resume()).toEqual(["/daily-logs"]);

  expect(phone.getLog(kiosk).salesTotal).toBe("36.00");
});

test("a slow read does not keep a price that a poll corrected meanwhile", async () => {
  const { phone, poll, resume, kiosk, courier } = await setUpLivePhone(server);
  let overtakingPoll;
  phone.handleRequest = async (request) => {
    phone.handleRequest = forwardRequest;
    const response = await request.forward();
    await backOffice.update("products", courier.id, { price: 9 });
    const { since } = phone.store.getState().liveComplaints;
    overtakingPoll = poll();
    await phone.waitUntil((state) => state.liveComplaints.since !== since);
    return response;
  };
  const key = { pos_id: kiosk.id, date: getTestDate() };
  await phone.fetchQuery(assortmentApi.endpoints.getAssortment, key);
  await overtakingPoll;

  await resume();

  expect(findItem(listItems(phone, kiosk), courier).product.price).toBe("9.00");
});
