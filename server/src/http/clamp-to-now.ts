/** Returns the instant that a client reported, or `now` when it is omitted or in the future. */
export function clampToNow(instant: string | undefined, now: Date): Date {
  return instant === undefined || new Date(instant) > now ? now : new Date(instant);
}
