import { DataSource } from "typeorm";
import { beforeAll, expect, inject, test } from "vitest";
import { createDataSourceOptions } from "../../../server/src/database/data-source-options.ts";
import { DistributorEntity } from "../../../server/src/database/entities/distributor.entity.ts";
import { loadPage, type SortColumn } from "../../../server/src/database/load-page.ts";
import { createTestDatabase } from "../../support/test-database.ts";

let dataSource: DataSource;

beforeAll(async () => {
  const database = await createTestDatabase(inject("templateDatabaseName"));
  dataSource = await new DataSource(await createDataSourceOptions(database.url)).initialize();
  await dataSource.query(`
    INSERT INTO distributors (name, currency, time_zone)
    SELECT name, currency, 'UTC'
    FROM unnest('{A,B,C}'::text[]) AS name, unnest('{EUR,USD}'::text[]) AS currency,
      generate_series(1, 3)`);
  return async () => {
    await dataSource.destroy();
    await database.drop();
  };
});

async function loadIdsByPage(order: SortColumn[]) {
  const ids = [];
  let after: string | undefined;
  do {
    const query = dataSource.createQueryBuilder(DistributorEntity, "distributor");
    const page = await loadPage(query, order, { after, limit: 2 }, ({ id }) => id);
    ids.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  return ids;
}

test.each([
  ["ASC", "ASC", "ASC"],
  ["DESC", "DESC", "DESC"],
  ["DESC", "ASC", "ASC"],
  ["ASC", "ASC", "DESC"],
  ["ASC", "DESC", "ASC"],
] as const)(
  "pages sorted %s, %s, %s list tied rows once and in order",
  async (byName, byCurrency, byId) => {
    const expectedRows = await dataSource.query<{ id: string }[]>(
      `SELECT id FROM distributors ORDER BY name ${byName}, currency ${byCurrency}, id ${byId}`,
    );

    const ids = await loadIdsByPage([
      { expression: "distributor.name", type: "text", direction: byName },
      { expression: "distributor.currency = 'USD'", type: "boolean", direction: byCurrency },
      { expression: "distributor.id", type: "uuid", direction: byId },
    ]);

    expect(ids).toEqual(expectedRows.map(({ id }) => id));
  },
);
