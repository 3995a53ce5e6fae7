import { getTestDate } from "../support/back-office.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { addStockedStand } from "../support/scenarios.ts";
import { getRecordRow } from "./support/stand.ts";

test("Today summarises sales, complaints, the route and the news", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 4, subscription_delivered: 1 });
  await backOffice.addRouteStop(subscriber, [daily], { delivered: true });
  await backOffice.addRouteStop(subscriber, [daily], { seq: 2 });
  for (const state of ["new", "answered", "resolved"]) {
    await backOffice.addSubscriberComplaint(subscriber, daily, { state });
  }
  const news = await backOffice.addNews(vendor);

  await app.signIn(vendor);

  await expect(page.getByTestId("today-sales-total")).toHaveText("€10.00");
  await expect(page.getByTestId("today-sales-counts")).toHaveText("4 sold · 1 delivered");
  await expect(page.getByTestId("today-complaints")).toHaveText("2");
  await expect(page.getByTestId("today-stops")).toHaveText("1 / 2");
  await expect(page.getByText(news.title)).toBeVisible();
});

test("choosing another point of sale shows its sales", async ({ page, app, backOffice }) => {
  const { vendor, daily } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 3 });
  await app.signIn(vendor);

  await page.getByTestId("today-point-of-sale").click();
  await page.getByRole("radio", { name: "Wharf" }).click();

  await expect(page.getByTestId("today-sales-total")).toHaveText("€7.50");
});

test("the total and today's bar include an unsent save", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-1), counter_sold: 4 });
  await app.signIn(vendor);
  await page.getByTestId("today-record-day").click();
  await getRecordRow(page, "Morning Courier").getByTestId("record-counter-input").fill("8");
  await network.enableAirplaneMode();

  await page.getByTestId("record-save").click();
  await expect(page.getByTestId("record-status")).toHaveText("Waiting");
  await page.getByTestId("screen-back").click();

  await expect(page.getByTestId("today-sales-total")).toHaveText("€20.00");
  const yesterdayBar = await page.getByTestId("takings-bar").nth(5).boundingBox();
  const todayBar = await page.getByTestId("takings-bar").nth(6).boundingBox();
  expect(todayBar.height).toBeCloseTo(2 * yesterdayBar.height);
});

test("a vendor with no point of sale is led to add one", async ({ page, app, backOffice }) => {
  await app.signIn(await backOffice.addVendor());
  await expect(page.getByTestId("today-first-steps")).toContainText("0 of 3 done");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Add a point of sale" }).click();

  await expect(page).toHaveURL("/points-of-sale/new");
});

test("the first-steps card goes with the last step", async ({ page, app, backOffice }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor);
  await expect(page.getByTestId("today-first-steps")).toContainText("2 of 3 done");

  await page.getByTestId("today-till").click();
  await page.getByTestId("till-sell").filter({ hasText: "Morning Courier" }).click();
  await page.getByTestId("screen-back").click();

  await expect(page.getByTestId("today-sales-total")).toHaveText("€2.50");
  await expect(page.getByTestId("today-first-steps")).toHaveCount(0);
});
