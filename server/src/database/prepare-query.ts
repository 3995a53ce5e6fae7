import assert from "node:assert";
import { hash } from "node:crypto";
import type { PoolClient, QueryResultRow } from "pg";
import type { EntityManager } from "typeorm";

export type PreparedQuery<Parameters, Row> = (
  manager: EntityManager,
  parameters: Required<Parameters>,
) => Promise<Row[]>;

/** Matches `:name`, but not a cast (`::date`). */
const PARAMETER_PATTERN = /(?<![:\w]):([a-z]\w*)/g;

/**
 * Declares SQL with `:name` parameters that PostgreSQL parses once per connection. TypeORM's
 * `query` cannot name a statement, so this one runs on the pg client of `manager`, inside its
 * transaction if it has one.
 */
export function prepareQuery<Parameters extends object, Row extends QueryResultRow = object>(
  sql: string,
): PreparedQuery<Parameters, Row> {
  const parameterNames: string[] = [];
  const text = sql.replace(PARAMETER_PATTERN, (_match, parameterName: string) => {
    if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
    return `$${parameterNames.indexOf(parameterName) + 1}`;
  });
  const name = hash("sha256", text, "base64url");

  return async (manager, parameters) => {
    const values = parameterNames.map((parameterName) => {
      assert(parameterName in parameters, `The SQL parameter :${parameterName} has no value.`);
      return parameters[parameterName as keyof Parameters];
    });
    const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
      // TypeORM types the driver's connection as `any`.
      const client = (await queryRunner.connect()) as PoolClient;
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      if (!manager.queryRunner) await queryRunner.release();
    }
  };
}
