import { getTestDate } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { addStockedStand } from "../support/scenarios.ts";

const getStockRow = (page, title) => page.getByTestId("stock-row").filter({ hasText: title });

test("an edition shows its four figures and the copies left", async ({ page, app, backOffice }) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 3, subscription_delivered: 2 });
  await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: (await backOffice.addReturnForm(vendor, [daily])).id,
    lines: [{ product_id: daily.id, qty: 1 }],
    state: "submitted",
  });

  await app.signIn(vendor, "/stock");

  const row = getStockRow(page, "Morning Courier");
  await expect(row.getByTestId(/^stock-/)).toHaveText(["20", "3", "2", "1"]);
  await expect(row).toContainText("14 left");
});

test("the filter switches between a point of sale and the whole vendor", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, daily } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 3 });
  await app.signIn(vendor, "/stock");

  await page.getByRole("radio", { name: "Wharf" }).click();
  await expect(getStockRow(page, "Morning Courier")).toContainText("Mismatch: 3 over stock");
  await page.getByRole("radio", { name: "All" }).click();

  await expect(getStockRow(page, "Morning Courier")).toContainText("17 left");
});

test("search finds an edition beyond the loaded pages", async ({ page, app, backOffice }) => {
  const { vendor, pos } = await addStockedStand(backOffice);
  const newerProducts = await backOffice.query(
    `INSERT INTO products (distributor_id, title, edition, edition_date, price)
     SELECT $1, 'Title ' || n, 1, $2, 1 FROM generate_series(1, 60) AS n RETURNING id`,
    [vendor.distributor_id, getTestDate()],
  );
  await backOffice.addOrder(
    pos,
    newerProducts.map(({ id }) => ({ product_id: id, qty: 1 })),
  );
  await app.signIn(vendor, "/stock");

  await page.getByTestId("stock-search").fill("garden");

  await expect(getStockRow(page, "Garden Life")).toContainText("8 left");
});

test("stock includes an unsent sale after an offline restart", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor);
  await page.getByTestId("today-stock").click();
  await expect(getStockRow(page, "Garden Life")).toContainText("8 left");
  await page.getByTestId("screen-back").click();
  await page.getByTestId("today-till").click();
  const tile = page.getByTestId("till-sell").filter({ hasText: "Garden Life" });
  await expect(tile).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"getStock"')),
  );

  await network.enableAirplaneMode();
  await tile.click();
  await expect(tile).toContainText("7 left");
  await app.restart();
  await page.getByTestId("today-stock").click();

  await expect(getStockRow(page, "Garden Life")).toContainText("7 left");
});

test("product search shows the copies left", async ({ page, app, backOffice }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/search");

  await page.getByTestId("search-input").fill("garden");

  await expect(page.getByTestId("product-row").filter({ hasText: "Garden Life" })).toContainText(
    "8 left",
  );
});
