import { getTestDate } from "../support/back-office.ts";
import { addWeeklyHistory } from "../support/scenarios.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { getVisible, submitCart } from "./support/ordering.ts";

let vendor, kiosk, nextEdition;

test.beforeEach(async ({ backOffice }) => {
  vendor = await backOffice.addVendor();
  kiosk = await backOffice.addPointOfSale(vendor);
  nextEdition = await backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    edition: 732,
    edition_date: getTestDate(6),
  });
});

const listOrderedLines = (backOffice) =>
  backOffice.query(
    "SELECT pos_id, qty FROM order_lines JOIN orders ON orders.id = order_id WHERE product_id = $1",
    [nextEdition.id],
  );

async function addPastOrderAtSecondKiosk(backOffice) {
  const secondKiosk = await backOffice.addPointOfSale(vendor, { name: "West Pier" });
  const pastEdition = await backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    edition_date: getTestDate(-50),
  });
  return backOffice.addOrder(secondKiosk, [{ product_id: pastEdition.id, qty: 12 }]);
}

test("a suggestion gives its reason in one line", async ({ page, app, backOffice }) => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  await app.signIn(vendor, "/suggestions");
  await expect(page.getByTestId("suggestion-row")).toContainText(
    "5 for subscribers · Last 3 editions sold about 16",
  );
  await expectAccessible(page);
});

test("one tap fills the cart with the suggested copies", async ({ page, app, backOffice }) => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  await app.signIn(vendor, "/suggestions");
  await page.getByTestId("suggestions-fill-cart").click();
  await submitCart(page);
  await expect(getVisible(page, "order-state")).toHaveText("Submitted");
  expect(await listOrderedLines(backOffice)).toEqual([{ pos_id: kiosk.id, qty: 23 }]);
});

test("too little history gives no suggestion", async ({ page, app, backOffice }) => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 2);
  await app.signIn(vendor, "/suggestions");
  await expect(page.getByText("Nothing to suggest")).toBeVisible();
});

test("Order again orders the next edition for the order's point of sale", async ({
  page,
  app,
  backOffice,
}) => {
  const order = await addPastOrderAtSecondKiosk(backOffice);
  await app.signIn(vendor, `/order/${order.id}`);
  await page.getByTestId("order-again").click();
  await submitCart(page);
  await expect(getVisible(page, "order-state")).toHaveText("Submitted");
  expect(await listOrderedLines(backOffice)).toEqual([{ pos_id: order.pos_id, qty: 12 }]);
});

test("suggestions do not join another point of sale's cart", async ({ page, app, backOffice }) => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  const order = await addPastOrderAtSecondKiosk(backOffice);
  await app.signIn(vendor, `/order/${order.id}`);
  await page.getByTestId("order-again").click();
  await expect(page.getByTestId("cart-review")).toBeVisible();
  await app.restart("/suggestions");
  await page.getByTestId("suggestions-fill-cart").click();
  await expect(page.getByText("The cart holds an order for another point of sale")).toBeVisible();
});
