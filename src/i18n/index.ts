// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { weakMapMemoize } from "@reduxjs/toolkit";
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

const getNumberFormat = weakMapMemoize((locale?: string) => new Intl.NumberFormat(locale));

// The built-in format is cached by the string's other values too, so it would create and keep one
// Intl.NumberFormat for each step of a count such as "3 of 150".
i18n.services.formatter?.add("number", (value: number, locale) =>
  getNumberFormat(locale).format(value),
);
