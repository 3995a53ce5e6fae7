/** Longer than the gaps that a refocus or a shaking hand leaves between two readings. */
export const OUT_OF_VIEW_MS = 1500;

/**
 * The camera reports a barcode for as long as it is in view. The returned function is true only
 * for the first reading after the barcode has been out of view.
 */
export function createScanFilter(): (barcode: string, nowMs: number) => boolean {
  const lastReadingMsByBarcode = new Map<string, number>();
  return function isNewScan(barcode, nowMs) {
    const lastReadingMs = lastReadingMsByBarcode.get(barcode) ?? -Infinity;
    lastReadingMsByBarcode.set(barcode, nowMs);
    return nowMs - lastReadingMs >= OUT_OF_VIEW_MS;
  };
}
