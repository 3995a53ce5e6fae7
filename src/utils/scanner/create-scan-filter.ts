/** Longer than the gaps that a refocus or a shaking hand leaves between two readings. */
export const OUT_OF_VIEW_MS = 1500;
export const SCAN_TICK_MS = 250;

/**
 * The camera reports a barcode for as long as it is in view. `isNewScan` is true only for the first
 * reading after it has been out of view.
 *
 * Time is counted in calls of `recordTick`, not read from a clock: a blocked JavaScript thread
 * delays the readings, and that gap must not sell a second copy.
 */
export function createScanFilter() {
  const lastReadingMsByBarcode = new Map<string, number>();
  let elapsedMs = 0;

  return {
    /** Call it every `SCAN_TICK_MS`. */
    recordTick: (): void => {
      elapsedMs += SCAN_TICK_MS;
    },
    isNewScan: (barcode: string): boolean => {
      const lastReadingMs = lastReadingMsByBarcode.get(barcode) ?? -Infinity;
      lastReadingMsByBarcode.set(barcode, elapsedMs);
      return elapsedMs - lastReadingMs >= OUT_OF_VIEW_MS;
    },
  };
}
