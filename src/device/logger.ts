import type { Logger } from "@/src/context/services";

/** React Native forwards the console to the system log: logcat on Android, os_log on iOS. */
export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
