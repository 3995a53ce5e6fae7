import { onTestFinished, vi } from "vitest";

/** Runs `sql` in a transaction that stays open until it is committed or the test ends. */
export async function openTransaction(backOffice, sql: string, values?: unknown[]) {
  const connection = await backOffice.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query("BEGIN");
  await connection.query(sql, values);
  return { commit: () => connection.query("COMMIT") };
}

/** A blocked write waits for only milliseconds in each attempt, hence the short interval. */
export function waitForBlockedQuery(backOffice) {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  const hasBlockedQuery = async () => (await backOffice.query(sql)).length > 0;
  return vi.waitUntil(hasBlockedQuery, { timeout: 20_000, interval: 1 });
}
