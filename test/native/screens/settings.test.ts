import { screen } from "@testing-library/react-native";
import { launchApp } from "@/src/launch/launch-app";
import { createInMemoryPushGateway } from "../../doubles/in-memory-push-gateway.ts";
import { addRouteScenario } from "../../support/scenarios.ts";
import { app, backOffice, getText, network, phone, press } from "../support/harness";

const DAY_SHEET_COLOR = "#FFF8EF";
const NIGHT_SHEET_COLOR = "#2E201B";

const getEmailSwitch = () => screen.getByRole("switch", { name: "Complaint e-mails" });
const getTabBar = () =>
  screen.root.find(({ type, props }) => type === "View" && props.role === "tablist");
const chooseOption = (name: string) => press(screen.getByRole("radio", { name }));

describe("in the release", () => {
  let client;

  const readPreferences = async () => (await client.get("/me")).body.preferences;

  beforeEach(async () => {
    client = await app.signIn(await backOffice.addVendor(), "/settings");
  });

  test("a chosen language applies at once and survives a restart", async () => {
    await chooseOption("Español");
    expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();

    await app.restart();

    expect(screen.getByTestId("tab-orders")).toHaveAccessibleName("Pedidos");
  });

  test("a language chosen offline reaches the server on reconnection", async () => {
    await network.enableAirplaneMode();
    await chooseOption("Español");

    await network.restore();

    expect(await readPreferences()).toMatchObject({ language: "es" });
  });

  test("the night theme follows the phone's dark mode", async () => {
    await phone.setColorScheme("dark");

    expect(getTabBar()).toHaveStyle({ backgroundColor: NIGHT_SHEET_COLOR });
  });

  test("a chosen theme overrides the phone's", async () => {
    await phone.setColorScheme("dark");

    await chooseOption("Day");

    expect(getTabBar()).toHaveStyle({ backgroundColor: DAY_SHEET_COLOR });
  });

  test("the e-mail switch is saved on the server", async () => {
    await press(getEmailSwitch());

    expect(await readPreferences()).toMatchObject({ complaint_emails: false });
    expect(getEmailSwitch()).not.toBeChecked();
  });

  test("a failed save of the e-mail switch can be retried", async () => {
    network.cutApi("/me/preferences");
    await press(getEmailSwitch());
    await network.restore();
    expect(getText("save-failure")).toContain("Not saved");

    await press(screen.getByRole("button", { name: "Retry" }));

    expect(await readPreferences()).toMatchObject({ complaint_emails: false });
  });

  test("the e-mail switch can be turned back after a lost response", async () => {
    network.dropResponses("/me/preferences");
    await press(getEmailSwitch());
    expect(screen.getByTestId("save-failure")).toBeOnTheScreen();
    await network.restore();
    expect(getEmailSwitch()).not.toBeChecked();

    await press(getEmailSwitch());

    expect(await readPreferences()).toMatchObject({ complaint_emails: true });
  });

  test("a new language keeps the e-mail switch that another phone saved", async () => {
    await client.put("/me/preferences", { complaint_emails: false });

    await chooseOption("Español");

    expect(await readPreferences()).toEqual({ language: "es", complaint_emails: false });
  });

  test("a new language keeps the e-mail switch that is being saved", async () => {
    network.holdRequests("/me/preferences");
    await press(getEmailSwitch());
    await chooseOption("Español");

    await network.restore();

    expect(await readPreferences()).toEqual({ language: "es", complaint_emails: false });
  });

  test("there is no push switch", () => {
    expect(screen.getAllByRole("switch").map(getText)).toEqual([
      expect.stringContaining("Complaint e-mails"),
    ]);
  });

  test("sign-out ends the session on the server", async () => {
    await press("settings-sign-out");
    await press("confirm-accept");

    expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
    expect((await client.get("/me")).status).toBe(401);
  });
});

describe("with a push gateway", () => {
  async function openSettings(gatewayOptions) {
    const pushGateway = createInMemoryPushGateway(gatewayOptions);
    const runEntry = (services) => launchApp({ ...services, pushGateway });
    await app.signIn(await backOffice.addVendor(), "/settings", runEntry);
  }

  test("the push switch is on when the permission is granted", async () => {
    await openSettings({ isPermissionGranted: true });

    expect(screen.getByTestId("settings-push")).toBeChecked();
  });

  test("the push switch is off when the permission is denied", async () => {
    await openSettings({ isPermissionGranted: false });

    expect(screen.getByTestId("settings-push")).not.toBeChecked();
  });
});

test("sign-out warns of a write that has not been sent", async () => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1 });
  network.cutApi("/route-stops/");
  await app.signIn(vendor, "/subscribers");
  await press("stop-toggle");

  await app.navigate("/settings");
  await press("settings-sign-out");

  expect(getText("sign-out-warning")).toContain("1 change hasn’t been sent");
});
