import { DatabaseError } from "pg";
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from "typeorm";

const UNIQUE_VIOLATION = "23505";

// PostgreSQL can report a lock timeout as a cancellation (57014) if the lock is granted as it fires.
const LOCK_TIMEOUT_SQLSTATES: unknown[] = ["55P03", "57014"];

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  "08", // connection exception
  "25006", // read-only transaction, as on a standby during a failover
  "25P03", // idle-in-transaction timeout
  "26000", // unknown prepared statement, because the query ahead in its pipeline timed out
  "28", // authorization refused
  "3D", // database does not exist
  "40", // deadlock or serialization failure
  "53", // insufficient resources
  "55", // lock not available, or database not accepting connections
  "57", // statement timeout or shutdown
  "58", // I/O error
];

const SOCKET_SYSCALLS: unknown[] = ["getaddrinfo", "connect", "read", "write"];

// pg and pg-pool raise these as plain errors without a code.
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying|timeout expired)|is not queryable$/;

function getDriverError(error: unknown): unknown {
  return error instanceof QueryFailedError ? error.driverError : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = getDriverError(error);
  return (
    cause instanceof DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraintName
  );
}

export function isLockTimeout(error: unknown): boolean {
  const cause = getDriverError(error);
  return cause instanceof DatabaseError && LOCK_TIMEOUT_SQLSTATES.includes(cause.code);
}

/** Tells an outage or overload, where a retry can succeed, from a fault in the statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getDriverError(error);
  if (cause instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  // Node reports one error for each address of a host name.
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  // TypeORM releases a transaction's query runner when its connection fails.
  if (cause instanceof QueryRunnerAlreadyReleasedError) return true;
  if (cause instanceof QueryRunnerProviderAlreadyReleasedError) return true;
  if (!(cause instanceof Error)) return false;
  return (
    ("syscall" in cause && SOCKET_SYSCALLS.includes(cause.syscall)) ||
    CONNECTION_ERROR_PATTERN.test(cause.message)
  );
}
