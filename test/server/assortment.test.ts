import { expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  const addEdition = (title, dayOffset = 0, columns = {}) =>
    backOffice.addProduct(vendor, { title, edition_date: getTestDate(dayOffset), ...columns });
  const receiveEdition = (product, dayOffset = 0) =>
    backOffice.addOrder(pos, [{ product_id: product.id, qty: 10 }], {
      delivered_at: getTestInstant(dayOffset),
    });
  const listItems = async (dayOffset = 0) =>
    (await client.get(`/assortment?pos_id=${pos.id}&date=${getTestDate(dayOffset)}`)).body.items;
  const listIds = async (dayOffset = 0) =>
    (await listItems(dayOffset)).map((item) => item.product.id);
  return { vendor, pos, addEdition, receiveEdition, listItems, listIds };
}

test("a vendor with no orders gets the current editions", async () => {
  const { addEdition, listIds } = await setUpVendor();
  const current = await addEdition("Anchor");
  const released = await addEdition("Beacon", 0, { kind: "future" });
  await addEdition("Courier", 3, { kind: "future" });
  await addEdition("Digest", -30, { kind: "replacement" });

  expect(await listIds()).toEqual([current.id, released.id]);
});

test("received, logged and routed editions come before the other current editions", async () => {
  const { vendor, pos, addEdition, receiveEdition, listItems } = await setUpVendor();
  await addEdition("Anchor");
  await receiveEdition(await addEdition("Received"));
  await backOffice.addDailyLog(pos, await addEdition("Logged"), { counter_sold: 1 });
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), [
    await addEdition("Routed"),
  ]);

  expect((await listItems()).map((item) => [item.product.title, item.is_carried])).toEqual([
    ["Logged", true],
    ["Received", true],
    ["Routed", true],
    ["Anchor", false],
  ]);
});

test("another point of sale's delivery is not carried", async () => {
  const { vendor, addEdition, listItems } = await setUpVendor();
  const product = await addEdition("Anchor");
  await backOffice.addOrder(await backOffice.addPointOfSale(vendor), [
    { product_id: product.id, qty: 5 },
  ]);

  expect(await listItems()).toMatchObject([{ is_carried: false, stock: null }]);
});

test("latest editions come first, by their publication's sales, then earlier editions", async () => {
  const { pos, addEdition, receiveEdition, listIds } = await setUpVendor();
  const slowSeller = await addEdition("Anchor");
  const bestSeller = await addEdition("Courier");
  const earlierEdition = await addEdition("Courier", -1);
  for (const product of [slowSeller, bestSeller, earlierEdition]) await receiveEdition(product);
  await backOffice.addDailyLog(pos, earlierEdition, { date: getTestDate(-1), counter_sold: 9 });

  expect(await listIds()).toEqual([bestSeller.id, slowSeller.id, earlierEdition.id]);
});

test("yesterday's list starts with yesterday's edition", async () => {
  const { addEdition, receiveEdition, listIds } = await setUpVendor();
  const todayEdition = await addEdition("Courier");
  const yesterdayEdition = await addEdition("Courier", -1);
  await receiveEdition(todayEdition);
  await receiveEdition(yesterdayEdition, -1);

  expect((await listIds(-1))[0]).toBe(yesterdayEdition.id);
});

test("the new edition of a publication logged lately leads without a delivery", async () => {
  const { pos, addEdition, listIds } = await setUpVendor();
  const todayEdition = await addEdition("Courier");
  const tomorrowEdition = await addEdition("Courier", 1, { kind: "future" });
  await backOffice.addDailyLog(pos, todayEdition, { counter_sold: 4 });

  expect(await listIds(1)).toEqual([tomorrowEdition.id, todayEdition.id]);
});

test("of old deliveries, only a publication's latest is listed", async () => {
  const { addEdition, receiveEdition, listIds } = await setUpVendor();
  const latest = await addEdition("Garden Life", -25, { kind: "replacement" });
  await receiveEdition(latest, -25);
  await receiveEdition(await addEdition("Garden Life", -55, { kind: "replacement" }), -55);

  expect(await listIds()).toEqual([latest.id]);
});

test("a publication is a daily when its editions are at most three days apart", async () => {
  const { addEdition, listItems } = await setUpVendor();
  await addEdition("Daily");
  await addEdition("Daily", -3, { kind: "replacement" });
  await addEdition("Weekly");
  await addEdition("Weekly", -7, { kind: "replacement" });

  expect((await listItems()).map((item) => item.is_daily)).toEqual([true, false]);
});

test("an item's stock names the recent logs that it includes", async () => {
  const { pos, addEdition, receiveEdition, listItems } = await setUpVendor();
  const product = await addEdition("Garden Life", -9);
  await receiveEdition(product, -9);
  await backOffice.addDailyLog(pos, product, { date: getTestDate(-8), counter_sold: 3 });
  await backOffice.addDailyLog(pos, product, { counter_sold: 2 });

  expect((await listItems())[0].stock).toMatchObject({
    on_hand: 5,
    recent_logs: [{ pos_id: pos.id, date: getTestDate(), counter_sold: 2 }],
  });
});

test("a catalog of 5,000 current editions gives a bounded list with every publication", async () => {
  const { vendor, listItems } = await setUpVendor();
  await backOffice.query(
    `INSERT INTO products (distributor_id, title, edition, edition_date, price)
     SELECT $1, 'Title ' || title_number, age, $2::date - age, 1
     FROM generate_series(1, 100) AS title_number, generate_series(0, 49) AS age`,
    [vendor.distributor_id, getTestDate()],
  );

  const items = await listItems();
  expect(items).toHaveLength(200);
  expect(new Set(items.slice(0, 100).map((item) => item.product.title)).size).toBe(100);
});
