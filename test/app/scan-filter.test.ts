import { expect, test } from "vitest";
import {
  createScanFilter,
  OUT_OF_VIEW_MS,
  SCAN_TICK_MS,
} from "@/src/utils/scanner/create-scan-filter";

const COURIER = "9771234567003";
const GARDEN = "0036000291452";

const PAUSE = Array(OUT_OF_VIEW_MS / SCAN_TICK_MS).fill(null);

/** Returns the readings that count as scans. They arrive a tick apart, and null is an empty tick. */
function filterReadings(readings: (string | null)[]) {
  const { isNewScan, recordTick } = createScanFilter();
  return readings.filter((barcode) => {
    recordTick();
    return barcode !== null && isNewScan(barcode);
  });
}

test("a barcode held in view counts once, however long it stays", () => {
  expect(filterReadings(Array(100).fill(COURIER))).toEqual([COURIER]);
});

test("a barcode counts again after it has been out of view", () => {
  expect(filterReadings([COURIER, COURIER, ...PAUSE, COURIER, COURIER])).toEqual([
    COURIER,
    COURIER,
  ]);
});

test("two readings with a pause between them do not confirm each other", () => {
  expect(filterReadings([COURIER, ...PAUSE, COURIER])).toEqual([]);
});

test("a misread neither counts nor repeats the barcode in view", () => {
  expect(filterReadings([COURIER, COURIER, GARDEN, COURIER, COURIER])).toEqual([COURIER]);
});

test("of two barcodes in view together, neither counts", () => {
  expect(filterReadings([COURIER, GARDEN, COURIER, GARDEN])).toEqual([]);
});
