import { LANGUAGES, type Language } from "@dawnstand/contract";

interface PhoneLocale {
  languageCode: string | null;
  regionCode: string | null;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/**
 * Without a `chosenLanguage`, takes the first supported one of `phoneLocales`.
 * The locale keeps the phone's region either way, since the region decides number separators.
 */
export function resolveLocale(
  chosenLanguage: Language | null,
  phoneLocales: readonly PhoneLocale[],
): { language: Language; locale: string } {
  const phoneLanguage = phoneLocales.map(({ languageCode }) => languageCode).find(isLanguage);
  const language = chosenLanguage ?? phoneLanguage ?? "en";
  const regionCode = phoneLocales[0]?.regionCode;
  return { language, locale: regionCode ? `${language}-${regionCode}` : language };
}
