import { hash } from "node:crypto";
import type { PoolClient, QueryResultRow } from "pg";
import type { EntityManager } from "typeorm";

export type PreparedStatement<Row> = (manager: EntityManager, values: unknown[]) => Promise<Row[]>;

/**
 * Declares a statement that PostgreSQL parses once per connection. TypeORM's `query` cannot name a
 * statement, so this one runs on the pg client of `manager`, inside its transaction if it has one.
 */
export function prepareStatement<Row extends QueryResultRow>(text: string): PreparedStatement<Row> {
  const name = hash("sha256", text, "base64url");
  return async (manager, values) => {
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
