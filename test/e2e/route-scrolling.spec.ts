import { expect, test } from "./support/fixtures.ts";
import { addRouteScenario } from "../support/scenarios.ts";
import {
  getStopRow,
  getStopToggle,
  runComplaintPoll,
  waitForComplaintPoll,
} from "./support/route-scenario.ts";

// Sub-pixel rounding keeps a fully visible row just under a ratio of 1.
const FULLY_VISIBLE = { ratio: 0.99 };
const AUTO_SCROLL_DELAY_MS = 1500;
/** FlashList reapplies its initial offset for 100 ms, which undoes a scroll in that time. */
const INITIAL_SCROLL_MS = 200;

/** Until the list has scrolled to stop `seq`, its rows are at estimated positions. */
async function waitForInitialScroll(page, seq) {
  await expect(getStopRow(page, seq)).toBeInViewport(FULLY_VISIBLE);
  await page.clock.runFor(INITIAL_SCROLL_MS);
  await getStopRow(page, seq).hover();
}

test.beforeEach(({ page }) => page.clock.install());

test("a route of 1,500 stops opens at the next stop", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1500, deliveredCount: 900 });

  await app.signIn(vendor, "/subscribers");

  await expect(getStopRow(page, 901)).toBeInViewport(FULLY_VISIBLE);
});

test("the list follows the next stop past the end of the screen", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 20 });
  await app.signIn(vendor, "/subscribers");

  for (let seq = 1; seq <= 8; seq++) {
    await getStopToggle(page, seq).tap();
    await expect(getStopToggle(page, seq)).toBeChecked();
    await page.clock.fastForward(AUTO_SCROLL_DELAY_MS);

    await expect(getStopRow(page, seq + 1)).toBeInViewport(FULLY_VISIBLE);
  }
});

test("a button leads back to a next stop that is out of view", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 60, deliveredCount: 10 });
  await app.signIn(vendor, "/subscribers");
  await waitForInitialScroll(page, 11);
  await page.mouse.wheel(0, 3000);

  await page.getByRole("button", { name: "Next stop · 11" }).tap();

  await expect(getStopRow(page, 11)).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByTestId("route-next-stop")).toBeHidden();
});

test("losing signal and marking a stop move no toggle", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 20 });
  await app.signIn(vendor, "/subscribers");
  await expect(page.getByText("Counts toward Station Square")).toBeVisible();
  await getStopToggle(page, 3).hover();
  const boxBefore = await getStopToggle(page, 3).boundingBox();

  await network.enableAirplaneMode();
  await getStopToggle(page, 1).tap();

  await expect(page.getByTestId("offline-pill")).toContainText("1 to send");
  await expect(getStopRow(page, 1).getByTestId("stop-sync-status")).toHaveText("Waiting");
  expect(await getStopToggle(page, 3).boundingBox()).toEqual(boxBefore);
});

test("a new complaint flags its stop and moves no toggle", async ({ page, app, backOffice }) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 20 });
  await app.signIn(vendor, "/subscribers");
  await waitForComplaintPoll(page);
  await waitForInitialScroll(page, 1);
  const boxBefore = await getStopToggle(page, 3).boundingBox();

  await backOffice.addSubscriberComplaint(subscribers[0], product);
  await runComplaintPoll(page);

  await expect(getStopRow(page, 1).getByTestId("stop-flag")).toHaveText("Missed today");
  expect(await getStopToggle(page, 3).boundingBox()).toEqual(boxBefore);
});

test("a banner that arrives mid-round moves no toggle", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 40, deliveredCount: 10 });
  await app.signIn(vendor, "/subscribers");
  await waitForComplaintPoll(page);
  await waitForInitialScroll(page, 11);
  const boxBefore = await getStopToggle(page, 12).boundingBox();
  await network.enableAirplaneMode();
  await expect(page.getByTestId("offline-pill")).toBeVisible();

  await backOffice.addNews(vendor, { topic: "delivery" });
  await network.restore();

  await expect(page.getByTestId("route-banner")).toBeVisible();
  await expect.poll(() => getStopToggle(page, 12).boundingBox()).toEqual(boxBefore);
});
