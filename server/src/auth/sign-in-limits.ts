import assert from "node:assert";
import type { ErrorCode } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { SignInCodeEntity } from "../database/entities/sign-in-code.entity.ts";
import { NewerThan, prepareQuery } from "../database/index.ts";
import { RateLimitError } from "../http/errors.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_ATTEMPTS_PER_CODE = 5;

/** A sliding-window limit on the sum of `countSql` over the `sign_in_codes` rows of one key. */
interface SignInLimit {
  keyColumn: "email" | "client_network";
  countSql: "1" | "wrong_attempt_count";
  window: "1 hour" | "24 hours";
  maximum: number;
  code: ErrorCode;
  unit: string;
}

export const CODES_PER_EMAIL: SignInLimit = {
  keyColumn: "email",
  countSql: "1",
  window: "1 hour",
  maximum: 5,
  code: "too_many_codes",
  unit: "codes an hour for each e-mail address",
};

export const CODES_PER_CLIENT: SignInLimit = {
  keyColumn: "client_network",
  countSql: "1",
  window: "1 hour",
  maximum: 60,
  code: "too_many_codes",
  unit: "codes an hour for each client address",
};

export const WRONG_ATTEMPTS_PER_EMAIL: SignInLimit = {
  keyColumn: "email",
  countSql: "wrong_attempt_count",
  window: "24 hours",
  maximum: 20,
  code: "too_many_attempts",
  unit: "wrong codes a day for each e-mail address",
};

const selectNetwork = prepareQuery<{ address: string }, { network: string }>(
  "SELECT network(set_masklen(:address::inet, least(masklen(:address::inet), 64)))",
);

const acquireKeyLock = prepareQuery<{ namespace: string; key: string }>(
  "SELECT pg_advisory_xact_lock(hashtext(:namespace), hashtext(:key))",
);

/** Returns an IPv4 address itself, and an IPv6 address's /64, all of which one client controls. */
export async function getClientNetwork(manager: EntityManager, address: string): Promise<string> {
  const [row] = await selectNetwork(manager, { address });
  assert(row);
  return row.network;
}

/**
 * Throws a 429 when `key` has reached `limit`. It locks the key until the transaction of `manager`
 * ends, so parallel requests, in any process, see each other's counts.
 */
export async function enforceSignInLimit(
  manager: EntityManager,
  limit: SignInLimit,
  key: string,
): Promise<void> {
  await acquireKeyLock(manager, { namespace: `sign_in_codes.${limit.keyColumn}`, key });
  const exceeded = await manager
    .createQueryBuilder(SignInCodeEntity, "code")
    .select(
      "date_part('epoch', min(code.created_at) + :window::interval - now())",
      "retry_after_seconds",
    )
    .where({ [limit.keyColumn]: key, created_at: NewerThan(limit.window) })
    .having(`sum(${limit.countSql}) >= :maximum`)
    .setParameters({ window: limit.window, maximum: limit.maximum })
    .getRawOne<{ retry_after_seconds: number }>();
  if (exceeded) {
    const description = `${limit.maximum} ${limit.unit}`;
    throw new RateLimitError(limit.code, description, exceeded.retry_after_seconds);
  }
}
