import { normalizePhoneNumber } from "../common/text.ts";

// In "+44 (0)20 7946 0000", the bracketed trunk prefix is not dialled after the country code.
const BRACKETED_TRUNK_PREFIX = /(\+\s*\d{1,3}\s*)\(0\)/;

/**
 * Returns the digits to dial for a subscriber's `phone`, which the back office stores as free text.
 * A label or an extension is dropped. Returns null when `phone` holds no number.
 */
export function getDialableNumber(phone: string | null): string | null {
  const text = normalizePhoneNumber((phone ?? "").replace(BRACKETED_TRUNK_PREFIX, "$1"));
  return /\+?\d{3,}/.exec(text)?.[0] ?? null;
}
