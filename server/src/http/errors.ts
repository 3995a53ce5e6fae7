import { LIMITS, type ErrorBody, type ErrorCode, type FieldErrors } from "@dawnstand/contract";
import { HttpStatus } from "@nestjs/common";

/** An error whose `body` is sent to the client as it is. */
export class HttpError extends Error {
  readonly body: ErrorBody;
  readonly headers: Record<string, string> = {};

  constructor(
    readonly status: HttpStatus,
    code: ErrorCode,
    message: string,
    errors: FieldErrors = {},
  ) {
    super(message);
    const firstErrors = Object.entries(errors).slice(0, LIMITS.errorsPerResponse);
    this.body = { code, message, errors: Object.fromEntries(firstErrors) };
  }
}

function describeFieldErrors(errors: FieldErrors): string {
  const [firstEntry] = Object.entries(errors);
  return firstEntry ? ` (${firstEntry.join(": ")})` : "";
}

/** 422: a rule or a schema refuses the request. `errors` maps field paths to error codes. */
export class RuleError extends HttpError {
  constructor(code: ErrorCode, errors: FieldErrors = {}) {
    const message = `The request was refused: ${code}${describeFieldErrors(errors)}.`;
    super(HttpStatus.UNPROCESSABLE_ENTITY, code, message, errors);
  }
}

/** Throws a 422 when a contract rule returned a code. `fieldPath` also reports it under a field. */
export function enforceRule(code: ErrorCode | null, fieldPath?: string): void {
  if (code) throw new RuleError(code, fieldPath ? { [fieldPath]: code } : {});
}

/** 422: the request conflicts with the record `saved`, which the client receives. */
export class ConflictError extends RuleError {
  constructor(code: ErrorCode, saved: unknown, errors: FieldErrors = {}) {
    super(code, errors);
    this.body.saved = saved;
  }
}

/** Throws a 422 `changed_elsewhere` when `expectedVersion` is stale. Lock the row first. */
export async function assertVersion(
  lockedRow: { version: number },
  expectedVersion: number | undefined,
  loadRecord: () => Promise<unknown>,
): Promise<void> {
  if (expectedVersion === undefined || expectedVersion === lockedRow.version) return;
  throw new ConflictError("changed_elsewhere", await loadRecord(), {
    version: "changed_elsewhere",
  });
}

/** 404: the record is unknown or belongs to another vendor. */
export class NotFoundError extends HttpError {
  constructor() {
    super(HttpStatus.NOT_FOUND, "not_found", "The route or record does not exist.");
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(HttpStatus.UNAUTHORIZED, "unauthorized", "The bearer token is missing or not valid.");
    this.headers["www-authenticate"] = "Bearer";
  }
}

export class RateLimitError extends HttpError {
  constructor(code: ErrorCode, limitDescription: string, retryAfterSeconds: number) {
    super(HttpStatus.TOO_MANY_REQUESTS, code, `The limit is ${limitDescription}.`);
    this.headers["retry-after"] = String(Math.max(1, Math.ceil(retryAfterSeconds)));
  }
}

export class UnavailableError extends HttpError {
  constructor(dependency: "database" | "mail server", cause: unknown) {
    const message = `The ${dependency} is unavailable. Retry the request.`;
    super(HttpStatus.SERVICE_UNAVAILABLE, "service_unavailable", message);
    this.cause = cause;
  }
}
