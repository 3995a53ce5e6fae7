import { expect, test } from "vitest";
import { addStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** A stand that sold 4 copies at 2.50 today, and took 2 more to subscribers. */
async function createSales() {
  const { vendor, pointOfSale, product } = await addStand(backOffice);
  await backOffice.addDailyLog(pointOfSale, product, {
    counter_sold: 4,
    subscription_delivered: 2,
  });
  const client = await server.signIn(vendor);
  const addDelivery = (qty, unitCost, columns = {}) =>
    backOffice.addOrder(
      pointOfSale,
      [{ product_id: product.id, qty, unit_cost: unitCost }],
      columns,
    );
  const readEarnings = async () => (await client.get("/earnings")).body;
  return { vendor, pointOfSale, product, client, addDelivery, readEarnings };
}

test("a counter sale costs the mean of its edition's delivered copies", async () => {
  const { addDelivery, readEarnings } = await createSales();
  await addDelivery(30, "1.50");
  await addDelivery(10, "1.90");

  expect(await readEarnings()).toMatchObject({
    takings: "10.00",
    cost: "6.40",
    margin: "3.60",
    uncosted_count: 0,
  });
});

test("one delivery without a cost leaves the edition's sales out of the margin", async () => {
  const { addDelivery, readEarnings } = await createSales();
  await addDelivery(30, "1.50");
  await addDelivery(10, null);

  expect(await readEarnings()).toMatchObject({
    takings: "10.00",
    cost: "0.00",
    margin: "0.00",
    uncosted_count: 4,
  });
});

test("a dispatched order gives its cost once it is checked in", async () => {
  const { client, addDelivery, readEarnings } = await createSales();
  const order = await addDelivery(10, "1.50", { state: "dispatched" });
  expect((await readEarnings()).uncosted_count).toBe(4);

  await client.put(`/orders/${order.id}/check-in`, {
    lines: [{ line_id: order.lines[0].id, counted_qty: 9 }],
  });

  expect((await readEarnings()).cost).toBe("6.00");
});

test.each([
  ["lost", "4.50"],
  ["damaged", "0.00"],
])("3 %s copies are a loss of %s", async (reason, expectedLoss) => {
  const { pointOfSale, product, client, addDelivery, readEarnings } = await createSales();
  await addDelivery(10, "1.50");
  await client.post("/stock-adjustments", {
    pos_id: pointOfSale.id,
    product_id: product.id,
    qty: 3,
    reason,
  });

  expect(await readEarnings()).toMatchObject({ margin: "4.00", loss: expectedLoss });
});

test("publications are ranked by margin, not by takings", async () => {
  const { vendor, pointOfSale, addDelivery, readEarnings } = await createSales();
  await addDelivery(10, "2.40");
  const magazine = await backOffice.addProduct(vendor, { title: "Garden Life" });
  await backOffice.addOrder(pointOfSale, [{ product_id: magazine.id, qty: 5, unit_cost: "1.00" }]);
  await backOffice.addDailyLog(pointOfSale, magazine, { counter_sold: 1 });

  expect((await readEarnings()).publications).toMatchObject([
    { title: "Garden Life", margin: "1.50" },
    { title: "Morning Courier", margin: "0.40" },
  ]);
});
