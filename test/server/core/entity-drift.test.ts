import { DataSource } from "typeorm";
import { beforeAll, expect, inject, test } from "vitest";
import { createDataSourceOptions } from "../../../server/src/database/data-source-options.ts";
import { createTestDatabase } from "../../support/test-database.ts";

let dataSource: DataSource;

beforeAll(async () => {
  const database = await createTestDatabase(inject("templateDatabaseName"));
  dataSource = await new DataSource(await createDataSourceOptions(database.url)).initialize();
  await dropReadOnlyColumnExpressions();
  return async () => {
    await dataSource.destroy();
    await database.drop();
  };
});

async function selectSortedValues(sql: string) {
  const rows = await dataSource.query<{ value: string }[]>(sql);
  return rows.map((row) => row.value).sort();
}

/**
 * An entity declares a `GENERATED ALWAYS AS` column with `insert: false`, and only its migration
 * has the expression. The schema builder cannot load a generated column that it did not create.
 */
async function dropReadOnlyColumnExpressions() {
  for (const { tableName, columns } of dataSource.entityMetadatas) {
    for (const { databaseName } of columns.filter((column) => !column.isInsert)) {
      await dataSource.query(
        `ALTER TABLE ${tableName} ALTER ${databaseName} DROP EXPRESSION IF EXISTS`,
      );
    }
  }
}

/** Sorts each foreign key's column pairs, because TypeORM changes their order. */
function selectDefinitions() {
  return selectSortedValues(`
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS value
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype <> 'f'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, 'REFERENCES', confrelid::regclass,
      ARRAY(SELECT pair::text FROM unnest(conkey, confkey) AS pair ORDER BY 1),
      'ON UPDATE', confupdtype, 'ON DELETE', confdeltype)
    FROM pg_constraint WHERE contype = 'f'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'`);
}

async function dropDeclaredDefinitions() {
  const tables = dataSource.entityMetadatas.filter((metadata) => metadata.synchronize);
  for (const { tableName, checks, foreignKeys, indices } of tables) {
    for (const { name } of [...checks, ...foreignKeys]) {
      await dataSource.query(`ALTER TABLE ${tableName} DROP CONSTRAINT IF EXISTS ${name}`);
    }
    for (const { name } of indices.filter((index) => index.synchronize)) {
      await dataSource.query(`DROP INDEX IF EXISTS ${name} CASCADE`);
    }
  }
}

test("the schema builder has nothing to change in a migrated database", async () => {
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test("the entities declare exactly the columns of every table and view", async () => {
  const migratedColumns = await selectSortedValues(`
    SELECT table_name || '.' || column_name AS value FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name NOT IN ('migrations', 'typeorm_metadata')`);

  const declaredColumns = dataSource.entityMetadatas.flatMap(({ tableName, columns }) =>
    columns.map((column) => `${tableName}.${column.databaseName}`),
  );

  expect(declaredColumns.sort()).toEqual(migratedColumns);
});

// The schema builder skips the indexes and views that are declared with `synchronize: false`.
test("the entities declare exactly the indexes that back no constraint", async () => {
  const migratedIndexes = await selectSortedValues(`
    SELECT tablename || '.' || indexname AS value FROM pg_indexes
    WHERE schemaname = 'public' AND indexname NOT IN (SELECT conname FROM pg_constraint)`);

  const declaredIndexes = dataSource.entityMetadatas.flatMap(({ tableName, indices }) =>
    indices.map((index) => `${tableName}.${index.name}`),
  );

  expect(declaredIndexes.sort()).toEqual(migratedIndexes);
});

// The schema builder compares a check by name, and would miss a changed expression.
test("checks, foreign keys and indexes rebuilt from the entities equal the migrated ones", async () => {
  const migratedDefinitions = await selectDefinitions();

  await dropDeclaredDefinitions();
  await dataSource.synchronize();

  expect(await selectDefinitions()).toEqual(migratedDefinitions);
});
