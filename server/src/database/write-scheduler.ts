import { LIMITS } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import PQueue from "p-queue";
import pRetry from "p-retry";
import { DataSource } from "typeorm";
import { FairQueue } from "../fair-queue.ts";
import { Settings } from "../settings.ts";
import { isLockTimeout } from "./database-errors.ts";
import { runWriteTransaction, type TransactionSteps } from "./run-write-transaction.ts";

const BACKOFF = { minTimeout: 25, maxTimeout: 1000, randomize: true };
/** The rest of the pool stays free for reads. */
const POOL_SHARE_OF_WRITES = 0.7;
const POOL_SHARE_OF_RETRIES = 0.2;

/**
 * Keeps a blocked write from delaying any other request. A transaction that meets a lock rolls
 * back, which frees its connection and its own locks, and is retried until `DATABASE_TIMEOUT_MS`.
 */
@Injectable()
export class WriteScheduler {
  private readonly attemptQueue: FairQueue;
  private readonly retryQueue: PQueue;

  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
  ) {
    const countConnections = (share: number) =>
      Math.max(1, Math.round(settings.databasePoolSize * share));
    this.attemptQueue = new FairQueue({
      taskName: "writes",
      concurrency: countConnections(POOL_SHARE_OF_WRITES),
      maxTasksPerCaller: LIMITS.requestsPerMinute,
      maxWaitMs: settings.databaseTimeoutMs,
    });
    this.retryQueue = new PQueue({ concurrency: countConnections(POOL_SHARE_OF_RETRIES) });
  }

  runTransaction<Result>(vendorId: string, steps: TransactionSteps<Result>): Promise<Result> {
    const runAttempt = () =>
      this.attemptQueue.runTask(vendorId, () => runWriteTransaction(this.dataSource, steps));

    return pRetry(
      // The priority lets a write that met a brief lock overtake those that stay blocked.
      (attemptNumber) =>
        attemptNumber === 1
          ? runAttempt()
          : this.retryQueue.add(runAttempt, { priority: -attemptNumber }),
      {
        ...BACKOFF,
        retries: Infinity,
        maxRetryTime: this.settings.databaseTimeoutMs,
        shouldRetry: ({ error }) => isLockTimeout(error),
      },
    );
  }
}
