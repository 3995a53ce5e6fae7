import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { addStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const DATE = "2026-02-10";

async function readRows(vendor, { locale = "en", delimiter = "," } = {}) {
  const client = await server.signIn(vendor);
  const { body } = await client.get(`/movements/export?month=2026-02&locale=${locale}`);
  return parse(body, { bom: true, columns: true, delimiter });
}

test("lists the month's movements, oldest first, with the running balance", async () => {
  const vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { date: "2026-01-31", credit: "100.00" });
  await backOffice.addMovement(vendor, { date: "2026-02-28", credit: "10.50" });
  await backOffice.addMovement(vendor, {
    date: "2026-02-01",
    debit: "130.00",
    due_date: "2026-02-15",
  });
  await backOffice.addMovement(vendor, { date: "2026-03-01", credit: "999.00" });

  expect(await readRows(vendor)).toMatchObject([
    {
      Date: "2026-02-01",
      Debit: "130.00",
      Balance: "-30.00",
      "Due date": "2026-02-15",
      Currency: "EUR",
    },
    { Date: "2026-02-28", Credit: "10.50", Balance: "-19.50" },
  ]);
});

test("a month without movements is a UTF-8 attachment with only the headings", async () => {
  const { client } = await server.signInNewVendor();
  const { headers, body } = await client.get("/movements/export?month=2026-02");

  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(headers.get("content-disposition")).toBe('attachment; filename="account-2026-02.csv"');
  expect(body.toString()).toMatch(/^\uFEFFDate,.*,Currency\r\n$/);
});

test.each([
  [25, { Cost: "7.52", Margin: "2.48", "Copies of unknown cost": "0" }],
  [null, { Cost: "", Margin: "", "Copies of unknown cost": "4" }],
])("a stand's row at a discount of %s has %j", async (discountPercent, expectedCells) => {
  const { vendor, pointOfSale, product } = await addStand(backOffice, {
    vendor: { discount_percent: discountPercent },
  });
  await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 7 }]);
  await backOffice.addDailyLog(pointOfSale, product, { date: DATE, counter_sold: 4 });

  expect(await readRows(vendor)).toMatchObject([
    { "Point of sale": "Station Square", Debit: "", Takings: "10.00", ...expectedCells },
  ]);
});

test.each([
  ["es-ES", ";", "-1234,50"],
  ["es-MX", ",", "-1234.50"],
])("%s gets the separators of its spreadsheets", async (locale, delimiter, expectedBalance) => {
  const vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { date: DATE, debit: "1234.50" });

  expect(await readRows(vendor, { locale, delimiter })).toMatchObject([{ Saldo: expectedBalance }]);
});

test("quotes, separators, line breaks and accents stay as typed", async () => {
  const concept = 'Peña, "Sur";\nsecond line';
  const vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { date: DATE, concept });

  expect(await readRows(vendor)).toMatchObject([{ Concept: concept }]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["+34 kiosk", "'+34 kiosk"],
  ["-2+3", "'-2+3"],
  ["@SUM(A1)", "'@SUM(A1)"],
  [" \t\r\n\u200B=1+1", "'=1+1"],
  ["＝1+1", "'＝1+1"],
])("%j in a concept or a stand's name is not a formula", async (text, expectedCell) => {
  const { vendor, pointOfSale, product } = await addStand(backOffice, {
    pointOfSale: { name: text },
  });
  const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 1 }]);
  await backOffice.addMovement(vendor, { date: DATE, concept: text, order_id: order.id });

  expect(await readRows(vendor)).toMatchObject([
    { Concept: expectedCell, "Point of sale": expectedCell },
  ]);
});
