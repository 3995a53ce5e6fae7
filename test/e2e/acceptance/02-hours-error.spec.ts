import { expect, test } from "../support/fixtures.ts";
import { readPointsOfSale } from "../support/point-of-sale-form.ts";

test("Acceptance check 2: a closing time earlier than the opening time blocks the save with an hours error", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  await app.signIn(vendor, "/points-of-sale");
  await page.getByTestId("pos-row").click();
  await expect(page.getByTestId("hours-every-day-open")).toHaveText("05:00");

  await page.getByTestId("hours-every-day-close").click();
  await app.confirmPicker("03:00");
  await page.getByTestId("pos-save").click();

  const hoursError = page.getByText("Closing time must be later than opening time");
  await expect(hoursError).toBeInViewport();
  expect(await readPointsOfSale(backOffice, vendor)).toEqual([pointOfSale]);
});
