import { addReturnableDelivery } from "../support/scenarios.ts";
import { expect } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";

test("three taps lead from Today to a submitted return of the unsold copies", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const { pointOfSale, product } = await addReturnableDelivery(backOffice, vendor);
  await backOffice.addDailyLog(pointOfSale, product, { counter_sold: 6 });
  const client = await app.signIn(vendor);

  await page.getByText("Return 4 unsold copies").tap();
  await page.getByTestId("return-submit").tap();
  await page.getByTestId("confirm-accept").tap();

  await expect(page.getByTestId("return-state")).toHaveText("Submitted");
  const { body } = await client.get("/returns");
  expect(body.items).toMatchObject([{ state: "submitted", lines: [{ qty: 4 }] }]);
});
