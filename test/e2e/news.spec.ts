import { getTestInstant } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";

const getNewsRows = (page) => page.getByTestId("news-screen").getByTestId("news-row");

test.beforeEach(async ({ page, app, backOffice }) => {
  const vendor = await backOffice.addVendor();
  await backOffice.addNews(vendor, {
    title: "New puzzle magazine",
    published_at: getTestInstant(-2),
  });
  await backOffice.addNews(vendor, {
    topic: "delivery",
    title: "Mill Road closed",
    body: "Use Harbour Lane until 08:00.",
  });
  await app.signIn(vendor, "/news");
  await expect(getNewsRows(page)).toHaveCount(2);
});

test("the feed is newest first", async ({ page }) => {
  await expect(getNewsRows(page)).toHaveText([/Mill Road closed/, /New puzzle magazine/]);
});

test("a topic filters the feed", async ({ page }) => {
  await page.getByRole("radio", { name: "Product" }).tap();

  await expect(getNewsRows(page)).toHaveText([/New puzzle magazine/]);
});

test("a topic filters the feed offline", async ({ page, network }) => {
  await network.enableAirplaneMode();

  await page.getByRole("radio", { name: "Product" }).tap();

  await expect(getNewsRows(page)).toHaveText([/New puzzle magazine/]);
});

test("an item opens its detail", async ({ page }) => {
  await getNewsRows(page).first().tap();

  await expect(page.getByTestId("news-article")).toContainText("Use Harbour Lane until 08:00.");
});

test("an item that was never opened can be read offline", async ({ page, network }) => {
  await network.enableAirplaneMode();

  await getNewsRows(page).first().tap();

  await expect(page.getByTestId("news-article")).toContainText("Use Harbour Lane until 08:00.");
});
