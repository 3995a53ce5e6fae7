import type { ErrorCode } from "@dawnstand/contract";
import type { ClientErrorCode } from "@/src/api/request-failure";
import type { TranslatedErrorCode } from "./resources";

type AssertNone<Codes extends never> = Codes;

/** Fails to compile, naming the code, when no subject's `errors` translates an error code. */
export type UntranslatedErrorCode = AssertNone<
  Exclude<ErrorCode | ClientErrorCode, TranslatedErrorCode>
>;
