import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { addRound, readFigures } from "../support/scenarios.ts";
import { expect, expectAccessible, test as baseTest } from "./support/fixtures.ts";
import { getOfflinePill, saveCounterFigure, waitUntilPrefetched } from "./support/offline.ts";
import { getRecordRow } from "./support/stand.ts";

const test = baseTest.extend({
  /** A signed-in vendor on Today, whose round is stored on the phone. */
  async round({ page, app, backOffice }, use) {
    const round = await addRound(backOffice);
    await backOffice.addRouteStop(round.neighbour, [round.sports], { date: getTestDate(1) });
    await app.signIn(round.vendor);
    await waitUntilPrefetched(page, round.kiosk);
    await use({ ...round, readKiosk: () => readFigures(backOffice, round.kiosk) });
  },
});

const FIRST_STOP_FIGURES = { "Morning Courier": [0, 1], "Sports Daily": [0, 1] };

const getFirstStopStatus = (page) => page.getByTestId("stop-sync-status").first();

async function markFirstStop(page) {
  await page.getByTestId("tab-subscribers").click();
  await page.getByTestId("stop-toggle").first().click();
  await expect(getFirstStopStatus(page)).toHaveText("Waiting");
}

test("a save and a toggle survive a restart with the API out of reach", async ({
  page,
  app,
  network,
  round,
}) => {
  await network.cutApi();
  await saveCounterFigure(page, "Morning Courier", 5);
  await markFirstStop(page);

  await app.restart();

  await expect(page.getByTestId("today-sales-total")).toHaveText("€12.50");
  await expect(page.getByTestId("today-stops")).toContainText("1 / 2");
  await expect(getOfflinePill(page)).toHaveText(/^Offline – last updated \d\d:\d\d · 2 to send$/);

  await network.restore();

  await expect.poll(round.readKiosk).toEqual({ ...FIRST_STOP_FIGURES, "Morning Courier": [5, 1] });
  await expect(getOfflinePill(page)).toBeHidden();
});

test("a round starts from the cache when the server does not answer", async ({
  page,
  app,
  network,
  round,
}) => {
  await network.hangApi();
  await app.restart();
  await markFirstStop(page);
  // The pill follows the first request timeout, 15 s after the launch.
  await expect(getOfflinePill(page)).toContainText("Offline – last updated", { timeout: 60_000 });

  await network.restore();

  await expect(getFirstStopStatus(page)).toHaveText("Sent");
  expect(await round.readKiosk()).toEqual(FIRST_STOP_FIGURES);
});

test("the day turns over offline while the app is open", async ({ page, network, round }) => {
  await network.enableAirplaneMode();
  await saveCounterFigure(page, "Morning Courier", 5);
  await expect(page.getByTestId("record-status")).toHaveText("Waiting");
  await page.getByTestId("screen-back").click();
  await expect(page.getByTestId("today-sales-total")).toHaveText("€12.50");

  await page.clock.setSystemTime(getTestInstant(1));

  await expect(page.getByTestId("today-sales-total")).toHaveText("€0.00");
  await page.getByTestId("today-record-day").click();
  await expect(getRecordRow(page, "Sports Daily")).toBeVisible();
  await markFirstStop(page);
  await expect(page.getByTestId("stop-row")).toHaveText([new RegExp(round.neighbour.address)]);
});

test("a second vendor on the phone sees and sends nothing of the first", async ({
  page,
  app,
  backOffice,
  network,
  round,
}) => {
  async function signOut() {
    await page.getByTestId("tab-more").click();
    await page.getByTestId("more-settings").click();
    await page.getByTestId("settings-sign-out").click();
    await page.getByTestId("confirm-accept").click();
    await expect(page.getByTestId("sign-in-email")).toBeVisible();
  }
  const secondVendor = await backOffice.addVendor({ distributor_id: round.vendor.distributor_id });
  await network.cutApi();
  await markFirstStop(page);
  await signOut();
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await network.restore();

  await app.signInByEmail(secondVendor.auth_subject);
  await page.getByTestId("passkey-offer-decline").click();

  await expect(page.getByText("No points of sale yet – add one")).toBeVisible();
  await page.getByTestId("tab-subscribers").click();
  await expect(page.getByText("No route for today")).toBeVisible();
  expect(requestUrls.join()).not.toMatch(new RegExp(`${round.firstStop.id}|${round.kiosk.id}`));

  await signOut();
  await app.signInByEmail(round.vendor.auth_subject);
  await expect.poll(round.readKiosk).toEqual(FIRST_STOP_FIGURES);
});

test("a save that storage refuses is reported and keeps its input", async ({
  page,
  pageMonitor,
  round,
}) => {
  pageMonitor.allowError(/Failed to (store an outbox entry|write to storage)/);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });

  await saveCounterFigure(page, "Morning Courier", 5);

  await expect(page.getByTestId("toast")).toContainText("Not saved: this phone’s storage is full");
  const input = getRecordRow(page, "Morning Courier").getByTestId("record-counter-input");
  await expect(input).toHaveValue("5");
  expect(await round.readKiosk()).toEqual({});
});

test("an empty Not sent screen leads back to Today", async ({ page, app, backOffice }) => {
  await app.signIn((await addRound(backOffice)).vendor, "/not-sent");
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByTestId("today-sales-total")).toBeVisible();
});

test.describe("a toggle that arrives after the cutoff", () => {
  test.beforeEach(async ({ page, backOffice, network, round }) => {
    await network.cutApi();
    await markFirstStop(page);
    // The server's clock cannot be moved, so the stop is.
    await backOffice.update("route_stops", round.firstStop.id, { date: getTestDate(-2) });
    await network.restore();
    await page.getByRole("button", { name: "A change was not sent" }).click();
  });

  test("is listed under Not sent with its figures and the reason", async ({ page }) => {
    const entry = page.getByTestId("not-sent-entry");
    await expect(entry).toContainText("22 Linden Street");
    await expect(entry).toContainText("1 × Morning Courier");
    await expect(entry).toContainText("This day is closed.");
    await expectAccessible(page);
  });

  test("can be sent again", async ({ page, backOffice, round }) => {
    await backOffice.update("route_stops", round.firstStop.id, { date: getTestDate() });
    await page.getByRole("button", { name: "Send again" }).click();
    await expect(page.getByText("Nothing left to send")).toBeVisible();
    expect(await round.readKiosk()).toEqual(FIRST_STOP_FIGURES);
  });

  test("is discarded only after a confirmation", async ({ page }) => {
    await page.getByTestId("not-sent-discard").click();
    await page.getByTestId("confirm-cancel").click();
    await page.getByTestId("not-sent-discard").click();
    await page.getByTestId("confirm-accept").click();
    await expect(page.getByText("Nothing left to send")).toBeVisible();
  });
});
