import { expect, expectAccessible, test } from "./support/fixtures.ts";

async function requestCode(page, email: string) {
  await page.goto("/");
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send-code").click();
}

const createWrongCode = (code: string) => (code === "000000" ? "000001" : "000000");

test("an address with capitals and outer spaces signs in", async ({ app, backOffice, page }) => {
  const vendor = await backOffice.addVendor();
  await page.goto("/");
  await app.signInByEmail(` ${vendor.auth_subject.toUpperCase()} `);
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
});

test("a code pasted with a space is accepted", async ({ backend, backOffice, page }) => {
  const { auth_subject: email } = await backOffice.addVendor();
  await requestCode(page, email);
  const code = await backend.readSignInCode(email);
  await page.getByTestId("sign-in-code").focus();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByTestId("tab-today")).toBeVisible();
});

test("a malformed address gets an error under its field", async ({ page }) => {
  await requestCode(page, "kiosk@");
  await expect(page.getByTestId("sign-in-email-error")).toHaveText("Enter a valid e-mail address");
  await expectAccessible(page);
});

test("after a wrong code, the right one can be typed over it", async ({
  backend,
  backOffice,
  page,
}) => {
  const { auth_subject: email } = await backOffice.addVendor();
  await requestCode(page, email);
  const code = await backend.readSignInCode(email);
  await page.getByTestId("sign-in-code").pressSequentially(createWrongCode(code));
  await expect(page.getByText("That code is wrong or has expired.")).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId("sign-in-code").pressSequentially(code);
  await expect(page.getByTestId("tab-today")).toBeVisible();
});

test("a new code can be requested once the countdown ends", async ({
  backend,
  backOffice,
  page,
}) => {
  const { auth_subject: email } = await backOffice.addVendor();
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await requestCode(page, email);
  await backend.readSignInCode(email);
  await expect(page.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();

  await page.clock.setFixedTime(startMs + 30_000);
  await page.getByRole("button", { name: "Send a new code", exact: true }).click();
  await expect(page.getByText("A new code is on its way")).toBeVisible();
  await page.getByTestId("sign-in-code").fill(await backend.readSignInCode(email));
  await expect(page.getByTestId("tab-today")).toBeVisible();
});

test("a failed code request keeps the address", async ({ network, page }) => {
  await network.cutApi();
  await requestCode(page, "kiosk@example.com");
  await expect(page.getByTestId("sign-in-request-error")).toContainText("Check your signal");
  await expect(page.getByTestId("sign-in-email")).toHaveValue("kiosk@example.com");
});

test("a connection lost after the code was accepted needs no new code", async ({
  app,
  backOffice,
  network,
  page,
}) => {
  const vendor = await backOffice.addVendor();
  await network.cutApi("/me");
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await expect(page.getByTestId("sign-in-code-error")).toContainText("Check your signal");

  await network.restore();
  await page.getByTestId("sign-in-submit").click();
  await expect(page.getByTestId("tab-today")).toBeVisible();
});

test("an address with no vendor is refused and stays signed out", async ({ app, page }) => {
  await page.goto("/");
  await app.signInByEmail("unregistered@example.com");
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
  await expect(page.getByTestId("sign-in-reason")).toHaveText("Not a registered vendor");

  await app.restart();
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
});

test("an inactive vendor is refused", async ({ app, backOffice, page }) => {
  const vendor = await backOffice.addVendor({ active: false });
  await page.goto("/");
  await app.signInByEmail(vendor.auth_subject);
  await expect(page.getByTestId("sign-in-reason")).toHaveText("Not a registered vendor");
});

test("a 401 returns to sign-in and says why", async ({ app, backOffice, page }) => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await client.delete("/auth/session");
  await expect(page.getByTestId("sign-in-reason")).toContainText("You were signed out");
});

test("a link to a signed-in screen leads to sign-in", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
});
