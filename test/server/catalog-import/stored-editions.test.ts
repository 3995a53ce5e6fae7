import { randomUUID } from "node:crypto";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { importCatalog } from "../../../server/src/catalog-import/import-catalog.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { writeCatalogFile } from "./catalog-files.ts";

const EDITION = { title: "Local News", edition: 5, edition_date: "2027-03-17", price: "2.40" };
const NORTH = { ...EDITION, barcode: "9771234567003" };
const SOUTH = { ...EDITION, barcode: "9772049363002" };

const server = await setUpTestServer();
const { backOffice } = server;
let vendor, client;

beforeEach(async () => {
  ({ vendor, client } = await server.signInNewVendor());
});

async function importRows(
  rows,
  { databaseUrl = server.databaseUrl, onProgress = () => {}, ...options } = {},
) {
  const columns = Object.keys(rows[0]);
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  const filePath = await writeCatalogFile(lines.map((cells) => cells.join(",")).join("\n"));
  const importOptions = { distributor: vendor.distributor_id, encoding: "UTF-8", ...options };
  return importCatalog(databaseUrl, filePath, importOptions, onProgress);
}

const listProducts = () =>
  backOffice.query(
    "SELECT * FROM products WHERE distributor_id = $1 ORDER BY edition_date, barcode",
    [vendor.distributor_id],
  );

test("a new edition takes the defaults of the columns that the file lacks", async () => {
  await importRows([EDITION]);

  expect(await listProducts()).toMatchObject([
    { ...EDITION, barcode: "", description: "", cover_url: null, kind: "current", orderable: true },
  ]);
});

test("editions are counted as added, changed or unchanged", async () => {
  await importRows([NORTH, SOUTH]);

  const counts = await importRows([NORTH, { ...SOUTH, price: "3.00" }, { ...NORTH, edition: 6 }]);

  expect(counts).toEqual({ added: 1, changed: 1, unchanged: 1 });
});

test.each([
  ["its price", NORTH, { ...NORTH, price: "2.80" }],
  ["its price variant", NORTH, { ...NORTH, barcode: "9771234567010" }],
  ["a missing barcode", { ...EDITION, barcode: "" }, NORTH],
  ["a missing code", NORTH, { ...NORTH, publication_code: "LN" }],
  ["its title's spelling", { ...NORTH, title: "LOCAL NEWS " }, NORTH],
  ["a description, with a blank cell", NORTH, { ...NORTH, description: "" }],
  [
    "the title and ISSN under a code",
    { ...NORTH, publication_code: "LN" },
    { ...SOUTH, title: "Town News", publication_code: "LN" },
  ],
])("a row corrects %s in place", async (_name, storedValues, row) => {
  const { id } = await backOffice.addProduct(vendor, storedValues);

  expect(await importRows([row])).toEqual({ added: 0, changed: 1, unchanged: 0 });
  expect(await listProducts()).toMatchObject([{ ...row, id }]);
});

test("a column that the file lacks keeps its stored value", async () => {
  const stored = await backOffice.addProduct(vendor, {
    ...NORTH,
    publication_code: "LN",
    cover_url: "https://example.com/5.jpg",
    kind: "replacement",
    orderable: false,
  });

  await importRows([{ ...EDITION, price: "2.80" }]);

  expect(await listProducts()).toEqual([{ ...stored, price: "2.80" }]);
});

test("a row without an ISSN corrects the publication with the latest edition", async () => {
  await importRows([NORTH, SOUTH, { ...SOUTH, edition: 6, edition_date: "2027-03-18" }]);

  await importRows([{ ...EDITION, price: "2.80" }]);

  expect(await listProducts()).toMatchObject([NORTH, { ...SOUTH, price: "2.80" }, { edition: 6 }]);
});

test("an edition that SQL stored twice is corrected twice, but not its price variant", async () => {
  const variant = { ...NORTH, barcode: "9771234567010", price: "9.00" };
  for (const values of [NORTH, NORTH, variant]) await backOffice.addProduct(vendor, values);

  await importRows([{ ...NORTH, price: "2.80" }]);

  expect((await listProducts()).map(({ price }) => price)).toEqual(["2.80", "2.80", "9.00"]);
});

test("a number that restarts in another year is another edition", async () => {
  await importRows([EDITION]);

  expect(await importRows([{ ...EDITION, edition_date: "2028-03-17" }])).toMatchObject({
    added: 1,
  });
});

test("a repeated row is loaded once", async () => {
  expect(await importRows([NORTH, NORTH])).toEqual({ added: 1, changed: 0, unchanged: 0 });
  expect(await listProducts()).toHaveLength(1);
});

test("two rows that disagree about an edition load nothing", async () => {
  await expect(importRows([SOUTH, NORTH, { ...NORTH, price: "2.80" }])).rejects.toThrow(
    "Row 4, column price: differs from row 3",
  );
  expect(await listProducts()).toEqual([]);
});

test("concurrent imports add each edition once", async () => {
  const results = await Promise.all([1, 2, 3].map(() => importRows([NORTH, SOUTH])));

  expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 2]);
  expect(await listProducts()).toHaveLength(2);
});

test("another distributor's edition is not corrected", async () => {
  await backOffice.addProduct(await backOffice.addVendor(), NORTH);

  expect(await importRows([{ ...NORTH, price: "2.80" }])).toMatchObject({ added: 1, changed: 0 });
});

test("a barcode that lost its leading zero is found by a scan", async () => {
  await importRows([{ ...EDITION, barcode: "36000291452" }]);

  expect((await client.get("/products?barcode=036000291452")).body.items).toMatchObject([EDITION]);
});

test("progress names the ignored columns and the rows written", async () => {
  const messages = [];

  await importRows([{ ...EDITION, EAN: "1" }], { onProgress: (message) => messages.push(message) });

  expect(messages).toEqual(["Rows read: 1", "Columns ignored: EAN", "Writing: 1 of 1"]);
});

test.each(["Harbour Press", "00000000-0000-0000-0000-000000000000"])(
  "distributor %s is refused",
  async (distributor) => {
    await expect(importRows([NORTH], { distributor })).rejects.toThrow(
      "not the id of any distributor",
    );
  },
);

test("a role with grants on products and distributors alone can import", async () => {
  const url = new URL(server.databaseUrl);
  url.username = `importer_${randomUUID().replaceAll("-", "")}`;
  url.password = randomUUID();
  await backOffice.query(`
    CREATE ROLE ${url.username} LOGIN PASSWORD '${url.password}';
    GRANT SELECT ON distributors TO ${url.username};
    GRANT SELECT, INSERT, UPDATE, DELETE ON products TO ${url.username}`);
  onTestFinished(() =>
    backOffice.query(`DROP OWNED BY ${url.username}; DROP ROLE ${url.username}`),
  );
  await backOffice.addProduct(vendor, { ...EDITION, barcode: "", price: "1.00" });

  const counts = await importRows([NORTH, { ...NORTH, edition: 6 }], { databaseUrl: url.href });

  expect(counts).toEqual({ added: 1, changed: 1, unchanged: 0 });
});
