import { removeInvisibleCharacters } from "@dawnstand/contract";

/** Returns null for anything but digits: `1.000` and `0,25` are ambiguous, so neither is guessed. */
export function parseWholeNumber(text: string): number | null {
  const digits = removeInvisibleCharacters(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
