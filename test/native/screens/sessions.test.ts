import { screen } from "@testing-library/react-native";
import { addRouteScenario } from "../../support/scenarios.ts";
import {
  app,
  backend,
  backOffice,
  getText,
  getTexts,
  network,
  phone,
  press,
  runPoll,
  typeText,
} from "../support/harness";
import { advanceDate } from "./steps/clock";

async function addVendorWithPasskey() {
  const vendor = await backOffice.addVendor();
  await backOffice.insert("passkeys", {
    vendor_id: vendor.id,
    email: vendor.auth_subject,
    credential_id: vendor.id,
    public_key: "",
    signature_count: 0,
  });
  return vendor;
}

describe("with another phone signed in", () => {
  let client, otherPhone;

  beforeEach(async () => {
    const vendor = await addVendorWithPasskey();
    otherPhone = await backend.signIn(vendor, "Old Pixel");
    client = await app.signIn(vendor, "/settings/phones");
  });

  test("signing it out keeps the passkeys", async () => {
    await press(screen.getByLabelText(/^Sign out: Old Pixel/));
    await press("confirm-accept");

    expect((await otherPhone.get("/me")).status).toBe(401);
    expect((await client.get("/passkeys")).body.items).toHaveLength(1);
  });

  test("reporting it lost ends its session and removes the passkeys", async () => {
    await press(screen.getByRole("button", { name: /I lost this phone/ }));
    await press("confirm-accept");

    expect(getText("session-row")).toContain("This phone");
    expect((await otherPhone.get("/me")).status).toBe(401);
    expect((await client.get("/passkeys")).body.items).toEqual([]);
  });
});

test("three sessions of one phone model have different rows", async () => {
  const vendor = await backOffice.addVendor();
  await Promise.all([1, 2, 3].map(() => backend.signIn(vendor, "Pixel 9")));

  await app.signIn(vendor, "/settings/phones");

  expect(new Set(getTexts("session-row").filter((text) => text.includes("Pixel 9"))).size).toBe(3);
});

test("a vendor who has a passkey is not offered another", async () => {
  const { auth_subject: email } = await addVendorWithPasskey();
  await app.launch();
  await typeText("sign-in-email", email);
  await press("sign-in-send-code");

  await typeText("sign-in-code", await backend.readSignInCode(email));

  expect(screen.getByTestId("tab-today")).toBeOnTheScreen();
  expect(screen.queryByTestId("passkey-offer")).not.toBeOnTheScreen();
});

test("sign-out dismisses a complaint's toast", async () => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  await app.signIn(vendor, "/settings");
  await backOffice.addSubscriberComplaint(subscribers[0], product);
  await runPoll();
  expect(getText("toast")).toContain("Subscriber 1");

  await press("settings-sign-out");
  await press("confirm-accept");

  expect(screen.queryByTestId("toast")).not.toBeOnTheScreen();
});

test("an app that returns to the foreground after 30 days offline signs out", async () => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1 });
  await app.signIn(vendor, "/subscribers");
  await network.enableAirplaneMode();
  await phone.moveToBackground();
  await advanceDate(30);

  await phone.moveToForeground();

  expect(getText("sign-in-reason")).toBe("Signed out after 30 days without a connection");
});
