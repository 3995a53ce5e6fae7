import { getTestDate } from "../support/back-office.ts";
import { expect, expectAccessible } from "./support/fixtures.ts";
import { getQuantityInput, test } from "./support/return-form.ts";

/** Extends the form with editions 2 and up, each a day older and delivered in 5 copies. */
async function addOlderEditions(backOffice, { product, pointOfSale, form }, editionCount) {
  const { distributor_id, barcode, title, description, price, kind, orderable } = product;
  const sharedColumns = { distributor_id, barcode, title, description, price, kind, orderable };
  const editions = await backOffice.insertMany(
    "products",
    Array.from({ length: editionCount }, (_, index) => ({
      ...sharedColumns,
      edition: index + 2,
      edition_date: getTestDate(-index - 1),
    })),
  );
  const productIds = editions.map((edition) => edition.id);
  const lines = productIds.map((productId) => ({ product_id: productId, qty: 5 }));
  await backOffice.addOrder(pointOfSale, lines, { origin: "allocation" });
  await backOffice.update("return_forms", form.id, { product_ids: [product.id, ...productIds] });
  return editions;
}

test("one tap fills in the unsold copies and keeps a typed figure", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  await addOlderEditions(backOffice, delivery, 1);
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("2");
  await page.getByRole("button", { name: "Fill in unsold copies" }).click();

  await expect(getQuantityInput(page, 2)).toHaveValue("5");
  await expect(getQuantityInput(page)).toHaveValue("2");
  await expect(page.getByTestId("return-totals")).toContainText("€17.50");
});

test("more than the stock but within the cap only warns", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  await backOffice.addDailyLog(delivery.pointOfSale, delivery.product, { counter_sold: 6 });
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("5");

  await expect(page.getByTestId("return-item-warning")).toBeVisible();
  await expect(page.getByTestId("return-submit")).toBeEnabled();
  await expectAccessible(page);
});

test("a quantity that is not a whole number blocks Submit until it is corrected", async ({
  page,
  app,
  delivery,
}) => {
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);
  await getQuantityInput(page).fill("1.000");
  await expect(page.getByText("Enter a whole number")).toBeVisible();
  await expect(page.getByTestId("return-submit")).toBeDisabled();

  await getQuantityInput(page).fill("1");
  await expect(page.getByTestId("return-submit")).toBeEnabled();
});

test("among 1,500 products, a hidden error stays and the footer leads to it", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  const editions = await addOlderEditions(backOffice, delivery, 1499);
  await backOffice.update("products", editions.at(-1).id, { title: "La Nación" });
  await app.signIn(delivery.vendor, delivery.formPath);
  const lastInput = page.getByRole("textbox", { name: "La Nación" });

  await page.getByPlaceholder("Find a title").fill("nacion");
  await lastInput.fill("6");
  await page.getByPlaceholder("Find a title").clear();
  await expect(getQuantityInput(page)).toHaveValue("0");
  await page.getByText("1 quantity needs fixing").click();

  await expect(lastInput).toHaveValue("6");
});

test("a scan counts one copy, offline too", async ({ page, app, camera, network, delivery }) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await page.getByRole("button", { name: "Scan to count" }).click();
  await network.cutApi();
  await camera.showBarcode(delivery.product.barcode);
  await expect(page.getByTestId("return-scanned")).toContainText("1 copy");
  await page.getByTestId("scanner-close").click();

  await expect(getQuantityInput(page)).toHaveValue("1");
});

test("a scanned copy can be moved to another edition with the same code", async ({
  page,
  app,
  backOffice,
  camera,
  delivery,
}) => {
  const [olderEdition] = await addOlderEditions(backOffice, delivery, 1);
  await app.signIn(delivery.vendor, delivery.formPath);
  await page.getByRole("button", { name: "Scan to count" }).click();
  await camera.showBarcode(delivery.product.barcode);
  await expect(page.getByTestId("return-scanned")).toBeVisible();
  await camera.hideBarcode();
  await page.getByTestId(`return-scan-edition-${olderEdition.id}`).click();
  await expectAccessible(page);
  await page.getByTestId("scanner-close").click();

  await expect(getQuantityInput(page, 2)).toHaveValue("1");
  await expect(page.getByTestId("return-totals")).toContainText("1 copy");
});

test("a code that is not on the form is reported", async ({ page, app, camera, delivery }) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await page.getByRole("button", { name: "Scan to count" }).click();
  await camera.showBarcode("036000291452");

  await expect(page.getByText("No product for this code")).toBeVisible();
});
