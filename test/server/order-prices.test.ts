import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { withTransaction } from "../../dev/postgres.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** An order of 10 copies at 2.50, for a vendor with a discount of 20%. */
async function setUpOrder(state, lineColumns = {}) {
  const { vendor, client } = await server.signInNewVendor();
  const setDiscount = (percent) =>
    backOffice.update("vendors", vendor.id, { discount_percent: percent });
  await setDiscount(20);
  const pos = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const line = { product_id: product.id, qty: 10, ...lineColumns };
  const order = await backOffice.addOrder(pos, [line], { state });
  const getOrder = async (id = order.id) => (await client.get(`/orders/${id}`)).body;
  return {
    vendor,
    client,
    pos,
    product,
    order,
    getOrder,
    setDiscount,
    setPrice: (price) => backOffice.update("products", product.id, { price }),
    updateLine: (columns) => backOffice.update("order_lines", order.lines[0].id, columns),
    deliverOrder: () => backOffice.update("orders", order.id, { state: "delivered" }),
    getLine: async () => (await getOrder()).lines.at(-1),
  };
}

test("an undelivered line follows the catalog's price", async () => {
  const { setPrice, getLine } = await setUpOrder("dispatched");

  await setPrice("3.00");

  expect(await getLine()).toMatchObject({ unit_price: "3.00", unit_cost: "2.40" });
});

test("an undelivered line follows the discount, rounded half up to the cent", async () => {
  const { setDiscount, getLine } = await setUpOrder("submitted");

  await setDiscount(15);

  expect(await getLine()).toMatchObject({ unit_price: "2.50", unit_cost: "2.13" });
});

test("without a discount or an explicit cost, the cost is null", async () => {
  const { setDiscount, deliverOrder, getLine } = await setUpOrder("dispatched");

  await setDiscount(null);
  await deliverOrder();

  expect(await getLine()).toMatchObject({ unit_price: "2.50", unit_cost: null });
});

test("a delivered order keeps its price, cost and value through later edits", async () => {
  const { vendor, order, setPrice, setDiscount, updateLine, deliverOrder, getOrder } =
    await setUpOrder("dispatched");
  await deliverOrder();

  await setPrice("9.00");
  await setDiscount(50);
  await updateLine({ delivered_qty: 7 });
  await backOffice.update("orders", order.id, {
    state: "delivered",
    pos_id: (await backOffice.addPointOfSale(vendor)).id,
  });

  expect(await getOrder()).toMatchObject({
    cover_value: "25.00",
    lines: [{ unit_price: "2.50", unit_cost: "2.00", product: { price: "9.00" } }],
  });
});

test("within one transaction, a delivery takes the price that was set before it", async () => {
  const { product, order, getLine } = await setUpOrder("dispatched");

  await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query("UPDATE products SET price = 3 WHERE id = $1", [product.id]);
    await connection.query("UPDATE orders SET state = 'delivered' WHERE id = $1", [order.id]);
    await connection.query("UPDATE products SET price = 4 WHERE id = $1", [product.id]);
  });

  expect(await getLine()).toMatchObject({ unit_price: "3.00", unit_cost: "2.40" });
});

test("an inserted cost wins over the discount", async () => {
  const { setPrice, deliverOrder, getLine } = await setUpOrder("dispatched", { unit_cost: "1.11" });

  await setPrice("3.00");
  await deliverOrder();

  expect(await getLine()).toMatchObject({ unit_price: "3.00", unit_cost: "1.11" });
});

test("an updated cost wins even if it equaled the default", async () => {
  const { setDiscount, updateLine, deliverOrder, getLine } = await setUpOrder("dispatched");

  await updateLine({ unit_cost: "2.00" });
  await setDiscount(50);
  await deliverOrder();

  expect(await getLine()).toMatchObject({ unit_cost: "2.00" });
});

test("clearing a cost applies the discount to the line's own price", async () => {
  const { setPrice, updateLine, getLine } = await setUpOrder("delivered", { unit_cost: "1.11" });
  await setPrice("9.00");

  await updateLine({ unit_cost: null });

  expect(await getLine()).toMatchObject({ unit_price: "2.50", unit_cost: "2.00" });
});

test("a line inserted into a delivered order keeps the price of its insertion", async () => {
  const { product, order, setPrice, getOrder } = await setUpOrder("delivered");

  await setPrice("3.00");
  await backOffice.insert("order_lines", { order_id: order.id, product_id: product.id, qty: 1 });
  await setPrice("4.00");

  expect((await getOrder()).lines.map((line) => line.unit_price)).toEqual(["2.50", "3.00"]);
});

test("replacing a line's product prices it again", async () => {
  const { vendor, updateLine, getLine } = await setUpOrder("delivered");

  await updateLine({ product_id: (await backOffice.addProduct(vendor, { price: "5.00" })).id });

  expect(await getLine()).toMatchObject({ unit_price: "5.00", unit_cost: "4.00" });
});

test("a line that one statement inserts before its order is priced", async () => {
  const { vendor, pos, product, getOrder } = await setUpOrder("delivered");
  const orderId = randomUUID();

  await backOffice.query(
    `WITH allocation AS (INSERT INTO orders (id, vendor_id, pos_id, state) VALUES ($1, $2, $3, 'delivered'))
     INSERT INTO order_lines (order_id, product_id, qty) VALUES ($1, $4, 10)`,
    [orderId, vendor.id, pos.id, product.id],
  );

  expect((await getOrder(orderId)).lines).toMatchObject([
    { unit_price: "2.50", unit_cost: "2.00" },
  ]);
});

test("an uncommitted price change does not lock a vendor's draft", async () => {
  const { client, product, order } = await setUpOrder("draft");

  const response = await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query("UPDATE products SET price = 3 WHERE id = $1", [product.id]);
    return client.delete(`/orders/${order.id}`);
  });

  expect(response.status).toBe(204);
});
