import type { Settlement } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { ConflictError, RuleError } from "../http/errors.ts";
import type { VendorScope } from "../http/vendor-scope.ts";
import { isUniqueViolation } from "./database-errors.ts";
import { IdempotencyKeyEntity } from "./entities/idempotency-key.entity.ts";
import { prepareQuery } from "./prepare-query.ts";
import { WriteScheduler } from "./write-scheduler.ts";

interface KeyClaim {
  vendorId: string;
  key: string;
  requestHash: string;
}

// On a conflict with an uncommitted row, this waits for that transaction's commit or rollback.
const INSERT_KEY =
  "INSERT INTO idempotency_keys (vendor_id, key, request_hash) VALUES (:vendorId, :key, :requestHash)";

/** Its unique violation aborts the transaction, so that none of a repeat's statements runs. */
const claimKey = prepareQuery<KeyClaim>(INSERT_KEY);
const claimUnusedKey = prepareQuery<KeyClaim>(`${INSERT_KEY} ON CONFLICT DO NOTHING`);

const storeResponse = prepareQuery<{ vendorId: string; key: string; responseJson: string }>(
  "UPDATE idempotency_keys SET response = :responseJson WHERE vendor_id = :vendorId AND key = :key",
);

/** Claims a key that was settled before its write arrived. No request has this hash. */
const RETIRED_HASH = "retired";

async function replayResponse<Response>(
  manager: EntityManager,
  { vendorId, key, requestHash }: KeyClaim,
): Promise<Response> {
  const stored = await manager.findOneByOrFail(IdempotencyKeyEntity, {
    vendor_id: vendorId,
    key,
  });
  if (stored.request_hash === RETIRED_HASH) throw new RuleError("idempotency_key_retired");
  if (stored.request_hash !== requestHash) {
    throw new ConflictError("idempotency_key_reused", stored.response);
  }
  return stored.response as Response;
}

@Injectable()
export class WriteTransactions {
  constructor(
    private readonly manager: EntityManager,
    private readonly scheduler: WriteScheduler,
  ) {}

  /**
   * Runs `write` in one transaction with the request's idempotency key; call it once per request.
   * `write` returns the response body, which a repeat of the request receives with no other effect.
   * When `write` throws, the key is rolled back with everything else. `write` runs again after
   * a lock timeout, so it must have no effect outside the transaction.
   */
  async run<Response>(
    scope: VendorScope,
    write: (manager: EntityManager) => Promise<Response>,
  ): Promise<Response> {
    const { vendorId, idempotency } = scope;
    if (!idempotency) return this.scheduler.runTransaction(vendorId, { write });

    const { key } = idempotency;
    const claim = { vendorId, key, requestHash: idempotency.computeRequestHash() };
    try {
      return await this.scheduler.runTransaction(vendorId, {
        beforeWrite: (manager) => claimKey(manager, claim),
        write,
        beforeCommit: (manager, response) =>
          storeResponse(manager, { vendorId, key, responseJson: JSON.stringify(response) }),
      });
    } catch (error) {
      if (!isUniqueViolation(error, "idempotency_keys_pkey")) throw error;
      return replayResponse<Response>(this.manager, claim);
    }
  }

  /**
   * Reports whether the write with `key` was saved, after waiting for it if it is running. An unused
   * key is retired, so that a request that is blocked or in transit cannot falsify the answer.
   */
  async settleKey({ vendorId }: VendorScope, key: string): Promise<Settlement> {
    await claimUnusedKey(this.manager, { vendorId, key, requestHash: RETIRED_HASH });
    const stored = await this.manager.findOneByOrFail(IdempotencyKeyEntity, {
      vendor_id: vendorId,
      key,
    });
    return { is_saved: stored.request_hash !== RETIRED_HASH, response: stored.response };
  }
}
