import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { CrashMonitor } from "@/src/context/crash-monitor";

/** React Native declares this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

function getReportFile(): File {
  return new File(Paths.cache, "error-reports.json");
}

export const crashMonitor: CrashMonitor = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  watchUncaughtErrors({ onError, onRejection }) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      onError(error, isFatal);
      defaultHandler(error, isFatal);
    });
    // React Native tracks rejections in debug builds only.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => onRejection(reason),
    });
  },
  readReports() {
    const file = getReportFile();
    return file.exists ? file.textSync() : null;
  },
  writeReports(text) {
    const file = getReportFile();
    file.create({ overwrite: true });
    file.write(text);
  },
};
