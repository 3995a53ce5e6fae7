import { expect, test } from "./support/fixtures.ts";

test("a signed-in app restarts in airplane mode", async ({ page, app, backOffice, network }) => {
  await app.signIn(await backOffice.addVendor());
  await expect(page.getByRole("tab", { name: "Orders" })).toBeVisible();

  await network.enableAirplaneMode();
  await app.restart();

  await expect(page.getByRole("tab", { name: "Orders" })).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});
