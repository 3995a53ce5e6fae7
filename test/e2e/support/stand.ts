import type { Page } from "@playwright/test";
import { getTestDate } from "../../support/back-office.ts";

export const DAILY_BARCODE = "9771234567003";
export const MAGAZINE_BARCODE = "036000291452";

/** A point of sale with 20 copies of a daily at 2.50 and 8 of a magazine at 5.90. */
export async function addStockedStand(backOffice) {
  const vendor = await backOffice.addVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  const daily = await backOffice.addProduct(vendor, { edition: 2, barcode: DAILY_BARCODE });
  const previousDaily = await backOffice.addProduct(vendor, {
    edition_date: getTestDate(-1),
    kind: "replacement",
    barcode: DAILY_BARCODE,
  });
  const magazine = await backOffice.addProduct(vendor, {
    title: "Garden Life",
    description: "Gardening monthly",
    edition_date: getTestDate(-3),
    price: "5.90",
    barcode: MAGAZINE_BARCODE,
  });
  await backOffice.addOrder(pos, [
    { product_id: daily.id, qty: 20 },
    { product_id: magazine.id, qty: 8 },
  ]);

  const readLogRows = () =>
    backOffice.query(
      `SELECT product_id, date::text, counter_sold, subscription_delivered FROM daily_logs
       WHERE pos_id = $1 ORDER BY date`,
      [pos.id],
    );
  return { vendor, pos, daily, previousDaily, magazine, readLogRows };
}

export function getRecordRow(page: Page, title: string) {
  return page.getByTestId("record-row").filter({ hasText: title, visible: true });
}
