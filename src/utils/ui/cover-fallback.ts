const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;

/** Returns the first letters of the first two words, or the first two letters of a single word. */
export function getTitleInitials(title: string): string {
  const [first = [], second] = (title.match(WORD_PATTERN) ?? []).map((word) => [...word]);
  const letters = second ? [first[0], second[0]] : first.slice(0, 2);
  return letters.join("").toUpperCase();
}

/** Hashes `title` to an index below `fillCount`, so that a publication's editions share a fill. */
export function getCoverFillIndex(title: string, fillCount: number): number {
  return [...title].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % fillCount,
    0,
  );
}
