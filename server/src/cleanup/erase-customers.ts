import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";

/** Leaves time for an undo that waits on a phone. */
const RETENTION_DAY_COUNT = 7;
const BATCH_ROW_COUNT = 20;

/** The rows and keys stay, so that a late collection records its sale, and only once. */
const eraseBatch = prepareQuery(`
  WITH erased AS (
    UPDATE reservations SET customer = '—', phone = NULL
    WHERE (id, vendor_id) IN (
      SELECT id, vendor_id FROM reservations
      WHERE customer <> '—' AND ended_at <= now() - interval '${RETENTION_DAY_COUNT} days'
      LIMIT ${BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED)
    RETURNING id, vendor_id, customer, phone
  ),
  redacted AS (
    UPDATE idempotency_keys AS stored
    SET response = (response::jsonb || jsonb_build_object('customer', customer, 'phone', phone))::json
    FROM erased
    WHERE stored.vendor_id = erased.vendor_id AND response ->> 'id' = erased.id::text
      AND response::text LIKE '%"customer"%'
  )
  SELECT id FROM erased`);

/**
 * Erases the names and phones of reservations that have ended, in the stored responses too.
 * Returns true when more may remain.
 */
export async function eraseCustomers(manager: EntityManager): Promise<boolean> {
  const erasedRows = await eraseBatch(manager, {});
  return erasedRows.length === BATCH_ROW_COUNT;
}
