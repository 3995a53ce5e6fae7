import { getToday } from "@dawnstand/contract";
import pg from "pg";
import { insertRows, type SqlClient } from "../postgres.ts";
import { INSERT_NEWS_AND_FORMS, listEditions } from "./catalog.ts";
import {
  INSERT_CHANGE_COUNTERS,
  INSERT_COMPLAINT_DETAILS,
  INSERT_ORDINARY_ACTIVITY,
  INSERT_ORDINARY_MOVEMENTS,
  INSERT_POINTS_OF_SALE,
  listVendors,
} from "./fleet.ts";
import { DETAILED_VENDORS, DISTRIBUTOR_ID } from "./sizes.ts";
import { buildTradeHistory } from "./trade-history.ts";

const CONNECTION_COUNT = 3;
const EDITION_BATCH_SIZE = 10_000;

/** The triggers that fill derived tables cheaply, and so stay enabled during a bulk insert. */
const KEPT_TRIGGERS = {
  account_movements: "update_monthly_totals_on_insert",
  order_complaints: "insert_opening_message",
  order_lines: "update_order_totals_on_insert",
  orders: "record_order_events_on_insert",
  returns: "record_return_event",
};

async function setKeptTriggerMode(
  pool: SqlClient,
  mode: "ENABLE" | "ENABLE ALWAYS",
): Promise<void> {
  for (const [table, trigger] of Object.entries(KEPT_TRIGGERS)) {
    await pool.query(`ALTER TABLE ${table} ${mode} TRIGGER ${trigger}`);
  }
}

/** Skips foreign keys and the other triggers, so `sql` fills in their columns. Needs a superuser. */
async function runBulkInsert(pool: SqlClient, sql: string): Promise<void> {
  await pool.query(`
    SET LOCAL session_replication_role = replica;
    SET LOCAL TIME ZONE 'UTC'; SET LOCAL jit = off; SET LOCAL work_mem = '256MB';
    ${sql}`);
}

async function insertTrade(pool: SqlClient): Promise<void> {
  const editions = listEditions(getToday({ now: new Date(), timeZone: "UTC" }));
  while (editions.length > 0)
    await insertRows(pool, "products", editions.splice(0, EDITION_BATCH_SIZE));
  await pool.query("ANALYZE products");
  const inserts = [
    ...DETAILED_VENDORS.map(buildTradeHistory),
    INSERT_ORDINARY_ACTIVITY,
    INSERT_NEWS_AND_FORMS,
  ];
  await Promise.all(inserts.map((sql) => runBulkInsert(pool, sql)));
  await runBulkInsert(pool, INSERT_COMPLAINT_DETAILS);
}

/** Fills a migrated, empty database with a seeded large distributor, dated around today. */
export async function generateLargeData(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: CONNECTION_COUNT });
  try {
    await insertRows(pool, "distributors", [
      { id: DISTRIBUTOR_ID, name: "National Press", time_zone: "UTC", currency: "EUR" },
    ]);
    await insertRows(pool, "vendors", listVendors());
    await pool.query("ANALYZE vendors");

    await setKeptTriggerMode(pool, "ENABLE ALWAYS");
    const inserts = [INSERT_ORDINARY_MOVEMENTS, INSERT_POINTS_OF_SALE, INSERT_CHANGE_COUNTERS];
    await Promise.all([...inserts.map((sql) => runBulkInsert(pool, sql)), insertTrade(pool)]);
    await setKeptTriggerMode(pool, "ENABLE");
    await pool.query("VACUUM ANALYZE");
  } finally {
    await pool.end();
  }
}
