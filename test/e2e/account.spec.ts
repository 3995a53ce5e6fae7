import { getMonth } from "@dawnstand/contract";
import { getTestDate } from "../support/back-office.ts";
import { addReturnableDelivery } from "../support/scenarios.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { downloadPdf } from "./support/pdf-download.ts";

const LAST_MONTH = getMonth(getTestDate(), -1);

let vendor;

test.beforeEach(async ({ backOffice }) => {
  vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { date: `${LAST_MONTH}-15`, credit: "100.00" });
  await backOffice.addMovement(vendor, { concept: "Weekly supply", debit: "30.00" });
});

test("a month's movements keep the running balance of the whole account", async ({ page, app }) => {
  await app.signIn(vendor, "/account");
  await page.getByRole("radio", { name: "This month" }).click();

  await expect(page.getByTestId("movement-balance")).toHaveText(["Balance €70.00"]);
});

test("chosen dates filter the movements", async ({ page, app }) => {
  await app.signIn(vendor, "/account");
  await page.getByRole("radio", { name: "Dates" }).click();
  await page.getByTestId("range-to").click();
  await app.confirmPicker(`${LAST_MONTH}-20`);
  await expect(page.getByTestId("range-apply")).toBeDisabled();
  await expectAccessible(page);
  await page.getByTestId("range-from").click();
  await app.confirmPicker(`${LAST_MONTH}-10`);
  await page.getByTestId("range-apply").click();

  await expect(page.getByTestId("movement-balance")).toHaveText(["Balance €100.00"]);
});

test("a large debt is shown whole, as owed", async ({ page, app, backOffice }) => {
  await backOffice.addMovement(vendor, { debit: "12345678901.23" });
  await app.signIn(vendor, "/account");

  await expect(page.getByTestId("account-balance")).toHaveText("€12,345,678,831.23");
  await expect(page.getByTestId("account-balance-status")).toHaveText("You owe");
  await expect(page.getByText("€12,345,678,901.23")).toBeInViewport({ ratio: 1 });
});

test("markup in a concept is shown as typed", async ({ page, app, backOffice }) => {
  await backOffice.addMovement(vendor, { concept: `<b>&'"\nsecond line` });
  await app.signIn(vendor, "/account");

  expect(await page.getByText("second line").innerText()).toBe(`<b>&'"\nsecond line`);
});

test("a month's summary opens as a PDF, with the token only in a header", async ({ page, app }) => {
  const client = await app.signIn(vendor, "/account");
  await page.getByRole("button", { name: "Monthly summary" }).click();
  await expectAccessible(page);
  const [request, summary] = await Promise.all([
    page.waitForRequest(/movements\/summary/),
    downloadPdf(page.getByTestId(`summary-month-${LAST_MONTH}`)),
  ]);

  expect(summary.text).toContain("Closing balance · In your favour €100.00");
  expect(request.url()).not.toContain(client.token);
});

test("a missing receipt file is reported", async ({ page, app, backOffice }) => {
  await backOffice.addMovement(vendor, { concept: "Invoice 7", receipt_path: "missing.pdf" });
  await app.signIn(vendor, "/account");
  await page.getByRole("button", { name: "Download receipt: Invoice 7" }).click();

  await expect(page.getByTestId("toast")).toContainText("file for this receipt is missing");
});

test("a movement links to its order", async ({ page, app, backOffice }) => {
  const { order } = await addReturnableDelivery(backOffice, vendor);
  await backOffice.addMovement(vendor, { concept: "Delivery", debit: "25.00", order_id: order.id });
  await app.signIn(vendor, "/account");
  await page.getByText("Delivery", { exact: true }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "View the order" }).click();

  await expect(page.getByRole("heading", { name: `Order ${order.number}` })).toBeVisible();
});

test("the account is shown from the cache after an offline restart", async ({
  page,
  app,
  network,
}) => {
  await app.signIn(vendor, "/account");
  await expect(page.getByTestId("movement-row")).toHaveCount(2);
  await network.enableAirplaneMode();
  await app.restart("/account");

  await expect(page.getByTestId("offline-pill")).toContainText("Offline – last updated");
  await expect(page.getByTestId("account-balance")).toHaveText("€70.00");
  await expect(page.getByTestId("movement-row")).toHaveCount(2);
});

test.describe("on a Spanish phone", () => {
  test.use({ locale: "es-ES" });

  test("a receipt is in Spanish", async ({ page, app }) => {
    await app.signIn(vendor, "/account");
    const receipt = await downloadPdf(
      page.getByRole("button", { name: "Descargar recibo: Weekly supply" }),
    );
    expect(receipt.text).toContain("Cargado en tu cuenta\n30,00 €");
  });
});
