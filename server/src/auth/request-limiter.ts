import { LIMITS } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import { RateLimitError } from "../http/errors.ts";

const WINDOW_MS = 60_000;
const REQUESTS_PER_FLUSH = 100;

interface RateWindow {
  /** On the monotonic clock, `performance.now()`. */
  endsAtMs: number;
  requestCount: number;
  unflushedCount: number;
}

// Raw SQL: TypeORM's upsert can only overwrite a column, and this one adds to it.
const addToSharedCount = prepareQuery<
  { sessionId: string; remainingMs: number },
  { request_count: number; remaining_ms: number }
>(`
  INSERT INTO request_counts AS stored (session_id, request_count, window_ends_at)
  VALUES (:sessionId, ${REQUESTS_PER_FLUSH}, now() + :remainingMs * interval '1 millisecond')
  ON CONFLICT (session_id) DO UPDATE SET
    request_count = excluded.request_count
      + CASE WHEN stored.window_ends_at > now() THEN stored.request_count ELSE 0 END,
    window_ends_at = CASE WHEN stored.window_ends_at > now()
      THEN stored.window_ends_at ELSE excluded.window_ends_at END
  RETURNING request_count, date_part('epoch', window_ends_at - now()) * 1000 AS remaining_ms`);

/**
 * Limits the requests of each token. A process counts in memory and adds every
 * `REQUESTS_PER_FLUSH` requests to a count in PostgreSQL that all processes share, so an app that
 * only polls never causes a write.
 */
@Injectable()
export class RequestLimiter {
  private readonly windowsBySessionId = new Map<string, RateWindow>();

  constructor(private readonly manager: EntityManager) {}

  async countRequest(sessionId: string): Promise<void> {
    const nowMs = performance.now();
    let window = this.windowsBySessionId.get(sessionId);
    if (!window || window.endsAtMs <= nowMs) {
      window = { endsAtMs: nowMs + WINDOW_MS, requestCount: 0, unflushedCount: 0 };
      this.windowsBySessionId.set(sessionId, window);
    }
    const remainingMs = window.endsAtMs - nowMs;
    if (window.requestCount >= LIMITS.requestsPerMinute) {
      const limit = `${LIMITS.requestsPerMinute} requests a minute for each token`;
      throw new RateLimitError("too_many_requests", limit, remainingMs / 1000);
    }

    window.requestCount += 1;
    window.unflushedCount += 1;
    if (window.unflushedCount < REQUESTS_PER_FLUSH) return;

    window.unflushedCount = 0;
    const [shared] = await addToSharedCount(this.manager, { sessionId, remainingMs });
    if (shared && shared.request_count > window.requestCount) {
      window.requestCount = shared.request_count;
      window.endsAtMs = performance.now() + shared.remaining_ms;
    }
  }

  @Interval(WINDOW_MS)
  deleteExpiredWindows(): void {
    const nowMs = performance.now();
    for (const [sessionId, window] of this.windowsBySessionId) {
      if (window.endsAtMs <= nowMs) this.windowsBySessionId.delete(sessionId);
    }
  }
}
