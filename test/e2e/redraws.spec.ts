import { countActivity, countRedrawnRows, installProbe } from "../../dev/chromium/page-probe.ts";
import { expect, test } from "./support/fixtures.ts";
import { addRouteScenario, addStockedStand, addVanDelivery } from "../support/scenarios.ts";
import {
  getStopRow,
  getStopToggle,
  runComplaintPoll,
  waitForComplaintPoll,
} from "./support/route-scenario.ts";
import { getRecordRow } from "./support/stand.ts";

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await installProbe(page);
});

/** The first periods can include the launch's own storage writes, or a change of the minute. */
async function expectIdlePoll(page) {
  await waitForComplaintPoll(page);
  const recordPolls = () =>
    countActivity(page, async () => {
      await runComplaintPoll(page);
      await runComplaintPoll(page);
    });
  await expect.poll(recordPolls).toEqual({ commitCount: 0, storageWriteCount: 0 });
}

test("an idle poll renders nothing and writes nothing to storage", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 5 });
  await backOffice.addSubscriberComplaint(subscribers[0], product);
  await app.signIn(vendor);
  await page.getByTestId("tab-subscribers").tap();

  await expectIdlePoll(page);
});

test("a route toggle redraws only its own stop and the one that becomes next", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 4 });
  await app.signIn(vendor, "/subscribers");
  await expectIdlePoll(page);

  const rowCount = await countRedrawnRows(page, "stop-row", async () => {
    await getStopToggle(page, 1).tap();
    await expect(getStopRow(page, 1).getByTestId("stop-sync-status")).toHaveText("Sent");
  });

  expect(rowCount).toBe(2);
});

test("a till tap redraws only its own tile", async ({ page, app, backOffice }) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/till");
  await expectIdlePoll(page);

  const tileCount = await countRedrawnRows(page, "till-tile", async () => {
    await page.getByTestId("till-sell").first().tap();
    await expect(page.getByTestId("till-status")).toContainText("Sent");
  });

  expect(tileCount).toBe(1);
});

test("a stepper and a keystroke on Record day redraw only their own row", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor, "/record-day");
  await expectIdlePoll(page);
  const row = getRecordRow(page, "Garden Life");

  const rowCount = await countRedrawnRows(page, "record-row", async () => {
    await row.getByTestId("record-counter-increase").tap();
    await row.getByTestId("record-counter-input").fill("2");
    await expect(page.getByTestId("record-total")).toHaveText("€11.80");
  });

  expect(rowCount).toBe(1);
});

test("a keystroke on a return form redraws only its own row", async ({ page, app, backOffice }) => {
  const { vendor, daily, magazine } = await addStockedStand(backOffice);
  const form = await backOffice.addReturnForm(vendor, [daily, magazine]);
  await app.signIn(vendor, `/return-form/${form.id}`);
  await expectIdlePoll(page);

  const rowCount = await countRedrawnRows(page, "return-item", async () => {
    await page.getByTestId("return-item-input").first().fill("3");
    await expect(page.getByTestId("return-totals")).toContainText("3 copies");
  });

  expect(rowCount).toBe(1);
});

test("a tick and a keystroke on a check-in redraw only their own row", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, order } = await addVanDelivery(backOffice, 5);
  await app.signIn(vendor, `/check-in/${order.id}`);
  await expectIdlePoll(page);

  const rowCount = await countRedrawnRows(page, "check-in-row", async () => {
    await page.getByTestId("check-in-row-tick").first().tap();
    await page.getByTestId("check-in-row-input").first().fill("4");
    await expect(page.getByTestId("check-in-shortage")).toHaveText("3 short · €7.50");
  });

  expect(rowCount).toBe(1);
});
