// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { resources } from "./resources";

/** Its `language` is a full locale, such as `es-AR`; its `resolvedLanguage` is `en` or `es`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React renders strings as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
