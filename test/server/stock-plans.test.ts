import { beforeAll, expect, test } from "vitest";
import { withTransaction } from "../../dev/postgres.ts";
import { addStockedStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const HISTORY_DAY_COUNT = 1095;

const server = await setUpTestServer();
const { backOffice } = server;
let vendor, pos, daily;

// The statistics describe two order lines and one log; the tables then gain three years of both.
beforeAll(async () => {
  ({ vendor, pos, daily } = await addStockedStand(backOffice));
  await backOffice.addDailyLog(pos, daily, { counter_sold: 1 });
  for (const table of ["products", "orders", "order_lines", "daily_logs"]) {
    await backOffice.query(
      `ALTER TABLE ${table} SET (autovacuum_enabled = false); ANALYZE ${table}`,
    );
  }
  await backOffice.query(
    `WITH editions AS (
       INSERT INTO products (distributor_id, title, edition, edition_date, price)
       SELECT $1, 'Evening Post', age, current_date - age, 2 FROM generate_series(1, $4) AS age
       RETURNING id, edition_date
     ), logs AS (
       INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, counter_sold)
       SELECT $2, $3, edition_date, id, 5 FROM editions
     ), allocations AS (
       INSERT INTO orders (id, vendor_id, pos_id, state)
       SELECT id, $2, $3, 'delivered' FROM editions RETURNING id
     )
     INSERT INTO order_lines (order_id, product_id, qty) SELECT id, id, 10 FROM allocations`,
    [vendor.distributor_id, vendor.id, pos.id, HISTORY_DAY_COUNT],
  );
});

/**
 * Returns how many table rows and index entries `sql` reads, its triggers included. The index of the
 * change counters is left out: it has an entry per resource, and holds no history.
 */
function countReadRows(sql, values) {
  return withTransaction(server.databaseUrl, async (connection) => {
    await connection.query(sql, values);
    const { rows } = await connection.query(
      `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::integer AS row_count FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relname <> 'change_counters_by_owner'`,
    );
    return rows[0].row_count;
  });
}

test("an edition's stock reads only that edition's rows", async () => {
  const sql = "SELECT * FROM get_stock_levels($1, NULL, $2)";

  expect(await countReadRows(sql, [vendor.id, [daily.id]])).toBeLessThan(10);
});

test("a page of the stock list reads only its own dates", async () => {
  const sql = "SELECT list_stocked_products($1, NULL, current_date - 500, 5)";

  expect(await countReadRows(sql, [vendor.id])).toBeLessThan(60);
});

test("a new stand's empty stock list does not read the other stand's history", async () => {
  const newPos = await backOffice.addPointOfSale(vendor);
  const sql = "SELECT list_stocked_products($1, $2, 'infinity', 50)";

  expect(await countReadRows(sql, [vendor.id, newPos.id])).toBeLessThan(10);
});

test("inserting an order line reads no history", async () => {
  const order = await backOffice.addOrder(pos, [], { state: "dispatched" });
  const sql = "INSERT INTO order_lines (order_id, product_id, qty) VALUES ($1, $2, 10)";

  expect(await countReadRows(sql, [order.id, daily.id])).toBeLessThan(20);
});

test("delivering an order does not write its lines again", async () => {
  const line = { product_id: daily.id, qty: 10 };
  const order = await backOffice.addOrder(pos, [line], { state: "dispatched" });
  const readRowVersions = () =>
    backOffice.query("SELECT xmin FROM order_lines WHERE order_id = $1", [order.id]);
  const insertedVersions = await readRowVersions();

  await backOffice.update("orders", order.id, { state: "delivered" });

  expect(await readRowVersions()).toEqual(insertedVersions);
});

test("deleting a product can check each foreign key to it through an index", async () => {
  const unindexedKeys = await backOffice.query(
    `SELECT conname FROM pg_constraint WHERE confrelid = 'products'::regclass AND NOT EXISTS (
       SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`,
  );

  expect(unindexedKeys).toEqual([]);
});
