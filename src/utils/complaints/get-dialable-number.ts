import { normalizePhoneNumber, removeInvisibleCharacters } from "@dawnstand/contract";
import {
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";

// The library's own text search finds only the complete numbers of one known country. Subscribers
// also have local numbers, and the phone's region can differ from theirs.

/** A floor or a time after a number: "2º B", "8-10am", "9:30". */
const NUMERIC_REMARK = /\s\d{1,2}(?:-\d{1,2})?(?:[^\P{L}x]|:\d)/gu;
const DIGIT_RUN = /(?:\+\s*)?(?:\(\+?\d+\)|\d)(?:[\s./\p{Pd}]*(?:\(\d+\)|\d))*/gu;
const TRAILING_REMARK = /\s*\(\d{1,4}\)$/;
const GROUP_SEPARATOR = /[\s/]+/g;
const MIN_DIGIT_COUNT = 6;
/** A run is two numbers only if each has at least this many digits. */
const MIN_SPLIT_DIGIT_COUNT = 7;

const countDigits = (text: string) => text.replace(/\D/g, "").length;
const normalizeNumber = (text: string) => normalizePhoneNumber(text).replace(/^00/, "+");

function findDigitRun(phone: string | null): string | undefined {
  const text = removeInvisibleCharacters((phone ?? "").normalize("NFKC"));
  const runs = text.replace(NUMERIC_REMARK, ";").match(DIGIT_RUN);
  return runs?.find((run) => countDigits(run) >= MIN_DIGIT_COUNT)?.replace(TRAILING_REMARK, "");
}

function getFirstNumber(run: string, country: CountryCode | undefined): string {
  const wholeNumber = normalizeNumber(run);
  if (isValidPhoneNumber(wholeNumber)) return wholeNumber;

  const getShorterLength = (part: string) =>
    Math.min(countDigits(part), countDigits(run) - countDigits(part));
  const firstParts = [...run.matchAll(GROUP_SEPARATOR)]
    .map((separator) => run.slice(0, separator.index))
    .filter((part) => getShorterLength(part) >= MIN_SPLIT_DIGIT_COUNT)
    .sort((left, right) => getShorterLength(right) - getShorterLength(left))
    .map(normalizeNumber);
  return (
    firstParts.find((part) => isValidPhoneNumber(part, country)) ?? firstParts[0] ?? wholeNumber
  );
}

export const hasPhoneNumber = (phone: string | null) => findDigitRun(phone) !== undefined;

/**
 * Returns the first number in a subscriber's `phone`, which the back office stores as free text, or
 * null. `country` only helps to tell two numbers apart: its calling code is never added.
 */
export function getDialableNumber(phone: string | null, country?: CountryCode): string | null {
  const run = findDigitRun(phone);
  if (!run) return null;
  const number = getFirstNumber(run, country);
  return parsePhoneNumberFromString(number)?.number ?? number;
}
