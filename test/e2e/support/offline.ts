import { expect, type Page } from "@playwright/test";
import { getTestDate } from "../../support/back-office.ts";
import { getRecordRow } from "./stand.ts";

/** Waits until what the app prefetches for today and tomorrow is in storage. */
export async function waitUntilPrefetched(page: Page, pointOfSale) {
  const expectedKeys = [getTestDate(), getTestDate(1)].flatMap((date) => [
    expect.stringMatching(`getRoute.*${date}`),
    expect.stringMatching(`getDailyLog.*${date}.*${pointOfSale.id}`),
  ]);
  expectedKeys.push(expect.stringMatching(`getAssortment.*${getTestDate()}.*${pointOfSale.id}`));
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(expect.arrayContaining(expectedKeys));
}

/** Goes from Today to Record day and saves a counter figure. */
export async function saveCounterFigure(page: Page, title: string, copyCount: number) {
  await page.getByTestId("today-record-day").click();
  await getRecordRow(page, title).getByTestId("record-counter-input").fill(String(copyCount));
  await page.getByTestId("record-save").click();
}

export function getOfflinePill(page: Page) {
  return page.getByTestId("offline-pill").filter({ visible: true }).last();
}
