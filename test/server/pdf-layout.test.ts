import { expect, test } from "vitest";
import { createMonthlySummaryLayout } from "../../server/src/pdf/documents/monthly-summary.ts";
import { drawPdf } from "../../server/src/pdf/draw-pdf.ts";
import { readPdfPages, readPdfText } from "../support/read-pdf.ts";

const CONTEXT = {
  language: "en",
  locale: "en",
  currency: "EUR",
  today: "2027-01-09",
  distributorName: "Harbour Press",
  vendorEmail: "marta@example.com",
  vendorName: "Marta Ibarra",
};

function createJanuaryLayout(dates) {
  const movements = dates.map((date) => ({
    entry_number: "1",
    date,
    concept: "Fee",
    debit: "1.00",
    credit: "0.00",
  }));
  return createMonthlySummaryLayout(CONTEXT, {
    month: "2027-01",
    openingBalance: "0.00",
    movements,
  });
}

test("the current month's summary ends today, and says what it leaves out", async () => {
  const text = await readPdfText(await drawPdf(createJanuaryLayout(["2027-01-09", "2027-01-28"])));

  expect(text).toContain("1 Jan 2027 – 9 Jan 2027");
  expect(text).toContain("9 Jan 2027 Closing balance · You owe €1.00");
  expect(text).toMatch(/left\sout\s\(1\)/);
});

test("the page with the signatures has the last row and the totals", async () => {
  const pageCounts = new Set();
  for (let rowCount = 12; rowCount <= 22; rowCount++) {
    const layout = createJanuaryLayout(Array(rowCount).fill("2027-01-05"));
    const pages = await readPdfPages(await drawPdf({ ...layout, signatureLabels: ["Packed by"] }));
    pageCounts.add(pages.length);

    expect(pages.at(-1)).toMatch(/Fee.*Totals.*Packed by/s);
  }
  expect([...pageCounts]).toEqual([1, 2]);
});
