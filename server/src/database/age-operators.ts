import { Raw, type FindOperator } from "typeorm";

/** A PostgreSQL interval literal. The type admits no text that would need escaping. */
export type SqlInterval = `${number} ${"milliseconds" | "minutes" | "hour" | "hours" | "days"}`;

/** Matches an instant within the last `age`, by the database's clock, which all processes share. */
export function NewerThan(age: SqlInterval): FindOperator<Date> {
  return Raw((column) => `${column} > now() - interval '${age}'`) as FindOperator<Date>;
}

/** Matches the instants that `NewerThan` does not. */
export function OlderThan(age: SqlInterval): FindOperator<Date> {
  return Raw((column) => `${column} <= now() - interval '${age}'`) as FindOperator<Date>;
}
