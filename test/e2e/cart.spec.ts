import { getTestDate } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { createCatalog } from "../support/scenarios.ts";
import { addToCart, getVisible, submitCart } from "./support/ordering.ts";

let catalog;

test.beforeEach(async ({ app, backOffice }) => {
  catalog = await createCatalog(backOffice);
  await app.signIn(catalog.vendor, "/search");
});

for (const [type, dayOffset] of [
  ["future", 7],
  ["replacement", -30],
]) {
  test(`a cart of ${type} editions makes a ${type} order`, async ({ page, backOffice }) => {
    const edition = { title: "Puzzle Week", kind: type, edition_date: getTestDate(dayOffset) };
    await backOffice.addProduct(catalog.vendor, edition);
    await addToCart(page, "Puzzle Week");
    await submitCart(page);
    await expect(page.getByTestId("order-state")).toHaveText("Submitted");
    expect(await catalog.readOrders()).toMatchObject([{ type }]);
  });
}

test("a line that does not fit the chosen type is marked", async ({ page }) => {
  await addToCart(page, "Morning Courier");
  await page.getByTestId("cart-type-replacement").click();
  await expect(page.getByTestId("cart-line-error")).toContainText("dated before today");
  await expect(page.getByTestId("cart-review")).toBeDisabled();
  await page.getByTestId("cart-suggested-type-action").click();
  await expect(page.getByTestId("cart-review")).toBeEnabled();
});

test("a quantity that is not a whole number blocks the order", async ({ page }) => {
  await addToCart(page, "Garden Life");
  await page.getByTestId("cart-quantity-input").fill("1.000");
  await expect(page.getByTestId("cart-quantity-error")).toHaveText("Enter a whole number");
  await expect(page.getByTestId("cart-review")).toBeDisabled();
});

test("the order goes to the point of sale chosen in the cart", async ({
  page,
  app,
  backOffice,
}) => {
  const pier = await backOffice.addPointOfSale(catalog.vendor, { name: "West Pier" });
  await app.restart("/points-of-sale");
  await expect(page.getByTestId("pos-row")).toHaveCount(2);
  await page.getByTestId("tab-orders").click();
  await page.getByTestId("orders-new").click();
  await addToCart(page, "Garden Life");
  await page.getByTestId("cart-destination").click();
  await page.getByRole("radio", { name: "West Pier" }).click();
  await submitCart(page);
  await expect(page.getByTestId("order-overview")).toContainText("West Pier");
  expect(await catalog.readOrders()).toMatchObject([{ pos_id: pier.id }]);
});

test("a product withdrawn during the confirmation is marked", async ({ page, backOffice }) => {
  await addToCart(page, "Garden Life");
  await page.route("**/api/orders", async (route) => {
    await backOffice.update("products", catalog.magazine.id, { orderable: false });
    await route.fallback();
  });
  await submitCart(page);
  await expect(page.getByTestId("order-line-error")).toHaveText("Not available to order");
  expect(await catalog.readOrders()).toEqual([]);
});

test("offline, the cart survives a restart and says why it cannot be sent", async ({
  page,
  app,
  network,
}) => {
  await addToCart(page, "Garden Life");
  await page.getByTestId("cart-quantity-input").fill("12");
  await network.enableAirplaneMode();
  await expect(page.getByTestId("cart-review")).toBeDisabled();
  await app.restart("/cart");
  await expect(page.getByTestId("cart-quantity-input")).toHaveValue("12");
  await expect(page.getByTestId("cart-disabled-reason")).toContainText("need a connection");
  await network.restore();
  await expect(page.getByTestId("cart-review")).toBeEnabled();
});

test("a draft reopens in the cart and is submitted as the same order", async ({ page }) => {
  await addToCart(page, "Garden Life");
  await page.getByRole("button", { name: "Save as draft" }).click();
  await expect(page.getByTestId("order-state")).toHaveText("Draft");
  await page.getByRole("button", { name: "Open in cart" }).click();
  await page.getByTestId("cart-quantity-input").fill("5");
  await submitCart(page);
  await expect(getVisible(page, "order-state")).toHaveText("Submitted");
  expect(await catalog.readOrders()).toMatchObject([{ state: "submitted", quantities: [5] }]);
});

test("a cart whose draft was deleted elsewhere can become a new order", async ({
  page,
  app,
  backOffice,
}) => {
  const draft = await catalog.addOrder({ state: "draft" });
  await app.restart(`/order/${draft.id}`);
  await page.getByRole("button", { name: "Open in cart" }).click();
  await backOffice.query("DELETE FROM orders WHERE id = $1", [draft.id]);
  await submitCart(page);
  await page.getByRole("button", { name: "Make this a new order" }).click();
  await expect(getVisible(page, "order-state")).toHaveText("Submitted");
  expect(await catalog.readOrders()).toMatchObject([{ quantities: [20, 10] }]);
});

test("a reservation note is shown when the order arrives", async ({ page, app, backOffice }) => {
  await addToCart(page, "Garden Life");
  await page.getByTestId("cart-note-add").click();
  await page.getByTestId("cart-note").fill("Mrs <b>Núñez");
  await submitCart(page);
  await expect(page.getByTestId("order-state")).toHaveText("Submitted");

  const [order] = await catalog.readOrders();
  await backOffice.update("orders", order.id, { state: "delivered" });
  await app.restart("/orders");
  await page.getByRole("button", { name: /Delivered.*1 reservation/ }).click();
  await expect(page.getByTestId("order-line-note")).toHaveText("Set aside: Mrs <b>Núñez");
});
