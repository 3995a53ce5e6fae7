import { ErrorReporter } from "@/src/api/error-reports/error-reporter";
import type { CrashMonitor } from "@/src/context/crash-monitor";
import type { Services } from "@/src/context/services";
import { selectIsForeground, selectIsOnline } from "@/src/store/connectivity";
import type { AppStore } from "@/src/store/types";

/** Reports uncaught errors from now on, and sends what earlier launches left unsent. */
export function startErrorReporter(services: Services, monitor: CrashMonitor): ErrorReporter {
  const reporter = new ErrorReporter(services, monitor);
  monitor.watchUncaughtErrors({
    // React Native's own handler writes the error to the system log.
    onError: (error, isFatal) =>
      reporter.reportError("An error was not caught.", error, { isFatal }),
    onRejection: (reason) => reporter.logError("A promise rejection was not handled.", reason),
  });
  void reporter.sendReports();
  return reporter;
}

/** Retries the unsent reports whenever the app reconnects or returns to the foreground. */
export function retryReportsWhenActive(reporter: ErrorReporter, store: AppStore): void {
  let wasActive = true;
  store.subscribe(() => {
    const isActive = selectIsOnline(store.getState()) && selectIsForeground(store.getState());
    if (isActive && !wasActive) void reporter.sendReports();
    wasActive = isActive;
  });
}
