import { expect, test } from "../support/fixtures.ts";
import { createCatalog } from "../../support/scenarios.ts";
import { getVisible } from "../support/ordering.ts";

test("Acceptance check 3: a scanned barcode opens its product, and an unknown one says so", async ({
  page,
  app,
  backOffice,
  camera,
}) => {
  const { vendor } = await createCatalog(backOffice);
  await app.signIn(vendor, "/search");
  await expect(getVisible(page, "product-row")).toHaveCount(2);

  await page.getByTestId("search-scan").click();
  await camera.showBarcode("9771234567003");
  await expect(getVisible(page, "product-row")).toHaveText([/Morning Courier/]);

  await camera.showBarcode("8412345678905");
  await page.getByTestId("search-scan").click();
  await expect(page.getByRole("heading", { name: "No product for this code" })).toBeVisible();
});
