import { Injectable } from "@nestjs/common";
import { RateLimitError } from "../http/errors.ts";

const WINDOW_MS = 3_600_000;
const MAX_REPORTS_PER_NETWORK = 60;
const MAX_REPORTS_IN_TOTAL = 1000;

/** Limits the reports that this process logs. The total also bounds the networks in memory. */
@Injectable()
export class ReportLimiter {
  private readonly countsByNetwork = new Map<string, number>();
  private totalCount = 0;
  private windowEndsAtMs = 0;

  /** Throws a 429 past either limit. */
  countReport(clientNetwork: string): void {
    const nowMs = performance.now();
    if (nowMs >= this.windowEndsAtMs) {
      this.countsByNetwork.clear();
      this.totalCount = 0;
      this.windowEndsAtMs = nowMs + WINDOW_MS;
    }
    const networkCount = this.countsByNetwork.get(clientNetwork) ?? 0;
    if (networkCount >= MAX_REPORTS_PER_NETWORK || this.totalCount >= MAX_REPORTS_IN_TOTAL) {
      const limit = `${MAX_REPORTS_PER_NETWORK} error reports an hour for each client network, and ${MAX_REPORTS_IN_TOTAL} in total`;
      throw new RateLimitError("too_many_requests", limit, (this.windowEndsAtMs - nowMs) / 1000);
    }
    this.countsByNetwork.set(clientNetwork, networkCount + 1);
    this.totalCount += 1;
  }
}
