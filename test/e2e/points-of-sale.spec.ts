import { expect, expectAccessible, test } from "./support/fixtures.ts";
import {
  dragPinNorthEast,
  fillContactFields,
  readPointsOfSale,
} from "./support/point-of-sale-form.ts";

let vendor;

test.beforeEach(async ({ backOffice }) => {
  vendor = await backOffice.addVendor();
});

async function saveForm(page) {
  await page.getByTestId("pos-save").click();
  await expect(page.getByTestId("pos-save")).toBeHidden();
}

test.describe("a new point of sale", () => {
  test.beforeEach(async ({ page, app }) => {
    await app.signIn(vendor, "/points-of-sale");
    await page.getByRole("button", { name: "Add a point of sale" }).click();
  });

  test("shows each error under its field", async ({ page }) => {
    await page.getByTestId("pos-email").fill("kiosk");
    await page.getByTestId("pos-save").click();

    await expect(page.getByTestId("pos-name-error")).toHaveText("Use 2 to 80 characters");
    await expect(page.getByTestId("pos-address-error")).toHaveText("Fill this in");
    await expect(page.getByTestId("pos-phone-error")).toContainText("7 to 15 digits");
    await expect(page.getByTestId("pos-email-error")).toContainText("valid e-mail");
    await expectAccessible(page);
  });

  test("is not saved without a pin", async ({ page, backOffice }) => {
    await fillContactFields(page);
    await page.getByTestId("pos-save").click();

    await expect(page.getByText("Place the pin on the map")).toBeInViewport();
    expect(await readPointsOfSale(backOffice, vendor)).toEqual([]);
  });

  test("takes its pin from the phone's location", async ({ page, context, backOffice }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: -34.6037, longitude: -58.3816 });
    await fillContactFields(page);

    await page.getByTestId("pos-use-location").click();
    await expect(page.getByTestId("pos-pin-caption")).toContainText("-34.60370, -58.38160");
    await saveForm(page);

    expect(await readPointsOfSale(backOffice, vendor)).toMatchObject([
      { lat: -34.6037, lng: -58.3816 },
    ]);
  });

  test("takes a dragged pin when location is denied", async ({ page, context }) => {
    await context.grantPermissions([]);

    await page.getByTestId("pos-use-location").click();
    await expect(page.getByText("Location off – drag the pin")).toBeVisible();
    await dragPinNorthEast(page);

    await expect(page.getByTestId("pos-pin-caption")).toContainText("Pin at");
  });

  test("keeps the input after a failed save, and retries", async ({ page, network }) => {
    await fillContactFields(page);
    await dragPinNorthEast(page);
    await network.cutApi("/points-of-sale");
    await page.getByTestId("pos-save").click();
    await expect(page.getByTestId("save-failure")).toBeVisible();

    await network.restore();
    await page.getByTestId("save-failure-action").click();

    await expect(page.getByTestId("pos-row")).toContainText("Harbour Kiosk");
  });

  test("is updated, not duplicated, by a correction after a lost response", async ({
    page,
    network,
    backOffice,
  }) => {
    await fillContactFields(page, "Harbor Kiosk");
    await dragPinNorthEast(page);
    await network.dropResponses("/points-of-sale");
    await page.getByTestId("pos-save").click();
    await expect(page.getByTestId("save-failure")).toBeVisible();

    await network.restore();
    await page.getByTestId("pos-name").fill("Harbour Kiosk");
    await saveForm(page);

    expect(await readPointsOfSale(backOffice, vendor)).toMatchObject([{ name: "Harbour Kiosk" }]);
  });

  test("leaves another tab's screen open when a slow save ends", async ({ page }) => {
    await fillContactFields(page);
    await dragPinNorthEast(page);
    const heldSave = new Promise((resolve) => void page.route("**/api/points-of-sale", resolve));
    await page.getByTestId("pos-save").click();
    await page.getByTestId("tab-more").click();
    await page.getByTestId("more-settings").click();

    await (await heldSave).continue();

    await expect(page.getByTestId("toast")).toBeVisible();
    await expect(page.getByTestId("settings-sign-out")).toBeVisible();
  });

  test("leaves without asking when nothing was entered", async ({ page }) => {
    await expect(page.getByTestId("pos-name")).toBeVisible();

    await page.getByRole("button", { name: "Back" }).click();

    await expect(page.getByTestId("pos-name")).toBeHidden();
  });

  test("asks before discarding input", async ({ page }) => {
    await fillContactFields(page);

    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Keep editing" }).click();

    await expect(page.getByTestId("pos-name")).toHaveValue("Harbour Kiosk");
  });
});

test.describe("an existing point of sale", () => {
  let pointOfSale;

  test.beforeEach(async ({ page, app, backOffice }) => {
    pointOfSale = await backOffice.addPointOfSale(vendor);
    await app.signIn(vendor, "/points-of-sale");
    await page.getByTestId("pos-row").click();
  });

  test("moves with its pin", async ({ page, backOffice }) => {
    await dragPinNorthEast(page);
    await saveForm(page);

    const [{ lat, lng }] = await readPointsOfSale(backOffice, vendor);
    expect(lat).toBeGreaterThan(pointOfSale.lat);
    expect(lng).toBeGreaterThan(pointOfSale.lng);
  });

  test("takes different hours for each day", async ({ page, app, backOffice }) => {
    await page.getByRole("switch", { name: "Same every day" }).click();
    await page.getByRole("checkbox", { name: "Open on Sunday" }).click();
    await page.getByTestId("hours-sat-close").click();
    await app.confirmPicker("00:00");
    await expectAccessible(page);
    await saveForm(page);

    const [{ hours }] = await readPointsOfSale(backOffice, vendor);
    expect(hours).toEqual({
      ...pointOfSale.hours,
      sat: { open: "05:00", close: "24:00" },
      sun: null,
    });
    await expect(page.getByTestId("pos-row")).toContainText(
      "Mon–Fri05:00–14:00Sat05:00–24:00SunClosed",
    );
  });

  test("applies one change of hours to every day", async ({ page, app }) => {
    await page.getByTestId("hours-every-day-open").click();
    await app.confirmPicker("04:30");
    await saveForm(page);

    await expect(page.getByTestId("pos-row")).toContainText("Every day04:30–14:00");
  });

  test("merges a change from elsewhere with what was typed offline", async ({
    page,
    network,
    backOffice,
  }) => {
    await network.enableAirplaneMode();
    await expect(page.getByTestId("pos-save")).toBeDisabled();
    await page.getByTestId("pos-name").fill("Harbour Kiosk");
    await backOffice.update("points_of_sale", pointOfSale.id, { address: "9 Mill Road" });

    await network.restore();
    await expect(page.getByTestId("pos-address")).toHaveValue("9 Mill Road");
    await saveForm(page);

    expect(await readPointsOfSale(backOffice, vendor)).toMatchObject([
      { name: "Harbour Kiosk", address: "9 Mill Road" },
    ]);
  });
});

test("adding a point of sale that sorts first keeps the selection", async ({
  page,
  app,
  backOffice,
}) => {
  await backOffice.addPointOfSale(vendor, { name: "Station Square" });
  await app.signIn(vendor, "/points-of-sale");

  await page.getByTestId("pos-add").click();
  await fillContactFields(page, "Airport");
  await dragPinNorthEast(page);
  await saveForm(page);

  const rows = page.getByTestId("pos-row");
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: "Selected" })).toContainText("Station Square");
});
