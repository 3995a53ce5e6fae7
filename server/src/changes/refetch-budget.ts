const WINDOW_MS = 30_000;
/** Each phone may request an assortment, and this many take the database a few seconds. */
export const REFETCHES_PER_WINDOW = 50;

/** Limits how many phones one process lets skip their random delay after a shared change. */
export class RefetchBudget {
  /** On the monotonic clock, `performance.now()`. */
  private windowEndsAtMs = 0;
  private claimCount = 0;

  claimRefetch(): boolean {
    const nowMs = performance.now();
    if (this.windowEndsAtMs <= nowMs) {
      this.windowEndsAtMs = nowMs + WINDOW_MS;
      this.claimCount = 0;
    }
    this.claimCount += 1;
    return this.claimCount <= REFETCHES_PER_WINDOW;
  }
}
