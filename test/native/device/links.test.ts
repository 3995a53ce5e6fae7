import { Linking } from "react-native";
import { links } from "@/src/device/links";

test("opens the dialer without asking canOpenURL", async () => {
  await links.openDialer("4185550100");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:4185550100");
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("rejects on a device without a dialer", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(links.openDialer("4185550100")).rejects.toThrow("Unable to open URL");
});

test("keeps the phone number out of the dialer's error", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL: tel:+14185550100"));

  await expect(links.openDialer("+14185550100")).rejects.toThrow(/tel:<phoneNumber>$/);
});

test("opens the app's settings", async () => {
  await links.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
