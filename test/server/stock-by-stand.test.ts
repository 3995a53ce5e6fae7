import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { createReturnInput } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** The round leaves from the kiosk, which is first by name. */
async function setUpStands(receivedCounts) {
  const { vendor, client } = await server.signInNewVendor();
  const product = await backOffice.addProduct(vendor);
  const kiosk = await backOffice.addPointOfSale(vendor, { name: "Kiosk" });
  const stall = await backOffice.addPointOfSale(vendor, { name: "Stall" });
  for (const [index, qty] of receivedCounts.entries()) {
    await backOffice.addOrder([kiosk, stall][index], [{ product_id: product.id, qty }]);
  }

  /** Returns a figure at the kiosk, at the stall and for the whole vendor. */
  function readFigure(name) {
    return Promise.all(
      [`?pos_id=${kiosk.id}`, `?pos_id=${stall.id}`, ""].map(
        async (search) => (await client.get(`/stock${search}`)).body.items[0][name],
      ),
    );
  }
  const addRoute = async (copyCount, columns = {}) =>
    backOffice.addRouteStop(
      await backOffice.addSubscriber(vendor),
      Array(copyCount).fill(product),
      columns,
    );
  return { vendor, client, product, kiosk, stall, readFigure, addRoute };
}

test("one stand's shortfall does not lower another's stock", async () => {
  const { product, stall, readFigure } = await setUpStands([40]);

  await backOffice.addDailyLog(stall, product, { counter_sold: 15 });

  expect(await readFigure("on_hand")).toEqual([40, -15, 25]);
  expect(await readFigure("vendor_on_hand")).toEqual([25, 25, 25]);
});

test("the stands add up to the vendor's stock after a return", async () => {
  const { vendor, client, product, readFigure } = await setUpStands([10, 10]);
  const form = await backOffice.addReturnForm(vendor, [product]);

  await client.post("/returns", createReturnInput(form, product, 10));

  const [kioskCount, stallCount, vendorCount] = await readFigure("on_hand");
  expect([kioskCount + stallCount, vendorCount]).toEqual([10, 10]);
});

test("a return form's unsold copies are those of the stands that have any", async () => {
  const { vendor, client, product, kiosk, stall } = await setUpStands([40]);
  await backOffice.addDailyLog(stall, product, { counter_sold: 15 });
  const form = await backOffice.addReturnForm(vendor, [product]);

  expect((await client.get(`/return-forms/${form.id}`)).body).toMatchObject({
    unsold_count: 40,
    items: [{ unsold: 40, stands: [{ pos_id: kiosk.id, unsold: 40 }] }],
  });
});

test("to_sell leaves out the copies still owed, at the round's stand only", async () => {
  const { product, kiosk, readFigure, addRoute } = await setUpStands([131, 10]);
  await addRoute(80);
  await backOffice.addDailyLog(kiosk, product, { counter_sold: 20 });

  expect(await readFigure("to_sell")).toEqual([31, 10, 41]);
});

test("the owed copies move with the round, less those delivered from its earlier stand", async () => {
  const { vendor, product, kiosk, stall, readFigure, addRoute } = await setUpStands([10, 10]);
  await addRoute(8);
  await backOffice.addDailyLog(kiosk, product, { subscription_delivered: 3 });

  await backOffice.insert("rounds", { vendor_id: vendor.id, pos_id: stall.id });

  expect(await readFigure("owed")).toEqual([0, 5, 5]);
});

test("nothing is owed once more copies are logged than the route lists", async () => {
  const { product, kiosk, readFigure, addRoute } = await setUpStands([10, 10]);
  await addRoute(2);
  await backOffice.addDailyLog(kiosk, product, { subscription_delivered: 3 });

  expect(await readFigure("to_sell")).toEqual([7, 10, 17]);
});

test("other days' routes and deliveries do not change what is owed today", async () => {
  const { product, kiosk, readFigure, addRoute } = await setUpStands([10, 10]);
  for (const dayOffset of [-1, 0, 1]) await addRoute(2, { date: getTestDate(dayOffset) });
  await backOffice.addDailyLog(kiosk, product, {
    date: getTestDate(-1),
    subscription_delivered: 1,
  });

  expect(await readFigure("owed")).toEqual([2, 0, 2]);
});
