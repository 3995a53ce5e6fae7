import { expect, expectAccessible, test } from "./support/fixtures.ts";

const DAY_SHEET_COLOR = "rgb(255, 248, 239)";
const NIGHT_SHEET_COLOR = "rgb(46, 32, 27)";

const pollPreferences = (client) =>
  expect.poll(async () => (await client.get("/me")).body.preferences);

test("a chosen language applies at once and survives a restart", async ({
  app,
  backOffice,
  page,
}) => {
  await app.signIn(await backOffice.addVendor(), "/settings");
  await page.getByRole("radio", { name: "Español" }).click();
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();

  await app.restart();
  await expect(page.getByRole("tab", { name: "Pedidos" })).toBeVisible();
});

test("a language chosen offline reaches the server on reconnection", async ({
  app,
  backOffice,
  network,
  page,
}) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await network.enableAirplaneMode();
  await page.getByRole("radio", { name: "Español" }).click();

  await network.restore();
  await pollPreferences(client).toMatchObject({ language: "es" });
});

test.describe("on a Spanish phone", () => {
  test.use({ locale: "es-ES" });

  test("the sign-in screen and its mail are in Spanish", async ({ backend, page }) => {
    await page.goto("/");
    await page.getByLabel("Correo electrónico").fill("quiosco@example.com");
    await page.getByRole("button", { name: "Enviarme un código" }).click();
    const mail = await backend.mailCatcher.takeMail("quiosco@example.com");
    expect(mail.text).toContain("código");
  });
});

test.describe("on a phone in dark mode", () => {
  test.use({ colorScheme: "dark" });

  test("the night theme is used", async ({ app, backOffice, page }) => {
    await app.signIn(await backOffice.addVendor(), "/settings");
    await expect(page.getByRole("tablist")).toHaveCSS("background-color", NIGHT_SHEET_COLOR);
  });

  test("a chosen theme overrides the phone's", async ({ app, backOffice, page }) => {
    await app.signIn(await backOffice.addVendor(), "/settings");
    await page.getByRole("radio", { name: "Day" }).click();
    await expect(page.getByRole("tablist")).toHaveCSS("background-color", DAY_SHEET_COLOR);
  });
});

test("the e-mail switch is saved on the server", async ({ app, backOffice, page }) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  const emailSwitch = page.getByRole("switch", { name: "Complaint e-mails" });
  await emailSwitch.click();
  await pollPreferences(client).toMatchObject({ complaint_emails: true });
  await expect(emailSwitch).toBeChecked();
});

test("a failed save of the e-mail switch can be retried", async ({
  app,
  backOffice,
  network,
  page,
}) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  await network.cutApi("/me/preferences");
  await page.getByRole("switch", { name: "Complaint e-mails" }).click();
  await expect(page.getByTestId("save-failure")).toContainText("Not saved");

  await network.restore();
  await page.getByRole("button", { name: "Retry" }).click();
  await pollPreferences(client).toMatchObject({ complaint_emails: true });
});

test("the e-mail switch can be turned back after a lost response", async ({
  app,
  backOffice,
  network,
  page,
}) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  const emailSwitch = page.getByRole("switch", { name: "Complaint e-mails" });
  await network.dropResponses("/me/preferences");
  await emailSwitch.click();
  await expect(page.getByTestId("save-failure")).toBeVisible();
  await network.restore();
  await expect(emailSwitch).toBeChecked();

  await emailSwitch.click();
  await pollPreferences(client).toMatchObject({ complaint_emails: false });
});

test("without a push gateway there is no push switch", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/settings");
  await expect(page.getByRole("switch")).toHaveText([/Complaint e-mails/]);
});

test("a lost phone can be signed out", async ({ app, backend, backOffice, page }) => {
  const vendor = await backOffice.addVendor();
  const lostPhone = await backend.signIn(vendor, "Old Pixel");
  await app.signIn(vendor, "/settings/phones");
  await expect(page.getByTestId("session-row")).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Sign out: Old Pixel" }).click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("session-row")).toHaveText([/This phone/]);
  expect((await lostPhone.get("/me")).status).toBe(401);
});

test("sign-out ends the session on the server", async ({ app, backOffice, page }) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  await page.getByTestId("settings-sign-out").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
  await expect.poll(async () => (await client.get("/me")).status).toBe(401);
});

test("sign-out warns of a write that has not been sent", async ({
  app,
  backOffice,
  network,
  page,
}) => {
  const vendor = await backOffice.addVendor();
  await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), [product]);
  await network.cutApi("/route-stops/");
  await app.signIn(vendor, "/subscribers");
  await page.getByTestId("stop-toggle").click();

  await page.getByTestId("tab-more").click();
  await page.getByTestId("more-settings").click();
  await page.getByTestId("settings-sign-out").click();
  await expect(page.getByTestId("sign-out-warning")).toContainText("1 change hasn’t been sent");
});
