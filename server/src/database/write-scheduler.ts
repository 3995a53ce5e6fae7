import { LIMITS } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import PQueue from "p-queue";
import pRetry from "p-retry";
import { EntityManager } from "typeorm";
import { FairQueue } from "../fair-queue.ts";
import { Settings } from "../settings.ts";
import { awaitPipeline } from "./await-pipeline.ts";
import { isLockTimeout } from "./database-errors.ts";
import { prepareQuery } from "./prepare-query.ts";

const LOCK_TIMEOUT_MS = 10;
const BACKOFF = { minTimeout: 25, maxTimeout: 1000, randomize: true };
/** The rest of the pool stays free for reads. */
const POOL_SHARE_OF_WRITES = 0.7;
const POOL_SHARE_OF_RETRIES = 0.2;

const setLockTimeout = prepareQuery(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);

/**
 * Keeps a blocked write from delaying any other request. A transaction that meets a lock rolls
 * back, which frees its connection and its own locks, and is retried until `DATABASE_TIMEOUT_MS`.
 */
@Injectable()
export class WriteScheduler {
  private readonly attemptQueue: FairQueue;
  private readonly retryQueue: PQueue;

  constructor(
    private readonly manager: EntityManager,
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

  runTransaction<Result>(
    vendorId: string,
    write: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const runAttempt = () =>
      this.attemptQueue.runTask(vendorId, () =>
        this.manager.transaction(async (manager) => {
          const [, result] = await awaitPipeline([setLockTimeout(manager, {}), write(manager)]);
          return result;
        }),
      );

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
