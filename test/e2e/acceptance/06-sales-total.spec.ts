import { expect, test } from "../support/fixtures.ts";

test("Acceptance check 6: 5 copies sold at 2.50 make Today's total 12.50", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const pos = await backOffice.addPointOfSale(vendor);
  await backOffice.addProduct(vendor, { price: "2.50" });
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await page.getByTestId("passkey-offer-decline").click();

  await page.getByTestId("today-record-day").click();
  await page.getByTestId("record-counter-input").fill("5");
  await page.getByTestId("record-save").click();
  await expect(page.getByTestId("record-status")).toHaveText("Sent");
  await page.getByTestId("screen-back").click();

  await expect(page.getByTestId("today-sales-total")).toHaveText("€12.50");
  expect(
    await backOffice.query("SELECT counter_sold FROM daily_logs WHERE pos_id = $1", [pos.id]),
  ).toEqual([{ counter_sold: 5 }]);
});
