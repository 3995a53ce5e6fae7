import { normalizeSearchText, removeOptionalMarks } from "./text-search.ts";

export interface SearchQuery {
  /** Normalised, without hyphens, dots and apostrophes, in the typed order. */
  words: string[];
  /** The reading of the last number as an edition number, with the words that remain. */
  edition: { number: number; titleWords: string[] } | null;
}

// A hyphen separates, so that "spider-man" finds "Spider Man" as well as "Spiderman".
const WORD = /[^\s\u2010-\u2015-]+/g;
const EDITION_LABEL = /^(?:no?|num|n°|#)/;
const EDITION_NUMBER = /^\d{1,9}$/;

function getEditionDigits(word: string): string {
  return word.replace(EDITION_LABEL, "").replace(/,/g, "");
}

function findEdition(words: string[]): SearchQuery["edition"] {
  const digits = words.map(getEditionDigits);
  const numberIndex = digits.map((text) => EDITION_NUMBER.test(text)).lastIndexOf(true);
  if (numberIndex === -1) return null;
  const hasSeparateLabel = digits[numberIndex - 1] === "";
  const startIndex = hasSeparateLabel ? numberIndex - 1 : numberIndex;
  return {
    number: Number(digits[numberIndex]),
    titleWords: [...words.slice(0, startIndex), ...words.slice(numberIndex + 1)],
  };
}

export function parseSearchQuery(text: string): SearchQuery {
  const words = (normalizeSearchText(text).match(WORD) ?? [])
    .map(removeOptionalMarks)
    .filter(Boolean);
  return { words, edition: findEdition(words) };
}
