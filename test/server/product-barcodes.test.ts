import { parseBarcode } from "@dawnstand/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();

/** Inserts `rows` as editions 0, 1, 2…, and returns a search that lists the editions found. */
async function createCatalog(rows) {
  const { vendor, client } = await server.signInNewVendor();
  for (const [edition, row] of rows.entries()) {
    await server.backOffice.addProduct(vendor, { edition, ...row });
  }
  return async (parameters) =>
    (await readAllPages(client, "/products", parameters)).map(({ edition }) => edition);
}

test("a code shared by 12 editions finds all, the one on sale and the next first", async () => {
  const findEditions = await createCatalog(
    Array.from({ length: 12 }, (_, index) => ({ edition_date: getTestDate(7 * (index - 9)) })),
  );
  expect(await findEditions({ barcode: "9771234567003", limit: 5 })).toEqual([
    9, 10, 11, 8, 7, 6, 5, 4, 3, 2, 1, 0,
  ]);
});

test("a scan features tomorrow's edition even if it has another code", async () => {
  const findEditions = await createCatalog([
    { edition_date: getTestDate(-1) },
    { edition_date: getTestDate() },
    { edition_date: getTestDate(1), barcode: "9771234567010" },
  ]);
  expect(await findEditions({ barcode: "9771234567003", editions: "featured" })).toEqual([1, 2]);
});

test("editions of one date are each listed once across pages", async () => {
  const findEditions = await createCatalog([{}, {}, {}]);
  expect((await findEditions({ barcode: "9771234567003", limit: 1 })).sort()).toEqual([0, 1, 2]);
});

test.each([
  ["9771234567010", "9771234567003"],
  ["036000291452", "0036000291452"],
  ["0036000291452", "036000291452"],
  ["06541238", "065400000128"],
  ["065400000128", "06541238"],
  ["9771234567003", "9771234567003 07"],
])("scanning %s finds the catalog's %s", async (scannedCode, catalogCode) => {
  const findEditions = await createCatalog([
    { barcode: catalogCode },
    { barcode: "9779999999008" },
  ]);
  expect(await findEditions({ barcode: scannedCode })).toEqual([0]);
});

test("an equal add-on goes before the latest edition", async () => {
  const findEditions = await createCatalog([
    { barcode: "9771234567003 07", edition_date: getTestDate(-30) },
    { barcode: "9771234567003 08", edition_date: getTestDate() },
  ]);
  expect(await findEditions({ barcode: "977123456700307" })).toEqual([0, 1]);
});

test("the ISSN is not used when the main code matches", async () => {
  const findEditions = await createCatalog([
    { barcode: "9771234567003" },
    { barcode: "9771234567010" },
  ]);
  expect(await findEditions({ barcode: "9771234567010" })).toEqual([1]);
});

test("a code outside 977 has no fallback", async () => {
  const findEditions = await createCatalog([{ barcode: "8412345678905" }]);
  expect(await findEditions({ barcode: "8412345678912" })).toEqual([]);
});

test("digits typed as text search by barcode", async () => {
  const findEditions = await createCatalog([{ barcode: "9771234567003" }, { barcode: "" }]);
  expect(await findEditions({ q: "9 771234 567003" })).toEqual([0]);
});

test("another distributor's barcode is not found", async () => {
  await createCatalog([{ barcode: "8412345678905" }]);
  const findEditions = await createCatalog([]);
  expect(await findEditions({ barcode: "8412345678905" })).toEqual([]);
});

test("a barcode parameter that is not a barcode is refused", async () => {
  const { client } = await server.signInNewVendor();
  await server.expectRefusal(() => client.get("/products?barcode=12ab"), {
    errors: { barcode: "invalid_barcode" },
  });
});

test("the database parses barcodes as the contract does", async () => {
  const notation = fc.stringMatching(
    /^ ?[019](\d{7}|\d{11}|\d{12}|\d{3})[ +-]?(|\d{2}|\d{5}|\d|x)$/,
  );
  const texts = fc.sample(notation, { seed: 1, numRuns: 2000 });
  const rows = await server.backOffice.query(
    "SELECT text, main_code, add_on FROM unnest($1::text[]) AS text, parse_barcode(text)",
    [texts],
  );
  for (const { text, main_code: mainCode, add_on: addOn } of rows) {
    expect(mainCode && { mainCode, addOn }, text).toEqual(parseBarcode(text));
  }
});
