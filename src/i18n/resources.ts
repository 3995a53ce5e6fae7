import * as en from "./en";
import * as es from "./es";

/** Adds `errorCodes`, the union of every subject's `errors`, so that a code needs no prefix. */
function buildTranslation(subjects: typeof en) {
  const errorCodes: Record<string, string> = {};
  for (const subject of Object.values<object>(subjects)) {
    if ("errors" in subject) Object.assign(errorCodes, subject.errors);
  }
  return { ...subjects, errorCodes };
}

export const resources = {
  en: { translation: buildTranslation(en) },
  es: { translation: buildTranslation(es) },
};

type ErrorCodesOf<Subject> = Subject extends { errors: infer Errors } ? keyof Errors : never;

export type TranslatedErrorCode = ErrorCodesOf<(typeof en)[keyof typeof en]>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { errorCodes: Record<TranslatedErrorCode, string> } };
  }
}
