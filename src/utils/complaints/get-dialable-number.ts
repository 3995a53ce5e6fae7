import { normalizePhoneNumber } from "@dawnstand/contract";

// In "+44 (0)20 7946 0000", the bracketed trunk prefix is not dialled after the country code.
const BRACKETED_TRUNK_PREFIX = /(\+\s*\d{1,3}\s*)\(0\)/;
// A slash or a spaced dash separates two numbers only if both sides are long enough to be one.
const SECOND_NUMBER = /^((?:\D*\d){7,}?)(?:\s*\/|\s+-\s|\s*\n)(?:\D*\d){7,}/;

/**
 * Returns the digits to dial for a subscriber's `phone`, which the back office stores as free text.
 * A label, an extension or a second number is dropped. Returns null when `phone` holds no number.
 */
export function getDialableNumber(phone: string | null): string | null {
  const firstNumber = (phone ?? "").replace(SECOND_NUMBER, "$1");
  const text = normalizePhoneNumber(firstNumber.replace(BRACKETED_TRUNK_PREFIX, "$1"));
  return /\+?\d{3,}/.exec(text)?.[0] ?? null;
}
