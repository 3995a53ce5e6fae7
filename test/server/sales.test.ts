import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  async function addSoldEdition(title, dayOffset, receivedCount, figures, columns = {}) {
    const date = getTestDate(dayOffset);
    const product = await backOffice.addProduct(vendor, { title, edition_date: date, ...columns });
    await backOffice.addOrder(pos, [{ product_id: product.id, qty: receivedCount }]);
    await backOffice.addDailyLog(pos, product, { date, ...figures });
  }
  return { vendor, client, pos, addSoldEdition };
}

test("a day's takings are exact and split into counter and subscription", async () => {
  const { vendor, client, pos } = await setUpVendor();
  const product = await backOffice.addProduct(vendor, { price: "0.10" });
  await backOffice.addDailyLog(pos, product, { counter_sold: 3, subscription_delivered: 7 });

  expect((await client.get("/sales")).body.items).toEqual([
    {
      pos_id: pos.id,
      date: getTestDate(),
      counter_sold: 3,
      counter_total: "0.30",
      subscription_delivered: 7,
      subscription_total: "0.70",
    },
  ]);
});

test.each([7, 30, 90])("the %i-day range ends today and includes its first day", async (days) => {
  const { vendor, client, pos } = await setUpVendor();
  const product = await backOffice.addProduct(vendor);
  for (const dayOffset of [-days, 1 - days, 0]) {
    await backOffice.addDailyLog(pos, product, { date: getTestDate(dayOffset), counter_sold: 1 });
  }

  const { body } = await client.get(`/sales?days=${days}`);
  expect(body.items.map((item) => item.date)).toEqual([getTestDate(1 - days), getTestDate()]);
});

test("another range is refused", async () => {
  const { client } = await setUpVendor();

  await server.expectRefusal(() => client.get("/sales?days=365"), {
    errors: { days: "invalid_value" },
  });
});

test("a past day keeps its price after a price change", async () => {
  const { vendor, client, pos } = await setUpVendor();
  const product = await backOffice.addProduct(vendor, { price: "2.00" });
  await backOffice.addDailyLog(pos, product, { date: getTestDate(-1), counter_sold: 1 });
  await backOffice.addDailyLog(pos, product, { counter_sold: 1 });
  await backOffice.update("products", product.id, { price: "3.00" });

  const { body } = await client.get("/sales");
  expect(body.items.map((item) => item.counter_total)).toEqual(["2.00", "3.00"]);
});

test("pos_id excludes the other points of sale", async () => {
  const { vendor, client, pos } = await setUpVendor();
  const product = await backOffice.addProduct(vendor);
  await backOffice.addDailyLog(pos, product, { counter_sold: 1 });
  await backOffice.addDailyLog(await backOffice.addPointOfSale(vendor), product, {
    counter_sold: 5,
  });

  expect((await client.get(`/sales?pos_id=${pos.id}`)).body.items).toMatchObject([
    { counter_sold: 1 },
  ]);
});

test("sell-through sums a publication's editions, subscribers' copies included", async () => {
  const { client, addSoldEdition } = await setUpVendor();
  await addSoldEdition("Courier", -2, 10, { counter_sold: 5, subscription_delivered: 4 });
  await addSoldEdition("Courier", -1, 10, { counter_sold: 8 });
  await addSoldEdition("Garden Life", -3, 10, { counter_sold: 2 });

  expect((await client.get("/sales/sell-through")).body).toMatchObject({
    best: [{ title: "Courier", received: 20, sold: 17 }],
    worst: [{ title: "Garden Life", received: 10, sold: 2 }],
  });
});

test("sell-through ignores today's editions and those before the range", async () => {
  const { client, addSoldEdition } = await setUpVendor();
  await addSoldEdition("Courier", 0, 10, { counter_sold: 1 });
  await addSoldEdition("Courier", -7, 10, { counter_sold: 1 });

  expect((await client.get("/sales/sell-through?days=7")).body).toEqual({
    best: [],
    worst: [],
    publications: [],
  });
});

test("a stock mismatch does not raise sell-through above 100%", async () => {
  const { client, addSoldEdition } = await setUpVendor();
  await addSoldEdition("Courier", -1, 10, { counter_sold: 14 });

  expect((await client.get("/sales/sell-through")).body.best).toMatchObject([
    { received: 10, sold: 10 },
  ]);
});

test("two publications that share a title are ranked apart", async () => {
  const { client, addSoldEdition } = await setUpVendor();
  await addSoldEdition("Local News", -1, 10, { counter_sold: 9 }, { barcode: "9771234567003" });
  await addSoldEdition("Local News", -1, 10, { counter_sold: 2 }, { barcode: "9772049363002" });

  expect((await client.get("/sales/sell-through")).body).toMatchObject({
    best: [{ received: 10, sold: 9 }],
    worst: [{ received: 10, sold: 2 }],
  });
});
