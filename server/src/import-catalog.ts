import { resolve } from "node:path";
import { Command, Option } from "commander";
import { importCatalog, type ImportOptions } from "./catalog-import/import-catalog.ts";
import { DATE_ORDERS } from "./catalog-import/parse-date.ts";
import { runCommand } from "./run-command.ts";
import { readDatabaseUrl } from "./settings.ts";

await new Command("npm run import-catalog --")
  .description("Adds and corrects a distributor's editions from a CSV file, through DATABASE_URL")
  .argument("<file>", "the CSV file")
  .requiredOption("--distributor <id>", "the distributor's id")
  .option("--encoding <name>", "the file's encoding, such as windows-1252 or utf-16", "UTF-8")
  .addOption(new Option("--date-order <order>", "how to read 07/01/2027").choices(DATE_ORDERS))
  .showHelpAfterError()
  .action((file: string, options: ImportOptions) =>
    runCommand("import the catalog", async () => {
      // npm runs a script in the project's root, and sets INIT_CWD to where it was called.
      const filePath = resolve(process.env.INIT_CWD ?? "", file);
      const databaseUrl = readDatabaseUrl(process.env);
      const counts = await importCatalog(databaseUrl, filePath, options, console.error);
      console.log(
        `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged`,
      );
    }),
  )
  .parseAsync();
