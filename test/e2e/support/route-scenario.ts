import type { Page } from "@playwright/test";

export function getStopRow(page: Page, seq: number) {
  const address = page.getByText(`${seq} Linden Street`, { exact: true });
  return page.getByTestId("stop-row").filter({ has: address, visible: true });
}

export const getStopToggle = (page: Page, seq: number) =>
  getStopRow(page, seq).getByRole("checkbox");

export const waitForComplaintPoll = (page: Page) =>
  page.waitForResponse(/\/subscriber-complaints\?since=/);
