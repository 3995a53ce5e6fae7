import { expect, test } from "vitest";
import { withConnection, withTransaction } from "../../dev/postgres.ts";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const receiveCopies = (line, columns = {}) =>
    backOffice.addOrder(pos, [{ product_id: product.id, ...line }], columns);
  const returnCopies = async (qty, state = "submitted") =>
    backOffice.insert("returns", {
      vendor_id: vendor.id,
      form_id: (await backOffice.addReturnForm(vendor, [product])).id,
      lines: [{ product_id: product.id, qty }],
      state,
    });
  const listStock = async (search = "") => (await client.get(`/stock${search}`)).body.items;
  return { vendor, client, pos, product, receiveCopies, returnCopies, listStock };
}

test("stock is received less sold, delivered and returned", async () => {
  const { pos, product, receiveCopies, returnCopies, listStock } = await setUpVendor();
  await receiveCopies({ qty: 50, delivered_qty: 48 });
  await backOffice.addDailyLog(pos, product, { counter_sold: 20, subscription_delivered: 9 });
  await returnCopies(5);

  expect(await listStock()).toMatchObject([
    { product_id: product.id, received: 48, sold: 20, delivered: 9, returned: 5, on_hand: 14 },
  ]);
});

test("a null delivered_qty counts as the ordered quantity", async () => {
  const { receiveCopies, listStock } = await setUpVendor();
  await receiveCopies({ qty: 12, delivered_qty: null });

  expect(await listStock()).toMatchObject([{ received: 12 }]);
});

test("an order counts only once it is delivered", async () => {
  const { receiveCopies, listStock } = await setUpVendor();
  const order = await receiveCopies({ qty: 12 }, { state: "dispatched" });
  expect(await listStock()).toEqual([]);

  await backOffice.update("orders", order.id, { state: "delivered" });
  expect(await listStock()).toMatchObject([{ received: 12 }]);
});

test("a draft return does not reduce stock", async () => {
  const { receiveCopies, returnCopies, listStock } = await setUpVendor();
  await receiveCopies({ qty: 12 });
  await returnCopies(5, "draft");

  expect(await listStock()).toMatchObject([{ returned: 0, on_hand: 12 }]);
});

test("copies logged but never received give a negative figure", async () => {
  const { pos, product, listStock } = await setUpVendor();
  await backOffice.addDailyLog(pos, product, { counter_sold: 3 });

  expect(await listStock()).toMatchObject([{ received: 0, on_hand: -3 }]);
});

test("pages list each edition once, newest first and then by title", async () => {
  const { vendor, client, pos } = await setUpVendor();
  const expectedIds = [];
  for (const dayOffset of [0, -1, -2]) {
    for (const title of ["Anchor", "Beacon", "Courier"]) {
      const product = await backOffice.addProduct(vendor, {
        title,
        edition_date: getTestDate(dayOffset),
      });
      await backOffice.addOrder(pos, [{ product_id: product.id, qty: 2 }]);
      await backOffice.addDailyLog(pos, product, { counter_sold: 1 });
      expectedIds.push(product.id);
    }
  }

  const listedIds = [];
  let cursor = "";
  do {
    const { body } = await client.get(`/stock?limit=2&after=${cursor}`);
    listedIds.push(...body.items.map((item) => item.product_id));
    cursor = body.next;
  } while (cursor);

  expect(listedIds).toEqual(expectedIds);
});

test("product_ids limits the list to those editions", async () => {
  const { vendor, pos, product, receiveCopies, listStock } = await setUpVendor();
  await receiveCopies({ qty: 10 });
  await backOffice.addDailyLog(pos, await backOffice.addProduct(vendor), { counter_sold: 1 });

  expect(await listStock(`?product_ids=${product.id}`)).toMatchObject([{ product_id: product.id }]);
});

test("a log written during an open allocation neither waits nor lists the edition twice", async () => {
  const { vendor, pos, product, listStock } = await setUpVendor();

  await withConnection(server.databaseUrl, async (connection) => {
    await connection.query("BEGIN");
    await connection.query(
      `WITH allocation AS (
         INSERT INTO orders (vendor_id, pos_id, state) VALUES ($1, $2, 'delivered') RETURNING id)
       INSERT INTO order_lines (order_id, product_id, qty) SELECT id, $3, 10 FROM allocation`,
      [vendor.id, pos.id, product.id],
    );
    await backOffice.addDailyLog(pos, product, { counter_sold: 4 });
    await connection.query("COMMIT");
  });

  expect(await listStock()).toMatchObject([{ received: 10, sold: 4, on_hand: 6 }]);
});

test("a corrected edition date moves the edition in the list", async () => {
  const { vendor, receiveCopies, listStock } = await setUpVendor();
  const postponed = await backOffice.addProduct(vendor, { edition_date: getTestDate(-5) });
  await receiveCopies({ qty: 5 });
  await receiveCopies({ product_id: (await backOffice.addProduct(vendor)).id, qty: 5 });
  await receiveCopies({ product_id: postponed.id, qty: 5 });

  await backOffice.update("products", postponed.id, { edition_date: getTestDate(1) });

  expect(await listStock("?limit=1")).toMatchObject([{ product_id: postponed.id }]);
});

test("an uncommitted correction of an edition's date does not block its sales", async () => {
  const { pos, product, listStock } = await setUpVendor();
  const log = await backOffice.addDailyLog(pos, product, { counter_sold: 1 });

  await withTransaction(server.databaseUrl, async (connection) => {
    await connection.query("UPDATE products SET edition_date = '2020-01-01' WHERE id = $1", [
      product.id,
    ]);
    await backOffice.update("daily_logs", log.id, { counter_sold: 2 });
  });

  expect(await listStock()).toMatchObject([{ sold: 2, product: { edition_date: "2020-01-01" } }]);
});
