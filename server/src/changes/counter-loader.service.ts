import { Injectable } from "@nestjs/common";
import DataLoader from "dataloader";
import { EntityManager } from "typeorm";
import { prepareJsonQuery, prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { COUNTER_NAMES, type CounterName, type Marker } from "./marker.ts";

/** Concurrent writers add rows to a counter. Beyond this many, a poll merges them. */
const MAX_ROWS_PER_COUNTER = 3;

type Owners = Pick<VendorScope, "vendorId" | "distributorId">;

interface CounterRow {
  totals: Partial<Record<CounterName, number>>;
  needs_merge: boolean | null;
  edit_horizon: number;
}

// The subqueries hide the arrays' length from the planner, which then reuses one generic plan.
const selectCounters = prepareJsonQuery<
  { vendorIds: string[]; distributorIds: string[] },
  CounterRow
>(`
  SELECT counters.*, (
    SELECT coalesce(max(transaction_id), 0) FROM product_edits
    WHERE distributor_id = owners.distributor_id
      AND transaction_id < (SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint)
  ) AS edit_horizon
  FROM unnest((SELECT :vendorIds::uuid[]), (SELECT :distributorIds::uuid[]))
    WITH ORDINALITY AS owners (vendor_id, distributor_id, position),
  LATERAL (
    SELECT coalesce(json_object_agg(resource, total), '{}') AS totals,
      max(row_count) > ${MAX_ROWS_PER_COUNTER} AS needs_merge
    FROM (
      SELECT resource, sum(change_count) AS total, count(*) AS row_count FROM change_counters
      WHERE owner_id = ANY (ARRAY[vendor_id, distributor_id]) GROUP BY resource
    ) AS counter
  ) AS counters
  ORDER BY position`);

const mergeCounters = prepareQuery<Owners>(`
  WITH merged AS (
    DELETE FROM change_counters WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM change_counters WHERE owner_id IN (:vendorId, :distributorId)
      FOR UPDATE SKIP LOCKED))
    RETURNING *
  )
  INSERT INTO change_counters
  SELECT owner_id, resource, sum(change_count) FROM merged GROUP BY owner_id, resource`);

/**
 * Reads the counters of concurrent polls with one statement. After a change for a whole distributor,
 * every one of its phones needs them within 3 s.
 */
@Injectable()
export class CounterLoader {
  private readonly loader = new DataLoader(
    (batch: readonly Owners[]) =>
      selectCounters(this.manager, {
        vendorIds: batch.map((owners) => owners.vendorId),
        distributorIds: batch.map((owners) => owners.distributorId),
      }),
    { cache: false },
  );

  constructor(private readonly manager: EntityManager) {}

  async loadCounters(owners: Owners): Promise<Pick<Marker, "counts" | "editHorizon">> {
    const { totals, needs_merge, edit_horizon } = await this.loader.load(owners);
    if (needs_merge) await mergeCounters(this.manager, owners);
    return { counts: COUNTER_NAMES.map((name) => totals[name] ?? 0), editHorizon: edit_horizon };
  }
}
