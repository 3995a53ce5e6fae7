import { randomUUID } from "node:crypto";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  runMaintenanceQuery,
} from "../../dev/postgres.ts";

/** Creates a database with a unique name: empty, or a copy of the database named `template`. */
export async function createTestDatabase(template?: string) {
  const name = `dawnstand_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name, template);
  // No test crashes PostgreSQL, so a commit need not wait for the disk.
  await runMaintenanceQuery(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
