import { expect, test } from "../support/fixtures.ts";
import { createCatalog } from "../../support/scenarios.ts";
import { addToCart, getVisible, submitCart } from "../support/ordering.ts";

test("Acceptance check 4: a store order of 2 lines is listed as submitted, then cancelled", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, readOrders } = await createCatalog(backOffice);
  await app.signIn(vendor, "/orders");
  await expect(page.getByRole("heading", { name: "No orders yet" })).toBeVisible();
  await page.getByRole("button", { name: "New order" }).click();
  await addToCart(page, "Morning Courier");
  await page.getByRole("button", { name: "Add products" }).click();
  await addToCart(page, "Garden Life");
  await page.getByRole("button", { name: "One more: Copies of Garden Life" }).click();
  await submitCart(page);
  await expect(page.getByTestId("order-state")).toHaveText("Submitted");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(getVisible(page, "order-row")).toHaveText([/Submitted.*Store order · 3 copies/]);

  await getVisible(page, "order-row").click();
  await page.getByRole("button", { name: "Cancel order" }).click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("order-state")).toHaveText("Cancelled");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getVisible(page, "order-row")).toContainText("Cancelled");
  expect(await readOrders()).toMatchObject([
    { type: "store", state: "cancelled", quantities: [2, 1] },
  ]);
});
