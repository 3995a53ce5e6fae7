import { expect, test } from "../support/fixtures.ts";
import { downloadPdf } from "../support/pdf-download.ts";

test("Acceptance check 10: credit 100 and debit 30 give a balance of 70, and a receipt opens as a PDF", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { concept: "Bank transfer", credit: "100.00" });
  await backOffice.addMovement(vendor, { concept: "Weekly supply", debit: "30.00" });
  await app.signIn(vendor, "/account");

  await expect(page.getByTestId("account-balance")).toHaveText("€70.00");
  await expect(page.getByTestId("account-balance-status")).toHaveText("In your favour");

  const receipt = await downloadPdf(
    page.getByRole("button", { name: "Download receipt: Weekly supply" }),
  );
  expect(receipt.fileName).toMatch(/^receipt-.+\.pdf$/);
  expect(receipt.text).toContain("Weekly supply €30.00");
});
