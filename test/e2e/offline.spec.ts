import { addRound, readFigures } from "../support/scenarios.ts";
import { expect, test as baseTest } from "./support/fixtures.ts";
import { getOfflinePill, saveCounterFigure, waitUntilPrefetched } from "./support/offline.ts";
import { runComplaintPoll } from "./support/route-scenario.ts";

const test = baseTest.extend({
  /** A signed-in vendor on Today, whose round is stored on the phone. */
  async round({ page, app, backOffice }, use) {
    const round = await addRound(backOffice);
    await page.clock.install();
    await app.signIn(round.vendor);
    await waitUntilPrefetched(page, round.kiosk);
    await use({ ...round, readKiosk: () => readFigures(backOffice, round.kiosk) });
  },
});

const FIRST_STOP_FIGURES = { "Morning Courier": [0, 1], "Sports Daily": [0, 1] };

async function markFirstStop(page) {
  await page.getByTestId("tab-subscribers").click();
  await page.getByTestId("stop-toggle").first().click();
  await expect(page.getByTestId("stop-sync-status").first()).toHaveText("Waiting");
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
  await runComplaintPoll(page);

  await expect.poll(round.readKiosk).toEqual({ ...FIRST_STOP_FIGURES, "Morning Courier": [5, 1] });
  await expect(getOfflinePill(page)).toBeHidden();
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
