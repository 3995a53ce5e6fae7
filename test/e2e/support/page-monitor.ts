import type { BrowserContext, ConsoleMessage } from "@playwright/test";
import { isApiUrl } from "../../../dev/chromium/network.ts";

/** Chromium itself logs each refused or failed request. Tests cause those on purpose. */
function isExpectedNetworkLog(message: ConsoleMessage) {
  if (!message.text().startsWith("Failed to load resource")) return false;
  return (
    message.text().includes("ERR_INTERNET_DISCONNECTED") ||
    isApiUrl(new URL(message.location().url))
  );
}

/** Collects console errors, uncaught exceptions and requests to any origin but `appUrl`. */
export function monitorPages(context: BrowserContext, appUrl: string) {
  const errors: string[] = [];
  const externalUrls: string[] = [];
  const allowedPatterns: RegExp[] = [];

  const listeners = Object.entries({
    weberror: (event) => errors.push(event.error().stack || event.error().message),
    console(message) {
      if (message.type() === "error" && !isExpectedNetworkLog(message)) errors.push(message.text());
    },
    request(request) {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith("http") && origin !== appUrl) externalUrls.push(request.url());
    },
  });
  for (const [eventName, listener] of listeners) context.on(eventName, listener);

  return {
    externalUrls,
    /** For a test that causes an error on purpose. */
    allowError: (pattern: RegExp) => allowedPatterns.push(pattern),
    getUnexpectedErrors: () =>
      errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
    stop() {
      for (const [eventName, listener] of listeners) context.off(eventName, listener);
    },
  };
}

export type PageMonitor = ReturnType<typeof monitorPages>;
