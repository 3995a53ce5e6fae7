import { removeInvisibleCharacters } from "../common/text.ts";

const APOSTROPHES = /[‘’‛ʼʻ′´`]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UNDECOMPOSABLE_LETTERS = /[ßæœøłđðıς]/g;
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ς: "σ",
};

/**
 * Removes the differences that search ignores: case, accents and the style of apostrophe.
 * The SQL function `normalize_search_text` applies the same rules to the catalog.
 */
export function normalizeSearchText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the distinct normalised words of `query`. */
export function getSearchWords(query: string): string[] {
  return [...new Set(normalizeSearchText(query).match(/\S+/g))];
}
