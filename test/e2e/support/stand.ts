import type { Page } from "@playwright/test";

export function getRecordRow(page: Page, title: string) {
  return page.getByTestId("record-row").filter({ hasText: title, visible: true });
}
