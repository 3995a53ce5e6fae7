import type { TFunction } from "i18next";
import { resources, type TranslatedErrorCode } from "./resources";

function isTranslatedErrorCode(code: string): code is TranslatedErrorCode {
  return code in resources.en.translation.errorCodes;
}

/** A newer server may send a code that this build lacks; it gets the generic message. */
export function translateErrorCode(t: TFunction, code: string): string {
  return t(`errorCodes.${isTranslatedErrorCode(code) ? code : "unknown"}`);
}
