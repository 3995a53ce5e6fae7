import { addDays } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
import { buildProduct } from "../support/build-product.ts";

const TODAY = "2027-01-07";

describe("findBarcodeMatches", () => {
  /** Returns the indexes in `rows` of the matches. */
  function findIndexes(rows, scannedCode) {
    const items = rows.map((row, index) => ({ index, product: buildProduct(row) }));
    return findBarcodeMatches(items, scannedCode, TODAY, (item) => item.product).map(
      ({ index }) => index,
    );
  }

  test("12 editions that share a code are all found, the latest released first", () => {
    const rows = Array.from({ length: 12 }, (_, index) => ({
      edition_date: addDays(TODAY, index - 9),
    }));
    expect(findIndexes(rows, "9771234567003")).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0, 10, 11]);
  });

  test.each([
    ["9771234567010", "9771234567003"],
    ["036000291452", "0036000291452"],
    ["0036000291452", "036000291452"],
    ["06541238", "065400000128"],
    ["9771234567003", "9771234567003 07"],
  ])("%s finds %s", (scannedCode, barcode) => {
    expect(findIndexes([{ barcode }, { barcode: "", title: "Anchor" }], scannedCode)).toEqual([0]);
  });

  test("an edition without a barcode is found through its own publication only", () => {
    const rows = [
      { publication_id: "north", edition_date: "2026-12-01" },
      { publication_id: "north", barcode: "" },
      { publication_id: "south", barcode: "" },
    ];
    expect(findIndexes(rows, "9771234567003")).toEqual([1, 0]);
  });

  test("an equal add-on goes before the latest edition", () => {
    const rows = [
      { barcode: "9771234567003 08" },
      { barcode: "9771234567003 07", edition_date: "2026-12-01" },
    ];
    expect(findIndexes(rows, "9771234567003 07")).toEqual([1, 0]);
  });

  test("the ISSN is not used when the main code matches", () => {
    expect(findIndexes([{}, { barcode: "9771234567010" }], "9771234567010")).toEqual([1]);
  });

  test("a code outside 977 has no fallback", () => {
    expect(findIndexes([{ barcode: "8412345678905" }], "8412345678912")).toEqual([]);
  });
});
