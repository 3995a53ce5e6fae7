import { MAIN_VENDOR } from "../../dev/sample-data/accounts.ts";
import { loadSampleData } from "../../dev/sample-data/load-sample-data.ts";
import { expect, test } from "../e2e/support/fixtures.ts";

const SCREENS = [
  { path: "/", expectedText: "Needs you today", colorScheme: "light" },
  { path: "/subscribers", expectedText: "30 of 47 delivered", colorScheme: "dark" },
  { path: "/record-day", expectedText: "Sports Daily", colorScheme: "light" },
  { path: "/account", expectedText: "You owe", colorScheme: "light" },
];
const ANIMATION_MS = 1000;

test("captures docs/screenshots.png from the sample data", async ({ page, app, backend }) => {
  await loadSampleData({
    databaseUrl: backend.backOffice.pool.options.connectionString,
    coverOrigin: backend.appUrl,
    now: new Date(),
  });
  await app.signIn({ auth_subject: MAIN_VENDOR.email });

  const images = [];
  for (const { path, expectedText, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await app.restart(path);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await page.waitForTimeout(ANIMATION_MS);
    const png = await page.screenshot();
    images.push(`<img width="390" src="data:image/png;base64,${png.toString("base64")}">`);
  }

  await page.goto("about:blank");
  await page.setViewportSize({ width: 1700, height: 900 });
  await page.setContent(`
    <style>main { display: inline-flex; gap: 24px } img { border-radius: 32px }</style>
    <main>${images.join("")}</main>`);
  await page.locator("main").screenshot({ path: "docs/screenshots.png", omitBackground: true });
});
