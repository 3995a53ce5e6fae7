// What depends on real layout, which Jest's renderer does not compute.
import { addRouteScenario, addStockedStand } from "../support/scenarios.ts";
import { getTestDate } from "../support/back-office.ts";
import { expect, test as isolatedTest } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";
import { fillContactFields } from "./support/point-of-sale-form.ts";
import { runComplaintPoll } from "./support/route-scenario.ts";
import { getRecordRow } from "./support/stand.ts";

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

test("a save without a pin scrolls to the pin's error", async ({ page, app, backOffice }) => {
  await app.signIn(await backOffice.addVendor(), "/points-of-sale/new");
  await fillContactFields(page);

  await page.getByTestId("pos-save").tap();

  await expect(page.getByText("Place the pin on the map")).toBeInViewport();
});

test("a large amount fits in its movement's row", async ({ page, app, backOffice }) => {
  const vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { debit: "12345678901.23" });

  await app.signIn(vendor, "/account");

  const amount = page.getByTestId("movement-row").getByText("€12,345,678,901.23").first();
  await expect(amount).toBeInViewport({ ratio: 1 });
});

test("touching a bar shows that day's takings", async ({ page, app, backOffice }) => {
  const { vendor, pos, previousDaily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, previousDaily, { date: getTestDate(-1), counter_sold: 6 });
  await app.signIn(vendor, "/sales");
  const yesterdayBar = page.getByTestId("sales-chart").getByTestId("takings-bar").nth(5);
  const { x, y, width, height } = await yesterdayBar.boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByTestId("sales-selected-day")).toContainText("€15.00");
});

isolatedTest.describe("a thread of 52 messages", () => {
  let complaint;

  isolatedTest.beforeEach(async ({ page, app, backOffice }) => {
    const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
    complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
    for (let number = 1; number <= 52; number++) {
      await backOffice.addMessage(complaint, { body: `Message ${number}.` });
    }
    await page.clock.install();
    await app.signIn(vendor, `/complaint/${complaint.id}`);
  });

  isolatedTest("keeps its newest message in view", async ({ page, backOffice }) => {
    await expect(page.getByText("Message 51.")).toBeInViewport();
    await expect(page.getByText("Message 52.")).toBeInViewport();

    await backOffice.addMessage(complaint, { body: "Are you there?" });
    await runComplaintPoll(page);

    await expect(page.getByText("Are you there?")).toBeInViewport();
  });

  isolatedTest(
    "scrolls to its first message once the earlier ones are loaded",
    async ({ page }) => {
      await page.getByRole("button", { name: "Show earlier messages" }).click();

      await expect(page.getByTestId("message-earlier")).toBeHidden();
      await page.getByTestId("message-list").hover();
      // The thread's opening scroll to its end can still be running.
      await expect(async () => {
        await page.mouse.wheel(0, -10_000);
        await expect(page.getByText("Message 1.")).toBeInViewport({ timeout: 1000 });
      }).toPass();
    },
  );
});
