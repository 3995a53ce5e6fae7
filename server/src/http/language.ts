import { LANGUAGES, type Language } from "@dawnstand/contract";

/** Returns the vendor's saved language, else the first one of `Accept-Language`, else English. */
export function resolveLanguage(savedLanguage: Language | null, acceptLanguage = ""): Language {
  return savedLanguage ?? LANGUAGES.find((language) => acceptLanguage.startsWith(language)) ?? "en";
}
