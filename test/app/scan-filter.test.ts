import { expect, test } from "vitest";
import {
  createScanFilter,
  OUT_OF_VIEW_MS,
  SCAN_TICK_MS,
} from "@/src/utils/scanner/create-scan-filter";

const COURIER = "9771234567003";
const GARDEN = "0036000291452";

/** Returns the readings that count as scans when they arrive `intervalMs` apart. */
function filterReadings(barcodes: string[], intervalMs: number) {
  const { isNewScan, recordTick } = createScanFilter();
  return barcodes.filter((barcode) => {
    for (let elapsedMs = 0; elapsedMs < intervalMs; elapsedMs += SCAN_TICK_MS) recordTick();
    return isNewScan(barcode);
  });
}

test("a barcode held in view counts once, however long it stays", () => {
  expect(filterReadings(Array(100).fill(COURIER), 500)).toEqual([COURIER]);
});

test("a barcode counts again after it has been out of view", () => {
  expect(filterReadings([COURIER, COURIER], OUT_OF_VIEW_MS)).toEqual([COURIER, COURIER]);
});

test("two barcodes in view together count once each", () => {
  expect(filterReadings([COURIER, GARDEN, COURIER, GARDEN], 250)).toEqual([COURIER, GARDEN]);
});
