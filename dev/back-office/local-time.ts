/** Returns `YYYY-MM-DD HH:mm:ss` in `timeZone`, which is the Swedish locale's format. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  return instant.toLocaleString("sv-SE", { timeZone });
}
