import type { TFunction } from "i18next";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { parseFailure } from "./request-failure";

/** Returns the user-facing reason for the `error` of a query, a mutation or a thunk. */
export function describeFailure(t: TFunction, error: unknown): string {
  return translateErrorCode(t, parseFailure(error).code);
}
