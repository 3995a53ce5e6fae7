/** Longer than the gaps that a refocus or a shaking hand leaves between two readings. */
export const OUT_OF_VIEW_MS = 1500;
export const SCAN_TICK_MS = 250;

/**
 * The camera reports a barcode for as long as it is in view. `isNewScan` is true once in that time, at
 * the second equal reading in a row: a single one may be a misread, or a title that the frame passed.
 *
 * Time is counted in calls of `recordTick`, not read from a clock: a blocked JavaScript thread
 * delays the readings, and that gap must not sell a second copy.
 */
export function createScanFilter() {
  const statesByBarcode = new Map<string, { lastReadingMs: number; isCounted: boolean }>();
  let previousBarcode: string | undefined;
  let elapsedMs = 0;

  return {
    /** Call it every `SCAN_TICK_MS`. */
    recordTick: (): void => {
      elapsedMs += SCAN_TICK_MS;
    },
    isNewScan: (barcode: string): boolean => {
      const state = statesByBarcode.get(barcode);
      const wasInView = state !== undefined && elapsedMs - state.lastReadingMs < OUT_OF_VIEW_MS;
      const wasCounted = wasInView && state.isCounted;
      const isConfirmed = wasInView && barcode === previousBarcode;
      statesByBarcode.set(barcode, {
        lastReadingMs: elapsedMs,
        isCounted: wasCounted || isConfirmed,
      });
      previousBarcode = barcode;
      return isConfirmed && !wasCounted;
    },
  };
}
