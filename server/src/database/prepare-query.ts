import assert from "node:assert";
import { hash } from "node:crypto";
import type { Pool, PoolClient, QueryResultRow } from "pg";
import type { EntityManager } from "typeorm";
import type { PostgresDriver } from "typeorm/driver/postgres/PostgresDriver.js";
import { StatementPipelines } from "./statement-pipelines.ts";

export type PreparedQuery<Parameters, Row> = (
  manager: EntityManager,
  parameters: Required<Parameters>,
) => Promise<Row[]>;

/** Matches `:name`, but not a cast (`::date`). */
const PARAMETER_PATTERN = /(?<![:\w]):([a-z]\w*)/g;

function getPool({ dataSource }: EntityManager): Pool {
  return (dataSource.driver as PostgresDriver).master as Pool;
}

/**
 * Declares SQL with `:name` parameters that PostgreSQL parses once per connection. TypeORM's
 * `query` cannot name a statement, so this one runs on the pg client of the transaction of
 * `manager`, or else on its pool. TypeORM types both as `any`.
 */
export function prepareQuery<Parameters extends object, Row extends QueryResultRow = object>(
  sql: string,
): PreparedQuery<Parameters, Row> {
  const parameterNames: string[] = [];
  const text = sql.replace(PARAMETER_PATTERN, (_match, parameterName: string) => {
    if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
    return `$${parameterNames.indexOf(parameterName) + 1}`;
  });
  const statement = { name: hash("sha256", text, "base64url"), text };
  const pipelinesByPool = new WeakMap<Pool, StatementPipelines>();

  return async (manager, parameters) => {
    const values = parameterNames.map((parameterName) => {
      assert(parameterName in parameters, `The SQL parameter :${parameterName} has no value.`);
      return parameters[parameterName as keyof Parameters];
    });
    // V8 keeps pg's result until a full garbage collection, so the rows are moved out of it.
    const sendQuery = async (client: PoolClient) =>
      (await client.query<Row>(statement, values)).rows.splice(0);
    if (manager.queryRunner) return sendQuery((await manager.queryRunner.connect()) as PoolClient);

    const pool = getPool(manager);
    const pipelines = pipelinesByPool.get(pool) ?? new StatementPipelines(pool);
    pipelinesByPool.set(pool, pipelines);
    return pipelines.runQuery(sendQuery);
  };
}
