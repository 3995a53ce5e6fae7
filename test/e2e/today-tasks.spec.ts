import { getTestInstant } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { addStockedStand } from "../support/scenarios.ts";

test("a prefilled return is submitted in 3 taps from Today", async ({ page, app, backOffice }) => {
  const { vendor, pos, magazine } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 5 });
  await backOffice.addReturnForm(vendor, [magazine], { deadline: getTestInstant(6.5 / 24) });
  const client = await app.signIn(vendor);
  const card = page.getByTestId("task-return");
  await expect(card).toContainText(/Return 3 unsold copies.*€17\.70 at cover price.*6 h left/);

  await card.click();
  await page.getByTestId("return-submit").click();
  await page.getByTestId("confirm-accept").click();

  await expect(card).toHaveCount(0);
  expect((await client.get("/returns")).body.items).toMatchObject([
    { state: "submitted", lines: [{ product_id: magazine.id, qty: 3 }] },
  ]);
});

test("a shortage is claimed in 2 taps from Today", async ({ page, app, backOffice }) => {
  const { vendor, pos, magazine } = await addStockedStand(backOffice);
  const order = await backOffice.addOrder(
    pos,
    [{ product_id: magazine.id, qty: 10, delivered_qty: 7 }],
    {
      delivered_at: getTestInstant(-3),
    },
  );
  const client = await app.signIn(vendor);
  const card = page.getByTestId("task-shortage");
  await expect(card).toContainText(`Order ${order.number} came 3 short`);
  await expect(card).toContainText("4 days");

  await card.click();
  await page.getByTestId("order-complaint-submit").click();

  await expect(card).toHaveCount(0);
  expect((await client.get("/order-complaints")).body.items).toMatchObject([
    { order_id: order.id, reason: "missing", line_ids: [order.lines[0].id] },
  ]);
});

test("a route shortfall puts the missing copies in the cart", async ({ page, app, backOffice }) => {
  const { vendor, magazine } = await addStockedStand(backOffice);
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), Array(11).fill(magazine));
  await app.signIn(vendor);
  const card = page.getByTestId("task-route");
  await expect(card).toContainText("needs 11, 8 arrived");

  await card.click();

  await expect(page).toHaveURL("/cart");
  await expect(page.getByRole("textbox", { name: "Garden Life" })).toHaveValue("3");
});

test("a delivered reservation leads to its note", async ({ page, app, backOffice }) => {
  const { vendor, pos, magazine } = await addStockedStand(backOffice);
  await backOffice.addOrder(pos, [{ product_id: magazine.id, qty: 1, note: "Mrs Okafor" }]);
  await app.signIn(vendor);

  await page.getByTestId("task-reservation").click();

  await expect(page.getByText("Set aside: Mrs Okafor")).toBeVisible();
});

test("a refused write leads to Not sent", async ({ page, app, backOffice }) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 99_999 });
  await app.signIn(vendor);
  await page.getByTestId("today-till").click();
  await page.getByTestId("till-sell").filter({ hasText: "Morning Courier" }).click();
  await page.getByTestId("screen-back").click();

  await page.getByTestId("task-not-sent").click();

  await expect(page).toHaveURL("/not-sent");
});
