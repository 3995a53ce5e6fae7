import pRetry from "p-retry";
import { DataSource, MigrationExecutor, type EntityManager } from "typeorm";
import { createDataSourceOptions } from "./data-source-options.ts";
import { isLockTimeout } from "./database-errors.ts";
import { prepareQuery } from "./prepare-query.ts";

const DEFAULT_TIMEOUT_MS = 60_000;
const BACKOFF = { minTimeout: 100, maxTimeout: 1000 };
/** Vendors' requests queue behind a pending exclusive lock for this long. */
const EXCLUSIVE_LOCK_TIMEOUT_MS = 50;
/** Exceeds `deadlock_timeout`, after which PostgreSQL cancels an autovacuum that holds a table. */
const AUTOVACUUM_LOCK_TIMEOUT_MS = 3000;

interface MigrationOptions {
  /** How long to retry while other transactions hold locks. */
  timeoutMs?: number;
  /** Called once, when the first attempt meets a lock. */
  onBlocked?: () => void;
}

// Every request reads `sessions` first, so locking it first lets the running requests drain.
const selectExistingTables = prepareQuery<{ names: string[] }, { name: string }>(`
  SELECT name FROM unnest(:names::text[]) AS name
  WHERE to_regclass(name) IS NOT NULL ORDER BY name <> 'sessions', name`);

/**
 * Locks the entities' tables and views before any work is done. A lock that was requested halfway
 * would wait, or deadlock, while the earlier ones block vendors.
 */
async function lockEntityTables(manager: EntityManager): Promise<void> {
  const names = manager.dataSource.entityMetadatas.map((metadata) => metadata.tableName);
  const tables = await selectExistingTables(manager, { names });
  if (tables.length === 0) return;
  const tableList = tables.map((table) => table.name).join(", ");
  await manager.query(`
    SET LOCAL lock_timeout = ${AUTOVACUUM_LOCK_TIMEOUT_MS};
    LOCK ${tableList} IN SHARE UPDATE EXCLUSIVE MODE;
    SET LOCAL lock_timeout = ${EXCLUSIVE_LOCK_TIMEOUT_MS};
    LOCK ${tableList} IN ACCESS EXCLUSIVE MODE`);
}

async function applyPendingMigrations(manager: EntityManager): Promise<string[]> {
  // Serializes concurrent runs.
  await manager.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
  const executor = new MigrationExecutor(manager.dataSource, manager.queryRunner);
  if ((await executor.getPendingMigrations()).length === 0) return [];
  await lockEntityTables(manager);
  return (await executor.executePendingMigrations()).map((migration) => migration.name);
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(
  databaseUrl: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, onBlocked }: MigrationOptions = {},
): Promise<string[]> {
  const dataSource = await new DataSource(await createDataSourceOptions(databaseUrl)).initialize();
  try {
    return await pRetry(() => dataSource.transaction(applyPendingMigrations), {
      ...BACKOFF,
      retries: Infinity,
      maxRetryTime: timeoutMs,
      shouldRetry: ({ error }) => isLockTimeout(error),
      onFailedAttempt: ({ error, attemptNumber }) => {
        if (attemptNumber === 1 && isLockTimeout(error)) onBlocked?.();
      },
    });
  } catch (error) {
    if (!isLockTimeout(error)) throw error;
    throw new Error(
      `Another transaction held a lock for ${timeoutMs / 1000} s, so nothing was changed. ` +
        "Find it in pg_stat_activity, let it end and migrate again.",
      { cause: error },
    );
  } finally {
    await dataSource.destroy();
  }
}
