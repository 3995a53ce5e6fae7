// The parts of the whole app that differ between iOS and Android.
import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { addStand } from "../../support/scenarios.ts";
import { app, backOffice, getText, phone, press, settle, typeText } from "../support/harness";

beforeEach(async () => {
  const { vendor, pointOfSale } = await addStand(backOffice);
  await app.signIn(vendor, `/points-of-sale/${pointOfSale.id}`);
});

test("a link launches the app at its screen", () => {
  expect(screen.getByTestId("pos-name")).toHaveDisplayValue("Station Square");
});

test("a tab has the role that the platform's screen reader announces", () => {
  const role = Platform.select({ ios: "button", android: "tab" });

  expect(screen.getByTestId("tab-today")).toHaveProp("role", role);
});

test("the platform's picker sets an opening time", async () => {
  await press("hours-every-day-open");

  await phone.confirmPicker("04:30");

  expect(getText("hours-every-day-open")).toBe("04:30");
});

if (Platform.OS === "android") {
  test("the system's Back asks before discarding input", async () => {
    await typeText("pos-name", "Harbour Kiosk");

    await settle(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByText("Keep editing")).toBeOnTheScreen();
  });
}
