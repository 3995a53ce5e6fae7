import { expect, test } from "vitest";
import { createScanFilter, OUT_OF_VIEW_MS } from "@/src/utils/create-scan-filter";

const COURIER = "9771234567003";
const GARDEN = "0036000291452";

test("a barcode held in view counts once, however long it stays", () => {
  const isNewScan = createScanFilter();
  const readingTimesMs = Array.from({ length: 100 }, (_, index) => index * 500);

  expect(readingTimesMs.filter((nowMs) => isNewScan(COURIER, nowMs))).toEqual([0]);
});

test("a barcode counts again after it has been out of view", () => {
  const isNewScan = createScanFilter();
  isNewScan(COURIER, 0);

  expect(isNewScan(COURIER, OUT_OF_VIEW_MS)).toBe(true);
});

test("two barcodes in view together count once each", () => {
  const isNewScan = createScanFilter();
  const readings = [COURIER, GARDEN, COURIER, GARDEN];

  expect(readings.filter((barcode, index) => isNewScan(barcode, index * 100))).toEqual([
    COURIER,
    GARDEN,
  ]);
});
