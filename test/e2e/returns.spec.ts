import { createReturnInput } from "../support/scenarios.ts";
import { expect, expectAccessible } from "./support/fixtures.ts";
import { downloadPdf } from "./support/pdf-download.ts";
import { getQuantityInput, submitReturn, test } from "./support/return-form.ts";

test("three taps lead from Today to a submitted return of the unsold copies", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  await backOffice.addDailyLog(delivery.pointOfSale, delivery.product, { counter_sold: 6 });
  await app.signIn(delivery.vendor, "/");

  await page.getByText("Return 4 unsold copies").click();
  await submitReturn(page);

  await expect(page.getByTestId("return-state")).toHaveText("Submitted");
  expect(await delivery.readReturns()).toMatchObject([{ state: "submitted", lines: [{ qty: 4 }] }]);
});

test("a submitted return moves from the open forms to the vendor's returns", async ({
  page,
  app,
  delivery,
}) => {
  await app.signIn(delivery.vendor, "/returns");
  await page.getByTestId("return-form-row").click();
  await getQuantityInput(page).fill("3");
  await submitReturn(page);
  await expect(page.getByTestId("return-state")).toHaveText("Submitted");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "See your returns" }).click();
  await expect(page.getByTestId("return-row")).toContainText("3 copies");
  await expectAccessible(page);
});

test("a saved draft can be changed and submitted", async ({ page, app, delivery }) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("3");
  await page.getByRole("button", { name: "Save draft" }).click();
  await expect(page.getByTestId("toast")).toContainText("Draft saved");
  expect(await delivery.readReturns()).toMatchObject([{ state: "draft", lines: [{ qty: 3 }] }]);

  await page.getByTestId("return-quantity-increase").click();
  await submitReturn(page);
  await expect
    .poll(delivery.readReturns)
    .toMatchObject([{ state: "submitted", lines: [{ qty: 4 }] }]);
});

test("the form of a submitted return opens as the locked return, with its packing slip", async ({
  page,
  app,
  backend,
  delivery,
}) => {
  const otherPhone = await backend.signIn(delivery.vendor);
  await otherPhone.post("/returns", createReturnInput(delivery.form, delivery.product, 4));
  await app.signIn(delivery.vendor, delivery.formPath);

  const slip = await downloadPdf(page.getByRole("button", { name: "Packing slip" }));
  expect(slip.text).toContain("Totals 4 €10.00");
  await expect(getQuantityInput(page)).toHaveCount(0);
});

test("a credited return and its credit link to each other", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  const { vendor, form, product } = delivery;
  const lines = [{ product_id: product.id, qty: 4 }];
  const credited = await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: form.id,
    lines,
    state: "credited",
  });
  await backOffice.addMovement(vendor, {
    concept: "Week 1",
    credit: "7.50",
    return_id: credited.id,
  });
  await app.signIn(vendor, "/account");
  const creditRow = page.getByRole("button", { name: /^Week 1/ });

  await creditRow.click();
  await page.getByRole("button", { name: "View the return" }).click();
  await expect(page.getByTestId("return-state")).toHaveText("Credited");

  await creditRow.click();
  await expect(page.getByTestId("movement-sheet")).toContainText("€7.50");
});

test("offline, the figures survive a restart and Submit says why it is disabled", async ({
  page,
  app,
  network,
  delivery,
}) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("7");
  await network.enableAirplaneMode();
  await app.restart(delivery.formPath);

  await expect(getQuantityInput(page)).toHaveValue("7");
  await expect(page.getByTestId("return-submit")).toBeDisabled();
  await expect(page.getByText("Returns need a connection")).toBeVisible();
});

test("a correction after a lost response updates the draft that was saved", async ({
  page,
  app,
  network,
  delivery,
}) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("3");
  await network.dropResponses();
  await page.getByRole("button", { name: "Save draft" }).click();
  await expect(page.getByTestId("save-failure")).toBeVisible();
  await getQuantityInput(page).fill("5");
  await network.restore();
  await submitReturn(page);

  await expect
    .poll(delivery.readReturns)
    .toMatchObject([{ state: "submitted", lines: [{ qty: 5 }] }]);
});

test("a cap that dropped on the server appears under its field, with the figure kept", async ({
  page,
  app,
  backOffice,
  delivery,
}) => {
  await app.signIn(delivery.vendor, delivery.formPath);
  await getQuantityInput(page).fill("10");
  await backOffice.update("order_lines", delivery.order.lines[0].id, { delivered_qty: 8 });
  await submitReturn(page);

  await expect(page.getByTestId("return-item-error")).toContainText("you can return 8 at most");
  await expect(getQuantityInput(page)).toHaveValue("10");
});

test("a form that was never opened can be filled in offline", async ({
  page,
  app,
  network,
  delivery,
}) => {
  const prefetch = page.waitForEvent("requestfinished", (request) =>
    request.url().includes(delivery.form.id),
  );
  await app.signIn(delivery.vendor, "/");
  await prefetch;
  await network.enableAirplaneMode();
  await page.getByText("Return 10 unsold copies").click();

  await expect(getQuantityInput(page)).toHaveValue("10");
});
