// Bidirectional marks, zero-width characters and variation selectors arrive with pasted text.
const INVISIBLE_CHARACTERS = /\p{Cf}|[\uFE00-\uFE0F]/gu;
const PHONE_SEPARATORS = /[\s./()[\]\p{Pd}\u2212]/gu;
const LONE_SURROGATE = /\p{Cs}/u;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

export function normalizePhoneNumber(text: string): string {
  return removeInvisibleCharacters(text.normalize("NFKC")).replace(PHONE_SEPARATORS, "");
}

export function normalizeEmailAddress(text: string): string {
  return removeInvisibleCharacters(text).trim().toLowerCase();
}

/** PostgreSQL stores neither a NUL character nor a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes("\0") && !LONE_SURROGATE.test(text);
}
