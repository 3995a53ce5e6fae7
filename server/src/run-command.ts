import { isDatabaseUnavailable } from "./database/database-errors.ts";

/** Runs an entry point. A failure prints its cause without a stack trace and exits with 1. */
export async function runCommand(action: string, command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`Cannot ${action}.`);
    if (isDatabaseUnavailable(error)) console.error("PostgreSQL at DATABASE_URL is unavailable.");
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
