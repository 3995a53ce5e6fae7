import { getTestInstant } from "../support/back-office.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { addStockedStand } from "../support/scenarios.ts";
import { getRecordRow } from "./support/stand.ts";

const getCounterInput = (page) =>
  getRecordRow(page, "Garden Life").getByTestId("record-counter-input");

let stand;

test.beforeEach(async ({ page, app, backOffice }) => {
  stand = await addStockedStand(backOffice);
  await app.signIn(stand.vendor);
  await page.getByTestId("today-record-day").click();
  await getCounterInput(page).fill("3");
});

test("leaving asks first, and staying keeps the figures", async ({ page }) => {
  await page.getByTestId("screen-back").click();
  await page.getByTestId("confirm-cancel").click();

  await expect(getCounterInput(page)).toHaveValue("3");
});

test("discarding on leaving clears the figures", async ({ page }) => {
  await page.getByTestId("screen-back").click();
  await page.getByTestId("confirm-accept").click();
  await page.getByTestId("today-record-day").click();

  await expect(getCounterInput(page)).toHaveValue("0");
});

test("another day leads back to the unsaved figures", async ({ page }) => {
  await page.getByTestId("record-date-yesterday").click();
  await expect(getCounterInput(page)).toHaveValue("0");
  await page.getByTestId("record-unsaved-elsewhere").click();

  await expect(getCounterInput(page)).toHaveValue("3");
});

test("after a restart, Today leads back to the unsaved figures", async ({ page, app }) => {
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"edits"')),
  );
  await app.restart();
  await page.getByTestId("task-unsaved-log").click();

  await expect(getCounterInput(page)).toHaveValue("3");
});

test("at midnight the figures stay with the day that they were typed for", async ({
  page,
  network,
}) => {
  await network.enableAirplaneMode();
  await page.clock.setSystemTime(getTestInstant(1));

  await expect(page.getByTestId("record-date-yesterday")).toBeChecked();
  await expect(getCounterInput(page)).toHaveValue("3");
});

test("figures that missed the cutoff stay readable", async ({ page, network }) => {
  await network.enableAirplaneMode();
  await page.clock.setSystemTime(getTestInstant(2));

  await expect(page.getByTestId("record-unsaved-at-cutoff")).toBeVisible();
  await expect(getCounterInput(page)).toHaveValue("3");
  await expect(page.getByTestId("record-total")).toHaveText("€0.00");
});

test("the till saves the figures before it adds to them", async ({ page }) => {
  await page.getByTestId("record-till").click();
  await page.getByTestId("confirm-accept").click();
  const tile = page.getByTestId("till-sell").filter({ hasText: "Garden Life" });
  await tile.click();

  await expect(tile).toContainText("4 sold");
});

test("leaving from a screen above returns to the figures and asks", async ({ page }) => {
  await getCounterInput(page).fill("0");
  await page.getByTestId("record-date-yesterday").click();
  await getCounterInput(page).fill("2");
  await page.getByTestId("record-till").click();
  await page.getByTestId("tab-today").click();
  await page.getByTestId("confirm-cancel").click();

  await expect(getCounterInput(page)).toHaveValue("2");
});

test("signing out warns of the figures", async ({ page }) => {
  await page.getByTestId("tab-more").click();
  await page.getByTestId("more-settings").click();
  await page.getByTestId("settings-sign-out").click();

  await expect(page.getByTestId("sign-out-unsaved")).toBeVisible();
});

test("a figure stored meanwhile shows beside the one that would replace it", async ({
  page,
  backOffice,
}) => {
  await backOffice.addDailyLog(stand.pos, stand.magazine, { counter_sold: 7 });
  await page.getByTestId("tab-more").click();
  await page.getByTestId("tab-today").click();

  await expect(page.getByRole("img", { name: "Saving replaces 7" })).toBeVisible();
  await expect(getCounterInput(page)).toHaveValue("3");
  await expectAccessible(page);
});
