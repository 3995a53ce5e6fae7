import { errorReportSchema, type ErrorReport } from "@dawnstand/contract";
import type { CrashMonitor } from "@/src/context/crash-monitor";
import type { Logger, Services } from "@/src/context/services";
import { createHttpClient, noContentSchema, type HttpClient } from "../http-client";
import { isTransientFailure } from "../request-failure";
import { describeError } from "./describe-error";

const HOUR_MS = 3_600_000;
const MAX_ERRORS_PER_HOUR = 10;
/** Applies to crashes and to other errors separately, so that no error displaces a crash. */
const MAX_UNSENT_REPORTS = 10;

/** A logger that also sends each error to the server's log. Unsent reports outlive the process. */
export class ErrorReporter implements Logger {
  private readonly httpClient: HttpClient;
  private unsentReports: ErrorReport[];
  private rateWindow = { endsAtMs: 0, signatures: new Set<string>() };
  private isSending = false;

  /** The reporter's own failures reach `services.logger` only, so they cause no further report. */
  constructor(
    private readonly services: Pick<Services, "apiUrl" | "appVersion" | "logger">,
    private readonly monitor: CrashMonitor,
  ) {
    this.httpClient = createHttpClient(services);
    this.unsentReports = this.loadReports();
  }

  logError(message: string, error: unknown): void {
    this.services.logger.logError(message, error);
    this.reportError(message, error, { isFatal: false });
  }

  /** Stores the report before it returns. Never throws. */
  reportError(summary: string, error: unknown, { isFatal }: { isFatal: boolean }): void {
    try {
      const description = { summary, ...describeError(error) };
      if (!isFatal && !this.admitError(JSON.stringify(description))) return;
      const reports = this.unsentReports.concat({
        ...description,
        app_version: this.services.appVersion,
        platform: this.monitor.platform,
        occurred_at: new Date().toISOString(),
        fatal: isFatal,
      });
      this.saveReports([
        ...reports.filter((report) => report.fatal).slice(-MAX_UNSENT_REPORTS),
        ...reports.filter((report) => !report.fatal).slice(-MAX_UNSENT_REPORTS),
      ]);
      // A crashing process would not see the response, and the next launch would send a duplicate.
      if (!isFatal) void this.sendReports();
    } catch (reportingError) {
      this.services.logger.logError("Failed to create an error report.", reportingError);
    }
  }

  /** Sends the unsent reports until one fails transiently. A refused one is dropped. */
  async sendReports(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    while (this.unsentReports.length > 0) {
      const [report] = this.unsentReports;
      const { error } = await this.httpClient(
        { url: "/error-reports", method: "POST", body: report, schema: noContentSchema },
        null,
      );
      if (error && isTransientFailure(error)) break;
      this.saveReports(this.unsentReports.filter((unsentReport) => unsentReport !== report));
    }
    this.isSending = false;
  }

  /** Counts an error against the hour's limit. Returns false for a repeat, or past the limit. */
  private admitError(signature: string): boolean {
    if (Date.now() >= this.rateWindow.endsAtMs) {
      this.rateWindow = { endsAtMs: Date.now() + HOUR_MS, signatures: new Set() };
    }
    const { signatures } = this.rateWindow;
    if (signatures.has(signature) || signatures.size >= MAX_ERRORS_PER_HOUR) return false;
    signatures.add(signature);
    return true;
  }

  private loadReports(): ErrorReport[] {
    try {
      return errorReportSchema.array().parse(JSON.parse(this.monitor.readReports() ?? "[]"));
    } catch (error) {
      this.services.logger.logError("Failed to read the stored error reports.", error);
      return [];
    }
  }

  private saveReports(reports: ErrorReport[]): void {
    this.unsentReports = reports;
    try {
      this.monitor.writeReports(JSON.stringify(reports));
    } catch (error) {
      this.services.logger.logError("Failed to store the error reports.", error);
    }
  }
}
