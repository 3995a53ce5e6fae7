import type { Page } from "@playwright/test";
import { addReturnableDelivery } from "../../support/scenarios.ts";
import { test as baseTest } from "./fixtures.ts";

/** Adds `delivery`: a vendor with 10 delivered copies of "Morning Courier" on an open form. */
export const test = baseTest.extend({
  delivery: async ({ backOffice }, use) => {
    const vendor = await backOffice.addVendor();
    const delivery = await addReturnableDelivery(backOffice, vendor);
    await use({
      ...delivery,
      vendor,
      formPath: `/return-form/${delivery.form.id}`,
      readReturns: () =>
        backOffice.query("SELECT * FROM returns WHERE vendor_id = $1", [vendor.id]),
    });
  },
});

export function getQuantityInput(page: Page, edition = 1) {
  const name = `Copies to return: Morning Courier, No. ${edition}`;
  return page.getByRole("textbox", { name, exact: true });
}

export async function submitReturn(page: Page) {
  await page.getByTestId("return-submit").click();
  await page.getByTestId("confirm-accept").click();
}
