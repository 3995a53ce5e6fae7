import { DataSource } from "typeorm";
import { beforeAll, expect, inject, test } from "vitest";
import { createDataSourceOptions } from "../../../server/src/database/data-source-options.ts";
import { createTestDatabase } from "../../support/test-database.ts";

let dataSource: DataSource;

beforeAll(async () => {
  const database = await createTestDatabase(inject("templateDatabaseName"));
  dataSource = await new DataSource(await createDataSourceOptions(database.url)).initialize();
  return async () => {
    await dataSource.destroy();
    await database.drop();
  };
});

async function selectNames(sql: string) {
  const rows = await dataSource.query<{ name: string }[]>(sql);
  return rows.map((row) => row.name).sort();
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

test("the schema builder has nothing to change in a migrated database", async () => {
  await dropReadOnlyColumnExpressions();

  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test("the entities declare exactly the columns of every table and view", async () => {
  const migratedColumns = await selectNames(`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name NOT IN ('migrations', 'typeorm_metadata')`);

  const declaredColumns = dataSource.entityMetadatas.flatMap(({ tableName, columns }) =>
    columns.map((column) => `${tableName}.${column.databaseName}`),
  );

  expect(declaredColumns.sort()).toEqual(migratedColumns);
});

// The schema builder skips the indexes and views that are declared with `synchronize: false`.
test("the entities declare exactly the indexes that back no constraint", async () => {
  const migratedIndexes = await selectNames(`
    SELECT tablename || '.' || indexname AS name FROM pg_indexes
    WHERE schemaname = 'public' AND indexname NOT IN (SELECT conname FROM pg_constraint)`);

  const declaredIndexes = dataSource.entityMetadatas.flatMap(({ tableName, indices }) =>
    indices.map((index) => `${tableName}.${index.name}`),
  );

  expect(declaredIndexes.sort()).toEqual(migratedIndexes);
});
