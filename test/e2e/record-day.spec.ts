import { getTestDate } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { addStockedStand, MAGAZINE_BARCODE } from "../support/scenarios.ts";
import { getRecordRow } from "./support/stand.ts";

test("typed figures change the copies left and the total before they are saved", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  const row = getRecordRow(page, "Morning Courier");

  await row.getByTestId("record-counter-input").fill("5");
  await row.getByTestId("record-subscription-increase").click();

  await expect(row).toContainText("14 left");
  await expect(page.getByTestId("record-total")).toHaveText("€12.50");
});

for (const text of ["0,25", "1.000", "-1"]) {
  test(`the quantity "${text}" asks for a whole number and cannot be saved`, async ({
    page,
    app,
    backOffice,
  }) => {
    const { vendor, pos, daily } = await addStockedStand(backOffice);
    await backOffice.addDailyLog(pos, daily, { counter_sold: 4 });
    await app.signIn(vendor, "/record-day");
    const row = getRecordRow(page, "Morning Courier");
    const input = row.getByTestId("record-counter-input");
    await expect(input).toHaveValue("4");
    await row.getByTestId("record-subscription-increase").click();

    await input.selectText();
    await input.pressSequentially(text);

    await expect(row.getByTestId("record-counter-error")).toHaveText("Enter a whole number");
    await expect(page.getByTestId("record-save")).toBeDisabled();
    await expect(page.getByTestId("record-total")).toHaveText("€10.00");
  });
}

test("saving counter sales keeps the deliveries logged meanwhile", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, pos, daily, readLogRows } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  await getRecordRow(page, "Morning Courier").getByTestId("record-counter-input").fill("5");

  await backOffice.addDailyLog(pos, daily, { subscription_delivered: 7 });
  await page.getByTestId("record-save").click();

  await expect.poll(readLogRows).toMatchObject([{ counter_sold: 5, subscription_delivered: 7 }]);
});

test("selling more than the stock shows a mismatch and still saves", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, readLogRows } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  const row = getRecordRow(page, "Garden Life");

  await row.getByTestId("record-counter-input").fill("10");
  await page.getByTestId("record-save").click();

  await expect.poll(readLogRows).toMatchObject([{ counter_sold: 10 }]);
  await expect(row).toContainText("Mismatch: 2 over stock");
});

test("yesterday's figures can be changed", async ({ page, app, backOffice }) => {
  const { vendor, readLogRows } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");

  await page.getByTestId("record-date-yesterday").click();
  await getRecordRow(page, "Garden Life").getByTestId("record-counter-increase").click();
  await page.getByTestId("record-save").click();

  await expect.poll(readLogRows).toMatchObject([{ date: getTestDate(-1), counter_sold: 1 }]);
});

test("an earlier day is read-only", async ({ page, app, backOffice }) => {
  const { vendor, pos, magazine } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, magazine, { date: getTestDate(-2), counter_sold: 3 });
  await app.signIn(vendor, "/record-day");

  await page.getByTestId("record-date-earlier").click();
  await app.confirmPicker(getTestDate(-2));

  await expect(page.getByTestId("record-locked")).toContainText("This day is closed");
  await expect(page.getByTestId("record-total")).toHaveText("€17.70");
  await expect(
    getRecordRow(page, "Garden Life").getByTestId("record-counter-input"),
  ).not.toBeEditable();
  await expect(page.getByTestId("record-save")).toBeHidden();
});

test("search finds an edition that is not listed", async ({ page, app, backOffice }) => {
  const { vendor, readLogRows } = await addStockedStand(backOffice);
  const backIssue = await backOffice.addProduct(vendor, {
    title: "La Nación",
    kind: "replacement",
  });
  await app.signIn(vendor, "/record-day");

  await page.getByTestId("record-search").pressSequentially("nacion");
  await getRecordRow(page, "La Nación").getByTestId("record-counter-increase").click();
  await page.getByTestId("record-save").click();

  await expect.poll(readLogRows).toMatchObject([{ product_id: backIssue.id, counter_sold: 1 }]);
});

test("a scan finds its row offline", async ({ page, app, backOffice, camera, network }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  await expect(getRecordRow(page, "Morning Courier")).toBeVisible();
  await network.enableAirplaneMode();

  await camera.showBarcode(MAGAZINE_BARCODE);
  await page.getByTestId("record-scan").click();

  await expect(getRecordRow(page, "Morning Courier")).toBeHidden();
  await expect(getRecordRow(page, "Garden Life")).toBeVisible();
});

test("a search result keeps its position when it gains a figure", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  for (const edition of [1, 2]) {
    await backOffice.addProduct(vendor, {
      title: "Puzzle Week",
      kind: "replacement",
      edition,
      edition_date: getTestDate(edition * 7 - 30),
    });
  }
  await app.signIn(vendor, "/record-day");
  await page.getByTestId("record-search").fill("puzzle");
  const secondRow = getRecordRow(page, "Puzzle Week").filter({ hasText: "No. 1" });
  const firstRow = getRecordRow(page, "Puzzle Week").filter({ hasText: "No. 2" });

  await secondRow.getByTestId("record-counter-increase").click();

  await expect(secondRow.getByTestId("record-counter-input")).toHaveValue("1");
  expect((await secondRow.boundingBox()).y).toBeGreaterThan((await firstRow.boundingBox()).y);
});

test("yesterday can be recorded offline without having been opened", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  const row = getRecordRow(page, "Garden Life");
  await expect(row).toBeVisible();
  await network.enableAirplaneMode();

  await page.getByTestId("record-date-yesterday").click();
  await row.getByTestId("record-counter-increase").click();
  await page.getByTestId("record-save").click();

  await expect(row.getByTestId("record-status")).toHaveText("Waiting");
  await expect(row).toContainText("7 left");
});

test("a figure recorded earlier shows no sync status", async ({ page, app, backOffice }) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 5 });

  await app.signIn(vendor, "/record-day");

  const row = getRecordRow(page, "Morning Courier");
  await expect(row.getByTestId("record-counter-input")).toHaveValue("5");
  await expect(row.getByTestId("record-status")).toBeHidden();
});

test("a row's status appears without moving its stepper", async ({ page, app, backOffice }) => {
  const { vendor, daily } = await addStockedStand(backOffice);
  const title = "The Illustrated Morning Courier and Commercial Advertiser";
  await backOffice.update("products", daily.id, { title });
  await app.signIn(vendor, "/record-day");
  const row = getRecordRow(page, title);
  const increaseButton = row.getByTestId("record-counter-increase");
  await expect(row).toContainText("20 left");
  await increaseButton.hover();
  const boxBefore = await increaseButton.boundingBox();

  await increaseButton.tap();

  await expect(row.getByTestId("record-status")).toHaveText("Not saved");
  expect(await increaseButton.boundingBox()).toEqual(boxBefore);
});
