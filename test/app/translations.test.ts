import { LANGUAGES } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { i18n } from "@/src/i18n";
import { resolveLocale } from "@/src/i18n/resolve-locale";
import { resources } from "@/src/i18n/resources";
import { translateErrorCode } from "@/src/i18n/translate-error-code";

function flattenStrings(tree, prefix = ""): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const getStrings = (language) => flattenStrings(resources[language].translation);
const getKeys = (language) =>
  getStrings(language)
    .map(([key]) => key)
    .sort();

/** Leaves out `count`, which a language may spell as a word in its singular form. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    getStrings(language).map(([key, text]) => [key, new Set(text.match(/(?<={{)(?!count\b)\w+/g))]),
  );
}

describe.each(LANGUAGES.filter((language) => language !== "en"))("language %s", (language) => {
  test("has exactly the keys of English", () => {
    expect(getKeys(language)).toEqual(getKeys("en"));
  });

  test("uses the placeholders of English in every string", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });
});

test.each(LANGUAGES)("language %s has no blank string", (language) => {
  expect(getStrings(language).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test.each(LANGUAGES)("language %s does not group an edition number's digits", (language) => {
  expect(getStrings(language).filter(([, text]) => text.includes("{{edition,"))).toEqual([]);
});

describe("translateErrorCode", () => {
  test("no two subjects define the same code", () => {
    const codes = getKeys("en").flatMap((key) => key.match(/(?<=^\w+\.errors\.).+/) ?? []);
    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });

  test("finds a subject's code in a regional locale", () => {
    const message = translateErrorCode(i18n.getFixedT("es-AR"), "code_six_digits");
    expect(message).toBe("Escribe los seis dígitos");
  });

  test("gives the generic message for an unknown code", () => {
    const message = translateErrorCode(i18n.getFixedT("en"), "added_by_a_newer_server");
    expect(message).toBe("Something went wrong. Try again.");
  });
});

describe("resolveLocale", () => {
  const catalan = { languageCode: "ca", regionCode: "ES" };
  const spanish = { languageCode: "es", regionCode: "ES" };

  test("follows the first supported language of the phone", () => {
    expect(resolveLocale(null, [catalan, spanish])).toEqual({ language: "es", locale: "es-ES" });
  });

  test("falls back to English", () => {
    expect(resolveLocale(null, [catalan]).language).toBe("en");
  });

  test("keeps the phone's region with a chosen language", () => {
    expect(resolveLocale("en", [spanish])).toEqual({ language: "en", locale: "en-ES" });
  });
});
