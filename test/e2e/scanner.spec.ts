import { expect, expectAccessible } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";

const SYMBOLS = [
  { symbology: "an EAN-13", printedCode: "9771234567003", catalogCode: "9771234567003" },
  { symbology: "a UPC-A", printedCode: "036000291452", catalogCode: "036000291452" },
  { symbology: "a UPC-E", printedCode: "06541238", catalogCode: "065400000128" },
];

for (const { symbology, printedCode, catalogCode } of SYMBOLS) {
  test(`reads ${symbology} that comes into view`, async ({ page, app, backOffice, camera }) => {
    const vendor = await backOffice.addVendor();
    await backOffice.addProduct(vendor, { title: "Garden Life", barcode: catalogCode });
    await backOffice.addProduct(vendor, { title: "Puzzle Week", barcode: "8412345678905" });
    await app.signIn(vendor, "/search?scan=1");
    await expect(page.getByTestId("scanner-camera")).toBeVisible();

    await camera.showBarcode(printedCode);

    await expect(page.getByTestId("scanner-camera")).toBeHidden();
    await expect(page.getByTestId("product-row")).toHaveText([/Garden Life/]);
  });
}

test("the open scanner is accessible", async ({ page, app, backOffice, context }) => {
  await context.grantPermissions(["camera"]);
  await app.signIn(await backOffice.addVendor(), "/search?scan=1");
  await expect(page.getByTestId("scanner-torch")).toBeVisible();

  await expectAccessible(page);
});
