import { runMigrations } from "./database/run-migrations.ts";
import { runCommand } from "./run-command.ts";
import { readDatabaseUrl } from "./settings.ts";

await runCommand("migrate the database", async () => {
  const appliedNames = await runMigrations(readDatabaseUrl(process.env), {
    onBlocked: () => console.log("Waiting for open transactions to end."),
  });
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log("The database is up to date.");
});
