import { openSettings, openURL } from "expo-linking";
import { Share } from "react-native";
import type { SystemLinks } from "@/src/context/services";

export const links: SystemLinks = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  // `canOpenURL` is skipped: it returns false for `tel:` unless the manifest declares the query.
  async openDialer(phoneNumber) {
    await openURL(`tel:${phoneNumber}`).catch((error: unknown) => {
      // Both platforms quote the URL in the message, and the caller logs the error.
      throw new Error(String(error).replaceAll(phoneNumber, "<phoneNumber>"));
    });
  },
  openAppSettings: openSettings,
  async openWebPage(url) {
    await openURL(url);
  },
};
