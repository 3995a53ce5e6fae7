import type { ErrorCode } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { NewerThan, prepareQuery, type SqlInterval } from "../database/index.ts";
import { FairQueue } from "../fair-queue.ts";
import { RateLimitError } from "../http/errors.ts";

/** A sliding-window limit on the rows of `entity` that share a key. */
export interface SignInLimit {
  entity: new () => { created_at: Date };
  window: SqlInterval;
  maximum: number;
  code: ErrorCode;
  unit: string;
}

interface LimitKey {
  email?: string;
  client_network?: string;
}

const acquireKeyLock = prepareQuery<{ namespace: string; key: string }>(
  "SELECT pg_advisory_xact_lock(hashtext(:namespace), hashtext(:key))",
);

/** Bounds the work that callers without a token can cause. */
@Injectable()
export class SignInLimiter {
  private readonly queue = new FairQueue({
    taskName: "sign-in requests",
    concurrency: 2,
    maxTasksPerCaller: 100,
    maxWaitMs: 10_000,
  });

  constructor(private readonly manager: EntityManager) {}

  /** Runs one transaction at a time for each network, so a flood holds only one connection. */
  runTransaction<Result>(
    clientNetwork: string,
    task: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(clientNetwork, () => this.manager.transaction(task));
  }

  /**
   * Throws a 429 when `key` has reached `limit`. It locks the key until the transaction of `manager`
   * ends, so parallel requests, in any process, see each other's rows.
   */
  async enforceLimit(manager: EntityManager, limit: SignInLimit, key: LimitKey): Promise<void> {
    await acquireKeyLock(manager, { namespace: limit.entity.name, key: JSON.stringify(key) });
    const exceeded = await manager
      .createQueryBuilder(limit.entity, "counted")
      .select(
        "date_part('epoch', min(counted.created_at) + :window::interval - now())",
        "retry_after_seconds",
      )
      .where({ ...key, created_at: NewerThan(limit.window) })
      .having("count(*) >= :maximum")
      .setParameters({ window: limit.window, maximum: limit.maximum })
      .getRawOne<{ retry_after_seconds: number }>();
    if (exceeded) {
      const description = `${limit.maximum} ${limit.unit}`;
      throw new RateLimitError(limit.code, description, exceeded.retry_after_seconds);
    }
  }
}
