import type { DataSource, EntityManager } from "typeorm";
import { awaitPipeline } from "./await-pipeline.ts";
import { prepareQuery } from "./prepare-query.ts";

const LOCK_TIMEOUT_MS = 10;

const setLockTimeout = prepareQuery(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);

export interface TransactionSteps<Result> {
  /** Starts one prepared statement, which shares the first round trip of `write`. */
  beforeWrite?: (manager: EntityManager) => Promise<unknown>;
  write: (manager: EntityManager) => Promise<Result>;
  /** Starts one prepared statement, which shares the round trip of the commit. */
  beforeCommit?: (manager: EntityManager, result: Result) => Promise<unknown>;
}

const skipStep = () => Promise.resolve();

/** Runs the steps in a transaction that fails when it has waited `LOCK_TIMEOUT_MS` for a lock. */
export async function runWriteTransaction<Result>(
  dataSource: DataSource,
  { beforeWrite = skipStep, write, beforeCommit = skipStep }: TransactionSteps<Result>,
): Promise<Result> {
  const queryRunner = dataSource.createQueryRunner();
  const { manager } = queryRunner;
  try {
    await queryRunner.startTransaction();
    const [, , result] = await awaitPipeline([
      setLockTimeout(manager, {}),
      beforeWrite(manager),
      write(manager),
    ]);
    // PostgreSQL turns the commit into a rollback if the statement before it fails.
    await awaitPipeline([beforeCommit(manager, result), queryRunner.commitTransaction()]);
    return result;
  } catch (error) {
    // The rollback fails on a lost connection, which must not replace `error`.
    await Promise.allSettled([queryRunner.rollbackTransaction()]);
    throw error;
  } finally {
    await queryRunner.release();
  }
}
