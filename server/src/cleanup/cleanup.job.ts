import { ALERT_DAY_COUNT, IDEMPOTENCY_KEY_LIFETIME_DAYS } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { EntityManager, Raw } from "typeorm";
import { SignInCodesService } from "../auth/sign-in-codes.service.ts";
import { BackgroundJob } from "../background-job.ts";
import { AlertReadEntity } from "../database/entities/alert-read.entity.ts";
import { IdempotencyKeyEntity } from "../database/entities/idempotency-key.entity.ts";
import { RecentSaleEntity } from "../database/entities/recent-sale.entity.ts";
import { RequestCountEntity } from "../database/entities/request-count.entity.ts";
import { deleteBatch, OlderThan } from "../database/index.ts";
import { PasskeysService } from "../passkeys/passkeys.service.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { eraseCustomers } from "./erase-customers.ts";

const INTERVAL_MS = 5 * 60_000;

@Injectable()
export class CleanupJob extends BackgroundJob {
  constructor(
    private readonly manager: EntityManager,
    private readonly sessions: SessionsService,
    private readonly codes: SignInCodesService,
    private readonly passkeys: PasskeysService,
  ) {
    super();
  }

  @Interval(INTERVAL_MS)
  deleteExpiredRows(): Promise<void> {
    return this.runBatches();
  }

  protected async processBatch(): Promise<boolean> {
    const hasMoreRowsByTable = [
      await this.sessions.deleteExpiredSessions(),
      await this.codes.deleteExpiredCodes(),
      await this.passkeys.deleteExpiredChallenges(),
      await deleteBatch(this.manager, IdempotencyKeyEntity, {
        created_at: OlderThan(`${IDEMPOTENCY_KEY_LIFETIME_DAYS} days`),
      }),
      await deleteBatch(this.manager, AlertReadEntity, {
        read_at: OlderThan(`${ALERT_DAY_COUNT + 1} days`),
      }),
      // No count can follow a sale by this long: its day is locked by then.
      await deleteBatch(this.manager, RecentSaleEntity, { tapped_at: OlderThan("3 days") }),
      await deleteBatch(this.manager, RequestCountEntity, {
        window_ends_at: Raw((column) => `${column} <= now()`),
      }),
      await eraseCustomers(this.manager),
    ];
    return hasMoreRowsByTable.includes(true);
  }
}
