import { errorBodySchema, type ErrorCode } from "@dawnstand/contract";
import { z } from "zod";

/** Codes that the app produces itself, in addition to the API's. */
export type ClientErrorCode =
  "no_connection" | "not_confirmed" | "invalid_response" | "storage_failed";

const requestFailureSchema = errorBodySchema.omit({ message: true }).extend({
  /** The HTTP status, or 0 when there was no response from the API. */
  status: z.int(),
});
export type RequestFailure = z.infer<typeof requestFailureSchema>;

export function createClientFailure(code: ClientErrorCode | ErrorCode): RequestFailure {
  return { status: 0, code, errors: {} };
}

/** Narrows the `error` of a query or mutation, which can also be a serialized exception. */
export function parseFailure(error: unknown): RequestFailure {
  return requestFailureSchema.safeParse(error).data ?? createClientFailure("internal_error");
}

/** True when the record of a query, which may still be cached, has been deleted. */
export function isNotFound(error: unknown): boolean {
  return error !== undefined && parseFailure(error).code === "not_found";
}

export function isSessionFailure({ status }: RequestFailure): boolean {
  return status === 401 || status === 403;
}

/** True when a write may have been saved although its request failed. */
export function isResultUnknown({ status }: RequestFailure): boolean {
  return status === 0 || status >= 500;
}

/** True when the same request may succeed later. */
export function isTransientFailure({ status }: RequestFailure): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
