import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  app,
  backend,
  backOffice,
  getText,
  network,
  phone,
  press,
  runPoll,
  typeText,
} from "../support/harness";

async function requestCode(email: string) {
  await app.launch();
  await typeText("sign-in-email", email);
  await press("sign-in-send-code");
}

/** Requests a code for a new vendor, and returns the vendor's address and the mailed code. */
async function receiveCode() {
  const { auth_subject: email } = await backOffice.addVendor();
  await requestCode(email);
  return { email, code: await backend.readSignInCode(email) };
}

async function signInByEmail(email: string) {
  await requestCode(email);
  await typeText("sign-in-code", await backend.readSignInCode(email));
}

async function appendDigits(digits: string) {
  const input = screen.getByTestId("sign-in-code");
  for (const digit of digits) await typeText(input, input.props.value + digit);
}

test("an address with capitals and outer spaces signs in", async () => {
  const vendor = await backOffice.addVendor();

  await signInByEmail(` ${vendor.auth_subject.toUpperCase()} `);
  await press(screen.getByRole("button", { name: "Not now" }));

  expect(screen.queryByTestId("passkey-offer")).not.toBeOnTheScreen();
  expect(screen.getByTestId("tab-today")).toBeSelected();
});

test("a code pasted with a space is accepted", async () => {
  const { code } = await receiveCode();

  await typeText("sign-in-code", `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("a malformed address gets an error under its field", async () => {
  await requestCode("kiosk@");

  expect(getText("sign-in-email-error")).toBe("Enter a valid e-mail address");
});

test("after a wrong code, the right one can be typed over it", async () => {
  const { code } = await receiveCode();
  await appendDigits(code === "000000" ? "000001" : "000000");
  expect(getText("sign-in-code-error")).toContain("That code is wrong or has expired.");

  await appendDigits(code);

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("repeated taps on one wrong code leave the right one valid", async () => {
  const { code } = await receiveCode();
  await appendDigits(code === "000000" ? "000001" : "000000");
  for (let tapCount = 0; tapCount < 4; tapCount += 1) await press("sign-in-submit");

  await appendDigits(code);

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("the mailed code can be entered after going back", async () => {
  const { code } = await receiveCode();
  await press("screen-back");

  await press("sign-in-have-code");
  await typeText("sign-in-code", code);

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("the mailed code can be entered after the response to its request was lost", async () => {
  network.dropResponses("/auth/code");
  const { code } = await receiveCode();

  await press("sign-in-have-code");
  await typeText("sign-in-code", code);

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("a code works again after the response to its verification was lost", async () => {
  network.dropResponses("/auth/verify");
  await signInByEmail((await backOffice.addVendor()).auth_subject);
  await network.restore();

  await press("sign-in-submit");

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("a new code can be requested once the countdown ends", async () => {
  const { email } = await receiveCode();
  expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();

  await advanceTime(30_000);
  await press(screen.getByRole("button", { name: "Send a new code" }));
  expect(screen.getByText("A new code is on its way")).toBeOnTheScreen();
  await typeText("sign-in-code", await backend.readSignInCode(email));

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("a failed code request keeps the address", async () => {
  network.cutApi();

  await requestCode("kiosk@example.com");

  expect(getText("sign-in-request-error")).toContain("Check your signal");
  expect(screen.getByTestId("sign-in-email")).toHaveDisplayValue("kiosk@example.com");
});

test("a connection lost after the code was accepted needs no new code", async () => {
  const vendor = await backOffice.addVendor();
  network.cutApi("/me");
  await signInByEmail(vendor.auth_subject);
  expect(getText("sign-in-code-error")).toContain("Check your signal");

  await network.restore();
  await press("sign-in-submit");

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
});

test("an address with no vendor is refused and stays signed out", async () => {
  await signInByEmail("unregistered@example.com");
  expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
  expect(getText("sign-in-reason")).toBe("Not a registered vendor");

  await app.restart();

  expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
});

test("an inactive vendor is refused", async () => {
  const vendor = await backOffice.addVendor({ active: false });

  await signInByEmail(vendor.auth_subject);

  expect(getText("sign-in-reason")).toBe("Not a registered vendor");
});

test("a 401 returns to sign-in and says why", async () => {
  const client = await app.signIn(await backOffice.addVendor(), "/settings");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();

  await client.delete("/auth/session");
  await runPoll();

  expect(getText("sign-in-reason")).toContain("You were signed out");
});

test("a link to a signed-in screen leads to sign-in", async () => {
  await app.launch("/settings");

  expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
});

test("on a Spanish phone, the sign-in screen and its mail are in Spanish", async () => {
  await phone.setLocale("es-ES");
  await app.launch();

  await typeText(screen.getByLabelText("Correo electrónico"), "quiosco@example.com");
  await press(screen.getByRole("button", { name: "Enviarme un código" }));

  expect(await backend.readMailText("quiosco@example.com")).toContain("código");
});
