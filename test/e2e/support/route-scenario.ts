import type { Page } from "@playwright/test";
import { POLL_INTERVAL_MS } from "../../../src/utils/requests/start-polling.ts";

export function getStopRow(page: Page, seq: number) {
  const address = page.getByText(`${seq} Linden Street`, { exact: true });
  return page.getByTestId("stop-row").filter({ has: address, visible: true });
}

export const getStopToggle = (page: Page, seq: number) =>
  getStopRow(page, seq).getByRole("checkbox");

export const waitForComplaintPoll = (page: Page) =>
  page.waitForResponse(/\/subscriber-complaints\?since=/);

/** Skips ahead to the next poll. Requires `page.clock.install` before the app loads. */
export async function runComplaintPoll(page: Page) {
  await Promise.all([waitForComplaintPoll(page), page.clock.fastForward(POLL_INTERVAL_MS)]);
}
