import { addRound, readFigures } from "../../support/scenarios.ts";
import { expect, test } from "../support/fixtures.ts";
import { getOfflinePill, saveCounterFigure, waitUntilPrefetched } from "../support/offline.ts";
import { getRecordRow } from "../support/stand.ts";

test("Acceptance check 12: a log edited in airplane mode is saved locally and syncs once online", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, kiosk } = await addRound(backOffice);
  await app.signIn(vendor);
  await waitUntilPrefetched(page, kiosk);

  await network.enableAirplaneMode();
  await saveCounterFigure(page, "Morning Courier", 5);

  const syncStatus = getRecordRow(page, "Morning Courier").getByTestId("record-status");
  await expect(syncStatus).toHaveText("Waiting");
  await expect(getOfflinePill(page)).toHaveText(/^Offline – last updated \d\d:\d\d · 1 to send$/);
  expect(await readFigures(backOffice, kiosk)).toEqual({});

  await network.restore();

  await expect(syncStatus).toHaveText("Sent");
  expect(await readFigures(backOffice, kiosk)).toEqual({ "Morning Courier": [5, 0] });
});
