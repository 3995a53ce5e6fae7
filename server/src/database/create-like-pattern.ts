/** Returns the LIKE pattern of any text that contains `word`. */
export function createLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, "\\$&")}%`;
}
