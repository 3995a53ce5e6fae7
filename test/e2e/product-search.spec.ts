import { getTestDate } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { createCatalog } from "../support/scenarios.ts";
import { addToCart, getVisible } from "./support/ordering.ts";

test("a result shows its title, edition, price, kind and the copies left", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder();
  await app.signIn(vendor, "/search");
  await page.getByTestId("search-input").fill("pruning ROSES");
  await expect(getVisible(page, "product-row")).toHaveText([
    /Garden Life.*No\. 212 · €5\.90.*Current.*7 left/,
  ]);
});

test("a code that editions share offers them with the latest released first", async ({
  page,
  app,
  backOffice,
  camera,
}) => {
  const { vendor } = await createCatalog(backOffice);
  await backOffice.addProduct(vendor, { edition: 0, edition_date: getTestDate(-1) });
  await backOffice.addProduct(vendor, { edition: 2, edition_date: getTestDate(1), kind: "future" });
  await app.signIn(vendor, "/orders");
  await page.getByTestId("orders-scan").click();
  await camera.showBarcode("9771234567003");
  await expect(getVisible(page, "product-row")).toHaveText([/No\. 1 /, /No\. 0 /, /No\. 2 /]);
});

test("text search works when the camera is denied", async ({ page, app, backOffice }) => {
  const { vendor } = await createCatalog(backOffice);
  await app.signIn(vendor, "/search?scan=1");
  await expect(page.getByText("Camera needed to scan")).toBeVisible();
  await page.getByTestId("scanner-close").click();
  await page.getByTestId("search-input").fill("garden");
  await expect(getVisible(page, "product-row")).toHaveText([/Garden Life/]);
});

test("a product that is not orderable cannot be added", async ({ page, app, backOffice }) => {
  const { vendor, magazine } = await createCatalog(backOffice);
  await backOffice.update("products", magazine.id, { orderable: false });
  await app.signIn(vendor, "/search");
  const row = getVisible(page, "product-row").filter({ hasText: "Garden Life" });
  await expect(row).toContainText("Not available to order");
  await expect(row.getByRole("button")).toHaveCount(0);
});

test("a search that led to the cart is offered again", async ({ page, app, backOffice }) => {
  const { vendor } = await createCatalog(backOffice);
  await app.signIn(vendor, "/search");
  await addToCart(page, "Garden Life");
  await page.getByRole("button", { name: "Add products" }).click();
  await page.getByRole("button", { name: "Clear search" }).click();
  await page.getByTestId("search-recent").click();
  await expect(page.getByTestId("search-input")).toHaveValue("Garden Life");
});

test("offline, a new search finds the editions stored on the phone", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder();
  const assortmentResponse = page.waitForResponse(new RegExp(`/assortment.*${getTestDate()}`));
  await app.signIn(vendor, "/search");
  await (await assortmentResponse).finished();
  await expect(page.getByTestId("search-results")).toContainText("7 left");
  await network.enableAirplaneMode();
  await page.getByTestId("search-input").fill("garden");
  await expect(getVisible(page, "product-row")).toHaveText([/Garden Life/]);
  await expect(getVisible(page, "offline-pill")).toContainText("Offline – last updated");
});
