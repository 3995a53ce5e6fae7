import type { ErrorCode } from "@dawnstand/contract";
import type { TranslatedErrorCode } from "@/src/i18n/resources";
import type { ClientErrorCode } from "./request-failure";

type AssertNone<Codes extends never> = Codes;

/** Fails to compile, naming the code, when no subject's `errors` translates an error code. */
export type UntranslatedErrorCode = AssertNone<
  Exclude<ErrorCode | ClientErrorCode, TranslatedErrorCode>
>;
