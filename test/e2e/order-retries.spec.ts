import { expect, test } from "./support/fixtures.ts";
import { createCatalog } from "../support/scenarios.ts";
import { addToCart, getVisible, submitCart } from "./support/ordering.ts";

let catalog;

test.beforeEach(async ({ page, app, backOffice }) => {
  catalog = await createCatalog(backOffice);
  await app.signIn(catalog.vendor, "/search");
  await addToCart(page, "Garden Life");
});

/** Runs `saveCart`, which the server handles although its response never arrives. */
async function loseResponse(page, network, saveCart) {
  await network.dropResponses("/orders");
  await saveCart(page);
  await expect(getVisible(page, "save-failure")).toBeVisible();
  await network.restore();
}

async function submitCorrection(page) {
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByTestId("cart-quantity-input").fill("5");
  await submitCart(page);
}

async function expectSubmittedOrders(page, expectedOrders) {
  await expect(page.getByTestId("order-state")).toHaveText("Submitted");
  expect(await catalog.readOrders()).toMatchObject(expectedOrders);
}

test("a double tap makes one order", async ({ page }) => {
  await page.getByTestId("cart-review").click();
  await page.getByTestId("order-submit").dblclick();
  await expectSubmittedOrders(page, [{ quantities: [1] }]);
});

test("a retry after a lost response makes one order", async ({ page, network }) => {
  await loseResponse(page, network, submitCart);
  await page.getByRole("button", { name: "Retry" }).click();
  await expectSubmittedOrders(page, [{ quantities: [1] }]);
});

test("a retry after a lost response and a restart makes one order", async ({
  page,
  app,
  network,
}) => {
  await loseResponse(page, network, submitCart);
  await app.restart("/cart");
  await submitCart(page);
  await expectSubmittedOrders(page, [{ quantities: [1] }]);
});

test("submitting after a draft's lost response submits that draft", async ({ page, network }) => {
  await loseResponse(page, network, () => page.getByTestId("cart-save-draft").click());
  await page.getByTestId("cart-quantity-input").fill("5");
  await submitCart(page);
  await expectSubmittedOrders(page, [{ quantities: [5] }]);
});

test("a correction after a lost response can replace the saved order", async ({
  page,
  network,
}) => {
  await loseResponse(page, network, submitCart);
  await submitCorrection(page);
  await page.getByTestId("earlier-order-replace").click();
  await expectSubmittedOrders(page, [
    { state: "cancelled", quantities: [1] },
    { state: "submitted", quantities: [5] },
  ]);
});

test("a correction after a lost response can be dropped", async ({ page, network }) => {
  await loseResponse(page, network, submitCart);
  await submitCorrection(page);
  await page.getByTestId("earlier-order-keep").click();
  await expectSubmittedOrders(page, [{ quantities: [1] }]);
});

test("a change made during a slow submit stays in the cart", async ({ page }) => {
  const heldRoutes = [];
  await page.route("**/api/orders", (route) => heldRoutes.push(route), { times: 1 });
  await submitCart(page);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByTestId("cart-quantity-input").fill("5");
  await heldRoutes[0].continue();
  await expect(page.getByTestId("cart-earlier-order")).toContainText("did go through");
  await expect(page.getByTestId("cart-quantity-input")).toHaveValue("5");
});
