import type { SystemLinks } from "@/src/context/services";

/** A browser has no dialer or app settings, so an alert shows the URL that a phone would open. */
export const links: SystemLinks = {
  shareText: (text) => Promise.resolve(alert(text)),
  openDialer: (phoneNumber) => Promise.resolve(alert(`tel:${phoneNumber}`)),
  openAppSettings: () => Promise.resolve(alert("app-settings:")),
  openWebPage: (url) => Promise.resolve(alert(url)),
};
