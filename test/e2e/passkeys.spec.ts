import { expect, expectAccessible, test } from "./support/fixtures.ts";

test.beforeEach(async ({ context, page }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
});

async function addPasskey(page) {
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("Passkey added")).toBeVisible();
}

async function signOutAndUsePasskey(page) {
  await page.goto("/settings");
  await page.getByTestId("settings-sign-out").click();
  await page.getByTestId("confirm-accept").click();
  await page.getByRole("button", { name: "Sign in with a passkey" }).click();
}

test("the passkey offered after an e-mail sign-in signs in with nothing typed", async ({
  app,
  backOffice,
  page,
}) => {
  const vendor = await backOffice.addVendor();
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await addPasskey(page);

  await signOutAndUsePasskey(page);
  await page.getByTestId("tab-more").click();
  await expect(page.getByTestId("more-vendor")).toContainText(vendor.auth_subject);
});

test("a declined offer does not return at the next launch", async ({ app, backOffice, page }) => {
  const vendor = await backOffice.addVendor();
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await expect(page.getByTestId("passkey-offer")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Not now" }).click();

  await app.restart();
  await expect(page.getByTestId("tab-today")).toBeVisible();
  await expect(page.getByTestId("passkey-offer")).toBeHidden();
});

test("Settings lists a passkey added there", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/settings/passkeys");
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await addPasskey(page);
  await expect(page.getByTestId("passkey-row")).toHaveCount(1);
  await expectAccessible(page);
});

test("a second passkey on the same phone is refused with the reason", async ({
  app,
  backOffice,
  page,
  pageMonitor,
}) => {
  pageMonitor.allowError(/Failed to create a passkey credential/);
  await app.signIn(await backOffice.addVendor(), "/settings/passkeys");
  await addPasskey(page);
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByTestId("passkey-error")).toContainText("may already have one");
});

test("a removed passkey no longer signs in", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/settings/passkeys");
  await addPasskey(page);
  await page.getByTestId("passkey-remove").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();

  await signOutAndUsePasskey(page);
  await expect(page.getByTestId("sign-in-passkey-error")).toContainText("wasn’t accepted");
});
