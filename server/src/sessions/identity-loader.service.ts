import type { Language } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import DataLoader from "dataloader";
import { EntityManager } from "typeorm";
import { prepareJsonQuery, prepareQuery } from "../database/index.ts";
import type { Identity } from "../http/identity.ts";
import { BatchPacer } from "./batch-pacer.ts";
import { hashToken, TOKEN_IDLE_TIMEOUT } from "./tokens.ts";

interface IdentityRow {
  token_hash: string;
  session_id: string;
  email: string;
  needs_renewal: boolean;
  /** When this is null, so are the columns after it. */
  vendor_id: string | null;
  active: boolean;
  distributor_id: string;
  time_zone: string;
  currency: string;
  language: Language | null;
  complaint_version: number | null;
  epoch: number;
  news_time_ms: number | null;
  change_count: number;
}

const MAX_BATCH_SIZE = 256;

const sumChangeCounters = (ownerIdSql: string) => `(
  SELECT coalesce(sum(change_count), 0) FROM change_counters
  WHERE owner_id = ${ownerIdSql} AND resource <> 'marks')`;

// Raw SQL: the guard runs this for every request, and it is an idle poll's only query.
// The subquery hides the array's length from the planner, which then reuses one generic plan.
const selectIdentities = prepareJsonQuery<
  { tokenHashes: readonly string[]; now: Date },
  IdentityRow
>(`
  SELECT s.token_hash, s.id AS session_id, s.email,
    s.last_used_at < now() - interval '5 minutes' AS needs_renewal,
    v.id AS vendor_id, v.active, v.distributor_id, d.time_zone, d.currency,
    (SELECT language FROM vendor_preferences WHERE vendor_id = v.id),
    (SELECT version FROM complaint_counters WHERE vendor_id = v.id) AS complaint_version,
    (SELECT hashtext(pg_relation_filepath('change_counters')
      || extract(epoch FROM pg_postmaster_start_time())) & 2147483647) AS epoch,
    d.news_time_ms, d.change_count + ${sumChangeCounters("v.id")} AS change_count
  FROM sessions s
  LEFT JOIN vendors v
    ON normalize_email(v.auth_subject) = s.email AND (s.vendor_id IS NULL OR s.vendor_id = v.id)
  -- OFFSET 0 lets PostgreSQL compute this once for each distributor of a batch.
  LEFT JOIN LATERAL (
    SELECT time_zone, currency, ${sumChangeCounters("distributors.id")} AS change_count,
      (SELECT round(date_part('epoch', max(published_at)) * 1000) FROM news
        WHERE distributor_id = distributors.id AND published_at BETWEEN 'epoch' AND :now) AS news_time_ms
    FROM distributors WHERE id = v.distributor_id OFFSET 0
  ) d ON true
  WHERE s.token_hash = ANY ((SELECT :tokenHashes::text[])::text[])
    AND s.last_used_at > now() - interval '${TOKEN_IDLE_TIMEOUT}'`);

// A locked session is being renewed or deleted already, and waiting for it could deadlock.
const renewSessions = prepareQuery<{ ids: string[] }>(`
  UPDATE sessions SET last_used_at = now()
  WHERE id = ANY (ARRAY(
    SELECT id FROM sessions WHERE id = ANY ((SELECT :ids::uuid[])::uuid[]) FOR UPDATE SKIP LOCKED))`);

function mapIdentity(row: IdentityRow): Identity {
  return {
    sessionId: row.session_id,
    email: row.email,
    vendor: row.vendor_id
      ? {
          id: row.vendor_id,
          active: row.active,
          distributorId: row.distributor_id,
          timeZone: row.time_zone,
          currency: row.currency,
          language: row.language,
          changes: {
            complaintVersion: row.complaint_version ?? 0,
            epoch: row.epoch,
            newsTimeMs: row.news_time_ms ?? 0,
            changeCount: row.change_count,
          },
        }
      : null,
  };
}

/**
 * Resolves the tokens of concurrent requests with one statement.
 * Nothing is cached, so a sign-out or deactivation applies to the next request.
 */
@Injectable()
export class IdentityLoader {
  private readonly pacer = new BatchPacer();
  private readonly loader = new DataLoader(
    (tokenHashes: readonly string[]) => this.pacer.trackBatch(this.loadBatch(tokenHashes)),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => this.pacer.scheduleBatch(dispatch),
    },
  );

  constructor(private readonly manager: EntityManager) {}

  loadIdentity(token: string, isDeferrable = false): Promise<Identity | undefined> {
    this.pacer.countKey(isDeferrable);
    return this.loader.load(hashToken(token));
  }

  private async loadBatch(tokenHashes: readonly string[]): Promise<(Identity | undefined)[]> {
    const rows = await selectIdentities(this.manager, { tokenHashes, now: new Date() });
    const idsToRenew = rows.filter((row) => row.needs_renewal).map((row) => row.session_id);
    if (idsToRenew.length > 0) await renewSessions(this.manager, { ids: idsToRenew });

    const identitiesByHash = new Map(rows.map((row) => [row.token_hash, mapIdentity(row)]));
    return tokenHashes.map((tokenHash) => identitiesByHash.get(tokenHash));
  }
}
