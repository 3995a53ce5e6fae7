import { Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { EntityManager } from "typeorm";
import { WRONG_ATTEMPTS_PER_EMAIL } from "../auth/sign-in-limits.ts";
import { BackgroundJob } from "../background-job.ts";
import { CHALLENGE_EXPIRY_CUTOFF_SQL } from "../passkeys/challenges.ts";
import { TOKEN_EXPIRY_CUTOFF_SQL } from "../sessions/tokens.ts";

const INTERVAL_MS = 5 * 60_000;
const BATCH_ROW_COUNT = 5000;

const EXPIRY_CONDITIONS_BY_TABLE = {
  sessions: `last_used_at <= ${TOKEN_EXPIRY_CUTOFF_SQL}`,
  // An expired code still counts toward the daily limit.
  sign_in_codes: `created_at <= now() - interval '${WRONG_ATTEMPTS_PER_EMAIL.window}'`,
  passkey_challenges: `created_at <= ${CHALLENGE_EXPIRY_CUTOFF_SQL}`,
  idempotency_keys: "created_at <= now() - interval '30 days'",
  request_counts: "window_ends_at <= now()",
};

@Injectable()
export class CleanupJob extends BackgroundJob {
  constructor(private readonly manager: EntityManager) {
    super();
  }

  @Interval(INTERVAL_MS)
  deleteExpiredRows(): Promise<void> {
    return this.runBatches();
  }

  protected async processBatch(): Promise<boolean> {
    let hasMoreRows = false;
    for (const [table, condition] of Object.entries(EXPIRY_CONDITIONS_BY_TABLE)) {
      const [, deletedRowCount] = await this.manager.query<[unknown, number]>(
        `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
           SELECT ctid FROM ${table} WHERE ${condition}
           LIMIT ${BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED))`,
      );
      if (deletedRowCount === BATCH_ROW_COUNT) hasMoreRows = true;
    }
    return hasMoreRows;
  }
}
