import { getTestDate } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { addStockedStand, DAILY_BARCODE, MAGAZINE_BARCODE } from "../support/scenarios.ts";

const OTHER_BARCODE = "4006381333931";

const getTile = (page, title) => page.getByTestId("till-sell").filter({ hasText: title });

test("each tap sells one copy", async ({ page, app, backOffice }) => {
  const { vendor, daily, readLogRows } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");

  await getTile(page, "Morning Courier").click({ clickCount: 3 });

  await expect(getTile(page, "Morning Courier")).toContainText("17 left");
  await expect(page.getByTestId("till-total")).toHaveText("€7.50");
  await expect.poll(readLogRows).toMatchObject([{ product_id: daily.id, counter_sold: 3 }]);
});

test("undo takes sales back, the latest first", async ({ page, app, backOffice }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");
  await getTile(page, "Morning Courier").click();
  await getTile(page, "Garden Life").click();
  await expect(page.getByTestId("till-last-sale")).toHaveText("+1 Garden Life");

  await page.getByTestId("till-undo").click();
  await expect(page.getByTestId("till-total")).toHaveText("€2.50");
  await page.getByTestId("till-undo").click();

  await expect(page.getByTestId("till-total")).toHaveText("€0.00");
  await expect(page.getByTestId("till-undo")).toBeDisabled();
});

test("an undo tapped before the latest sale is displayed takes back that sale", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, daily, magazine, readLogRows } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");
  await getTile(page, "Morning Courier").click();
  await expect(page.getByTestId("till-undo")).toBeEnabled();

  await getTile(page, "Garden Life").evaluate((tile) => {
    tile.click();
    document.querySelector("[data-testid=till-undo]").click();
  });

  await expect
    .poll(readLogRows)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ product_id: daily.id, counter_sold: 1 }),
        expect.objectContaining({ product_id: magazine.id, counter_sold: 0 }),
      ]),
    );
});

test("offline sales add up with a second phone's", async ({
  page,
  app,
  backOffice,
  backend,
  network,
}) => {
  const { vendor, pos, daily, readLogRows } = await addStockedStand(backOffice);
  const secondPhone = await backend.signIn(vendor);
  await app.signIn(vendor, "/till");
  await expect(getTile(page, "Morning Courier")).toBeVisible();
  await network.enableAirplaneMode();

  await getTile(page, "Morning Courier").click({ clickCount: 2 });
  await expect(page.getByTestId("till-status")).toHaveText("Waiting");
  await secondPhone.post("/daily-logs/sales", {
    pos_id: pos.id,
    date: getTestDate(),
    product_id: daily.id,
    qty: 5,
  });
  await network.restore();

  await expect.poll(readLogRows).toMatchObject([{ counter_sold: 7 }]);
  await expect(getTile(page, "Morning Courier")).toContainText("13 left");
});

test("the scanner stays open and sells each code once", async ({
  page,
  app,
  backOffice,
  camera,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");
  await page.getByTestId("till-scan").click();

  await camera.showBarcode(DAILY_BARCODE);
  await expect(page.getByTestId("till-last-sale")).toHaveText("+1 Morning Courier");
  await camera.showBarcode(MAGAZINE_BARCODE);
  await expect(page.getByTestId("till-last-sale")).toHaveText("+1 Garden Life");

  await expect(page.getByTestId("till-total")).toHaveText("€8.40");
});

test("a scanned edition without a tile is found in the catalog", async ({
  page,
  app,
  backOffice,
  camera,
}) => {
  const { vendor, readLogRows } = await addStockedStand(backOffice);
  const backIssue = await backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    kind: "replacement",
    barcode: OTHER_BARCODE,
  });
  await app.signIn(vendor, "/till");

  await page.getByTestId("till-scan").click();
  await camera.showBarcode(OTHER_BARCODE);

  await expect.poll(readLogRows).toMatchObject([{ product_id: backIssue.id, counter_sold: 1 }]);
});

test("an unknown code sells nothing", async ({ page, app, backOffice, camera }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");

  await page.getByTestId("till-scan").click();
  await camera.showBarcode(OTHER_BARCODE);

  await expect(page.getByTestId("till-failure")).toHaveText("No product for this code");
  await expect(page.getByTestId("till-total")).toHaveText("€0.00");
});

test("typing what is left of a daily works out what was sold", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, pos, daily, readLogRows } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 2, subscription_delivered: 5 });
  await app.signIn(vendor, "/till");
  await expect(getTile(page, "Morning Courier")).toContainText("2 sold");

  await page.getByTestId("stock-count-open").click();
  await page.getByTestId("stock-count-input").fill("4");
  await page.getByRole("button", { name: "Record 11 sold" }).click();

  await expect(getTile(page, "Morning Courier")).toContainText("4 left");
  await expect.poll(readLogRows).toMatchObject([{ counter_sold: 11, subscription_delivered: 5 }]);
});

test("more copies cannot be left than were received", async ({ page, app, backOffice }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");

  await page.getByTestId("stock-count-open").click();
  await page.getByTestId("stock-count-input").fill("21");

  await expect(page.getByTestId("stock-count-input-error")).toHaveText(
    "At most 20 copies can be left",
  );
  await expect(page.getByTestId("stock-count-submit")).toBeDisabled();
});
