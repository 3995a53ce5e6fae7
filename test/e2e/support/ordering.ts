import { expect } from "@playwright/test";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";

/** Screens under the top one stay in the DOM. */
export const getVisible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Inserts a vendor with a point of sale, today's newspaper and last week's magazine. */
export async function createCatalog(backOffice) {
  const vendor = await backOffice.addVendor();
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const newspaper = await backOffice.addProduct(vendor);
  const magazine = await backOffice.addProduct(vendor, {
    barcode: "036000291452",
    title: "Garden Life",
    description: "Roses and pruning",
    edition: 212,
    edition_date: getTestDate(-7),
    price: "5.90",
  });

  /** By default the order was delivered 3 days ago, with 7 of the 10 magazines. */
  function addOrder(columns = { delivered_at: getTestInstant(-3) }) {
    const lines = [
      { product_id: newspaper.id, qty: 20 },
      { product_id: magazine.id, qty: 10, delivered_qty: columns.state ? null : 7 },
    ];
    return backOffice.addOrder(pointOfSale, lines, columns);
  }

  const readOrders = () =>
    backOffice.query(
      `SELECT id, pos_id, type, state,
         ARRAY(SELECT qty FROM order_lines WHERE order_id = orders.id ORDER BY seq) AS quantities
       FROM orders WHERE vendor_id = $1 ORDER BY number`,
      [vendor.id],
    );

  return { vendor, pointOfSale, newspaper, magazine, addOrder, readOrders };
}

/** Starts on the search screen and ends in the cart. */
export async function addToCart(page, title) {
  await getVisible(page, "search-input").fill(title);
  await expect(getVisible(page, "product-row")).toHaveText([new RegExp(title)]);
  await getVisible(page, "product-add").click();
  await expect(getVisible(page, "cart-line").filter({ hasText: title })).toBeVisible();
}

export async function submitCart(page) {
  await page.getByRole("button", { name: "Review order" }).click();
  await page.getByRole("button", { name: "Submit order" }).click();
}
