import { readdir } from "node:fs/promises";
import { extname, join } from "node:path";
import { pathToFileURL } from "node:url";
import pg from "pg";
import type { DataSourceOptions } from "typeorm";
import { PostgresNamingStrategy } from "./postgres-naming-strategy.ts";

/** These override the defaults of the database and the role. */
const SESSION_PARAMETERS = [
  // JIT compilation takes longer than any of the server's queries.
  "jit=off",
  // The default assumes a spinning disk, and makes small joins scan the whole catalog.
  "random_page_cost=1.1",
  "DateStyle=ISO",
  "extra_float_digits=1",
  // A write that has waited for a lock must see what the lock's holder committed.
  "default_transaction_isolation=read\\ committed",
];

const UUID_ARRAY_OID = 2951;
const UUID_PATTERN = /[\da-f-]{36}/g;

/**
 * Returns the classes that the modules of a sibling directory export. TypeORM's own glob loader
 * uses Node's `import`, which cannot load the TypeScript sources under a test runner.
 */
async function importClasses(directoryName: string) {
  const directory = join(import.meta.dirname, directoryName);
  const urls = (await readdir(directory))
    .filter((fileName) => extname(fileName) === extname(import.meta.filename))
    .map((fileName) => pathToFileURL(join(directory, fileName)).href);
  const modules = await Promise.all<Record<string, unknown>>(urls.map((url) => import(url)));
  const exportedValues = new Set(modules.flatMap((module) => Object.values(module)));
  return [...exportedValues].filter((value) => typeof value === "function");
}

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // By default pg turns a `date` into midnight in the process's time zone.
  parsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
  // The generic array parser reads a character at a time, and a return form lists thousands of ids.
  parsers.setTypeParser(UUID_ARRAY_OID, (text) => text.match(UUID_PATTERN) ?? []);
  return parsers;
}

export async function createDataSourceOptions(
  databaseUrl: string,
  poolConfig: pg.PoolConfig = {},
): Promise<DataSourceOptions> {
  return {
    type: "postgres",
    driver: pg,
    applicationName: "dawnstand",
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
    entities: await importClasses("entities"),
    migrations: await importClasses("migrations"),
    extra: {
      connectionString: databaseUrl,
      types: createTypeParsers(),
      options: SESSION_PARAMETERS.map((parameter) => `-c ${parameter}`).join(" "),
      ...poolConfig,
    } satisfies pg.PoolConfig,
  };
}
