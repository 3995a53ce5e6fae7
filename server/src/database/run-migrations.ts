import { DataSource } from "typeorm";
import { createDataSourceOptions } from "./data-source-options.ts";

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const dataSource = await new DataSource(await createDataSourceOptions(databaseUrl)).initialize();
  try {
    // Concurrent runs take turns. Closing the connection releases the lock.
    await dataSource.createQueryRunner().query("SELECT pg_advisory_lock(hashtext('migrations'))");
    const migrations = await dataSource.runMigrations({ transaction: "all" });
    return migrations.map((migration) => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
