import { expect, test } from "../support/fixtures.ts";
import {
  dragPinNorthEast,
  fillContactFields,
  readPointsOfSale,
} from "../support/point-of-sale-form.ts";

test("Acceptance check 1: a new vendor adds a point of sale, which appears in the list and on Today", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await page.getByTestId("passkey-offer-decline").click();
  await page.getByTestId("tab-more").click();
  await page.getByRole("button", { name: "Points of sale" }).click();
  await expect(
    page.getByRole("heading", { name: "No points of sale yet – add one" }),
  ).toBeVisible();

  await page.getByRole("button", { name: "Add a point of sale" }).click();
  await fillContactFields(page, "Harbour Kiosk");
  await dragPinNorthEast(page);
  await page.getByTestId("pos-save").click();

  await expect(page.getByTestId("pos-row")).toContainText("Harbour Kiosk");
  await page.getByTestId("tab-today").click();
  await expect(page.getByTestId("today-point-of-sale")).toContainText("Harbour Kiosk");
  expect(await readPointsOfSale(backOffice, vendor)).toMatchObject([
    { name: "Harbour Kiosk", address: "3 Harbour Lane", phone: "01145550100", email: null },
  ]);
});
