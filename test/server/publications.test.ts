import { beforeEach, expect, test, vi } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const NORTH = { barcode: "9771234567003" };
const NORTH_PRICE_VARIANT = { barcode: "9771234567010 07" };
const SOUTH = { barcode: "9772049363002" };
const NO_BARCODE = { barcode: "" };

const server = await setUpTestServer();
const { backOffice } = server;
let vendor, client;

beforeEach(async () => {
  ({ vendor, client } = await server.signInNewVendor());
});

const addEdition = (columns, dayOffset = 0) =>
  backOffice.addProduct(vendor, {
    title: "Local News",
    edition_date: getTestDate(dayOffset),
    ...columns,
  });

async function countPublications(...editions) {
  const { body } = await client.get(`/products?ids=${editions.map(({ id }) => id).join(",")}`);
  return new Set(body.items.map((product) => product.publication_id)).size;
}

test.each([
  ["one title and ISSN in two price variants", NORTH, NORTH_PRICE_VARIANT],
  ["one title without an ISSN", NO_BARCODE, { barcode: "036000291452" }],
  ["one title in another case and spacing", NORTH, { ...NO_BARCODE, title: "LOCAL  NEWS " }],
  ["one title whose ISSN comes first", NORTH, NO_BARCODE],
  ["one title whose ISSN comes later", NO_BARCODE, NORTH],
  ["one title and ISSN whose code comes later", NORTH, { ...NORTH, publication_code: "LN" }],
  ["one title and a blank code", NORTH, { ...NORTH, publication_code: " " }],
  [
    "two titles and one code",
    { ...NORTH, publication_code: "LN" },
    { ...SOUTH, title: "Town News", publication_code: " ln" },
  ],
])("editions with %s are one publication", async (_name, first, second) => {
  expect(await countPublications(await addEdition(first), await addEdition(second))).toBe(1);
});

test.each([
  ["one title and two ISSNs", NORTH, SOUTH],
  ["two titles and one ISSN", NORTH, { ...NORTH, title: "Local News on Sunday" }],
  ["one title, one ISSN and two codes", { publication_code: "N" }, { publication_code: "S" }],
  [
    "two titles and blank codes",
    { publication_code: "" },
    { publication_code: "", title: "Anchor" },
  ],
])("editions with %s are two publications", async (_name, first, second) => {
  expect(await countPublications(await addEdition(first), await addEdition(second))).toBe(2);
});

test("an edition without an ISSN joins the publication with the latest edition", async () => {
  const unidentified = await addEdition(NO_BARCODE);
  const south = await addEdition(SOUTH, -1);
  await addEdition(NORTH, -2);

  expect(await countPublications(unidentified, south)).toBe(1);
});

test.each([
  ["renamed", "UPDATE products SET title = 'Town News' WHERE id = $1"],
  ["backdated", "UPDATE products SET edition_date = edition_date - 7 WHERE id = $1"],
  ["deleted", "DELETE FROM products WHERE id = $1"],
])("an edition without an ISSN moves when the latest edition is %s", async (_name, sql) => {
  const unidentified = await addEdition(NO_BARCODE);
  const south = await addEdition(SOUTH, -1);
  const north = await addEdition(NORTH, -2);

  await backOffice.query(sql, [south.id]);

  expect(await countPublications(unidentified, north)).toBe(1);
});

test("editions that two transactions insert at once are joined", async () => {
  await addEdition(NO_BARCODE, -7);
  const transaction = await backOffice.pool.connect();
  await transaction.query("BEGIN");
  const { rows } = await transaction.query(
    `INSERT INTO products (distributor_id, barcode, title, edition, edition_date, price)
     VALUES ($1, $2, 'Local News', 2, current_date, 1) RETURNING id`,
    [vendor.distributor_id, NORTH.barcode],
  );

  const concurrentInsert = addEdition(NO_BARCODE);
  await vi.waitFor(async () => {
    const waiters = await transaction.query(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
    );
    expect(waiters.rowCount).toBe(1);
  }, 10_000);
  await transaction.query("COMMIT");
  transaction.release();

  expect(await countPublications(rows[0], await concurrentInsert)).toBe(1);
});

test("the assortment keeps the sales and editions of two publications with one title apart", async () => {
  const kiosk = await backOffice.addPointOfSale(vendor);
  const pastNorth = await addEdition(NORTH, -8);
  const north = await addEdition(NORTH, -1);
  const south = await addEdition(SOUTH);
  await backOffice.addDailyLog(kiosk, pastNorth, { date: getTestDate(-2), counter_sold: 9 });

  const { body } = await client.get(`/assortment?pos_id=${kiosk.id}&date=${getTestDate()}`);

  expect(body.items).toMatchObject([
    { product: { id: north.id }, is_carried: true, is_daily: false, recent_sold: 9 },
    { product: { id: pastNorth.id }, is_carried: true },
    { product: { id: south.id }, is_carried: false, is_daily: false, recent_sold: 0 },
  ]);
});
