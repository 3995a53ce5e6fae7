import { LIMITS } from "../common/limits.ts";
import { removeInvisibleCharacters } from "../common/text.ts";

const APOSTROPHES = /[‘’‛ʼʻ′´`]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UNDECOMPOSABLE_LETTERS = /[ßæœøłđðıς]/g;
const OPTIONAL_MARKS = /[.'\u2010-\u2015-]/g;
const WORD_SEPARATORS = /[\s!"#&'(),./:;?¡¿«»“”\u2010-\u2015-]+/g;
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

// These three take normalised text. SQL functions of the same names apply them to the catalog.

export function removeOptionalMarks(text: string): string {
  return text.replace(OPTIONAL_MARKS, "");
}

/** Returns the form in which titles are compared and sorted. A page's cursor holds it. */
export function getCompactTitle(title: string): string {
  return title.replace(WORD_SEPARATORS, "").slice(0, LIMITS.searchLength);
}

/** Puts a space before each word, joined and split: "spider-man" gives " spiderman spider man". */
export function getTitleWords(title: string): string {
  return ` ${removeOptionalMarks(title)} ${title.replace(WORD_SEPARATORS, " ")}`;
}
