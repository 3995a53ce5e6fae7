import { openSettings, openURL } from "expo-linking";
import type { SystemLinks } from "@/src/context/services";

export const links: SystemLinks = {
  // `canOpenURL` is skipped: it returns false for `tel:` unless the manifest declares the query.
  async openDialer(phoneNumber) {
    await openURL(`tel:${phoneNumber}`);
  },
  openAppSettings: openSettings,
};
