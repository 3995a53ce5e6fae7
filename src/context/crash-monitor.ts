import type { ErrorReport } from "@dawnstand/contract";

export interface UncaughtErrorListeners {
  /** The process ends as soon as a call with `isFatal` returns. */
  onError: (error: unknown, isFatal: boolean) => void;
  onRejection: (reason: unknown) => void;
}

export interface CrashMonitor {
  platform: ErrorReport["platform"];
  watchUncaughtErrors(listeners: UncaughtErrorListeners): void;
  /** Returns what `writeReports` stored, or null. */
  readReports(): string | null;
  /** Synchronous, so that it completes before a crash ends the process. */
  writeReports(text: string): void;
}
