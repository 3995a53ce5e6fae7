import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { CleanupJob } from "../../../server/src/cleanup/cleanup.job.ts";
import { getTestInstant } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const { app, backOffice } = await setUpTestServer();

const MINUTE_IN_DAYS = 1 / (24 * 60);
const MARGIN_DAYS = 3 * MINUTE_IN_DAYS;

const createKeyRow = () => ({ vendor_id: randomUUID(), key: randomUUID(), request_hash: "" });

test.each([
  {
    table: "sessions",
    column: "last_used_at",
    retentionDays: 30,
    createRow: () => ({ token_hash: randomUUID(), email: "a@example.com" }),
  },
  {
    table: "sign_in_codes",
    column: "created_at",
    retentionDays: 1,
    createRow: () => ({ email: "a@example.com", client_network: "::1", salt: "", code_hash: "" }),
  },
  {
    table: "wrong_guesses",
    column: "created_at",
    retentionDays: 1,
    createRow: () => ({ email: "a@example.com", client_network: "::1", code_id: 1 }),
  },
  {
    table: "passkey_challenges",
    column: "created_at",
    retentionDays: 5 * MINUTE_IN_DAYS,
    createRow: () => ({ challenge: randomUUID() }),
  },
  { table: "idempotency_keys", column: "created_at", retentionDays: 30, createRow: createKeyRow },
  {
    table: "request_counts",
    column: "window_ends_at",
    retentionDays: 0,
    createRow: () => ({ session_id: randomUUID(), request_count: 100 }),
  },
])(
  "only the expired rows of $table are deleted",
  async ({ table, column, retentionDays, createRow }) => {
    const [, retainedRow] = await backOffice.insertMany(table, [
      { ...createRow(), [column]: getTestInstant(-retentionDays - MARGIN_DAYS) },
      { ...createRow(), [column]: getTestInstant(-retentionDays + MARGIN_DAYS) },
    ]);

    await app.get(CleanupJob).deleteExpiredRows();

    expect(await backOffice.query(`SELECT * FROM ${table}`)).toEqual([retainedRow]);
  },
);

test("one run deletes more rows than fit in a batch", async () => {
  const created_at = getTestInstant(-31);
  const rows = Array.from({ length: 6000 }, () => ({ ...createKeyRow(), created_at }));
  await backOffice.insertMany("idempotency_keys", rows);

  await app.get(CleanupJob).deleteExpiredRows();

  const sql = "SELECT key FROM idempotency_keys WHERE created_at = $1";
  expect(await backOffice.query(sql, [created_at])).toEqual([]);
});
