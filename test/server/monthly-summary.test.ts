import { describe, expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { readPdfPages, readPdfText } from "../support/read-pdf.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();

async function readSummaryPages(movements, month = "2026-02") {
  const { vendor, client } = await server.signInNewVendor();
  const defaults = {
    vendor_id: vendor.id,
    date: "2026-02-10",
    concept: "Entry",
    debit: 0,
    credit: 0,
  };
  await server.backOffice.insertMany(
    "account_movements",
    movements.map((movement) => ({ ...defaults, ...movement })),
  );
  return readPdfPages((await client.get(`/movements/summary?month=${month}`)).body);
}

test("states the opening balance, the month's movements, totals and the closing balance", async () => {
  const [text] = await readSummaryPages([
    { date: "2026-01-31", concept: "Earlier", credit: "100.00" },
    { date: "2026-02-01", concept: "Order 1", debit: "130.00" },
    { date: "2026-02-28", concept: "Transfer", credit: "10.50" },
    { date: "2026-03-01", concept: "Later", credit: "999.00" },
  ]);

  expect(text).toContain("Opening balance €100.00");
  expect(text).toContain("Order 1 €130.00 €30.00 owed");
  expect(text).toContain("Transfer €10.50 €19.50 owed");
  expect(text).toContain("Totals €130.00 €10.50");
  expect(text).toContain("Closing balance · You owe €19.50");
  expect(text).not.toMatch(/Earlier|Later|provisional/);
});

test("carries the balance through a month without movements", async () => {
  const [text] = await readSummaryPages([{ date: "2026-01-15", credit: "70.00" }]);
  expect(text).toContain("No movements in this month");
  expect(text).toContain("Closing balance · In your favour €70.00");
});

test("marks the current month as provisional", async () => {
  const [text] = await readSummaryPages([{ credit: "1.00" }], getTestDate().slice(0, 7));
  expect(text).toContain("provisional");
});

test("is written in the vendor's saved language", async () => {
  const { client } = await server.signInNewVendor();
  await client.put("/me/preferences", { language: "es", complaint_emails: false });

  const { body } = await client.get("/movements/summary?month=2026-02");
  expect(await readPdfText(body)).toContain("Resumen de cuenta · febrero de 2026 Página 1 de 1");
});

test("keeps the largest amounts whole and on one line", async () => {
  const [text] = await readSummaryPages([
    { debit: "12345678901.23", credit: "9999999999999999.99" },
  ]);
  expect(text).toContain(
    "Entry €12,345,678,901.23 €9,999,999,999,999,999.99 €9,999,987,654,321,098.76",
  );
});

test("continues a concept that is longer than a page", async () => {
  const lines = Array.from({ length: 120 }, (_, index) => `line ${index}`);
  const pages = await readSummaryPages([{ concept: lines.join("\n") }]);
  expect(pages.join("\n").match(/line \d+/g)).toEqual(lines);
});

describe("a month of 500 movements", async () => {
  const concepts = Array.from({ length: 500 }, (_, index) => `Order ${index}`);
  const pages = await readSummaryPages(concepts.map((concept) => ({ concept, debit: "0.10" })));

  test("lists each movement once, in order", () => {
    expect(pages.join("\n").match(/Order \d+/g)).toEqual(concepts);
  });

  test("numbers every page", () => {
    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((text, index) => expect(text).toContain(`Page ${index + 1} of ${pages.length}`));
  });

  test("repeats the column headings on every page", () => {
    for (const text of pages) expect(text).toContain("Concept Debit Credit Balance");
  });

  test("closes with the exact balance", () => {
    expect(pages.at(-1)).toContain("Closing balance · You owe €50.00");
  });
});
