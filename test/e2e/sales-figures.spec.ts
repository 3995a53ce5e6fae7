import { getTestDate } from "../support/back-office.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { addStockedStand } from "../support/scenarios.ts";

test.beforeEach(async ({ page, app, backOffice }) => {
  const { vendor, pos, daily, previousDaily, magazine } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addOrder(pos, [{ product_id: previousDaily.id, qty: 10 }]);
  await backOffice.addDailyLog(pos, previousDaily, {
    date: getTestDate(-1),
    counter_sold: 6,
    subscription_delivered: 2,
  });
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 2 });
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-20), counter_sold: 4 });
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-80), counter_sold: 8 });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 40 });

  await app.signIn(vendor);
  await page.getByTestId("today-chart").click();
  await expect(page.getByTestId("sales-total")).toHaveText("€26.80");
});

for (const [dayCount, expectedTotal] of [
  [30, "€36.80"],
  [90, "€56.80"],
] as const) {
  test(`${dayCount} days have a bar each and their own total`, async ({ page }) => {
    await page.getByTestId(`sales-period-${dayCount}`).click();

    await expect(page.getByTestId("sales-total")).toHaveText(expectedTotal);
    await expect(page.getByTestId("sales-chart").getByTestId("takings-bar")).toHaveCount(dayCount);
  });
}

test("All adds the other points of sale", async ({ page }) => {
  await page.getByRole("radio", { name: "All" }).click();

  await expect(page.getByTestId("sales-total")).toHaveText("€126.80");
});

test("touching a bar shows that day's takings", async ({ page }) => {
  const chart = page.getByTestId("sales-chart");
  const { width } = await chart.boundingBox();

  await chart.click({ position: { x: (width * 5.5) / 7, y: 20 } });

  await expect(page.getByTestId("sales-selected-day")).toContainText("€15.00");
});

test("counter copies are set against subscription copies", async ({ page }) => {
  await expect(page.getByTestId("sales-counter")).toContainText("8 copies · 80%");
  await expect(page.getByTestId("sales-subscription")).toContainText("2 copies · 20%");
});

test("publications are ranked by sell-through", async ({ page }) => {
  await expect(page.getByTestId("sales-best")).toContainText(/Morning Courier.*80%/);
  await expect(page.getByTestId("sales-worst")).toContainText(/Garden Life.*25%/);
  await expectAccessible(page);
});
