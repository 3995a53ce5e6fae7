import type { TFunction } from "i18next";
import { parseFailure } from "@/src/api/request-failure";
import { translateErrorCode } from "./translate-error-code";

/** Returns the user-facing reason for the `error` of a query, a mutation or a thunk. */
export function describeFailure(t: TFunction, error: unknown): string {
  return translateErrorCode(t, parseFailure(error).code);
}
