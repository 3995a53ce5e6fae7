import { getTestInstant } from "../../support/back-office.ts";
import { addReturnableDelivery } from "../../support/scenarios.ts";
import { expect, test } from "../support/fixtures.ts";

test("Acceptance check 11: Submit is disabled past the deadline, and a quantity above the delivered units shows an error", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const { product } = await addReturnableDelivery(backOffice, vendor);
  const closedForm = await backOffice.addReturnForm(vendor, [product], {
    deadline: getTestInstant(-1),
  });
  const lines = [{ product_id: product.id, qty: 10 }];
  await backOffice.insert("returns", { vendor_id: vendor.id, form_id: closedForm.id, lines });
  await app.signIn(vendor, "/returns");
  const quantityInput = page.getByTestId("return-item-input");
  const submitButton = page.getByRole("button", { name: "Submit", exact: true });

  await page.getByTestId("return-form-row").filter({ hasText: "Closed" }).click();
  await expect(quantityInput).toHaveValue("10");
  await expect(submitButton).toBeDisabled();
  await expect(page.getByText("The deadline for this form has passed")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByTestId("return-form-row").filter({ hasText: "Submit by" }).click();
  await quantityInput.fill("10");
  await expect(submitButton).toBeEnabled();
  await quantityInput.fill("11");
  await expect(page.getByText("More than the copies delivered")).toBeVisible();
  await expect(submitButton).toBeDisabled();
});
