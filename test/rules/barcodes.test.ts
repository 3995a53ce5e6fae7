import { addDays, findBarcodeMatches, parseBarcode } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { buildProduct } from "../support/build-product.ts";

const TODAY = "2027-01-07";

describe("parseBarcode", () => {
  test.each([
    ["9771234567003", "9771234567003", null],
    ["977-1234-567-00-3", "9771234567003", null],
    ["\u202d9 771234 567003 ", "9771234567003", null],
    ["036000291452", "0036000291452", null],
    ["9771234567003 07", "9771234567003", "07"],
    ["977123456700300112", "9771234567003", "00112"],
    ["03600029145207", "0036000291452", "07"],
    ["036000291452+00112", "0036000291452", "00112"],
    ["0654123807", "0065400000128", "07"],
    ["06541238 00112", "0065400000128", "00112"],
  ])("reads %s", (text, mainCode, addOn) => {
    expect(parseBarcode(text)).toEqual({ mainCode, addOn });
  });

  test.each([
    ["01234505", "012000003455"],
    ["04252614", "042100005264"],
    ["06541238", "065400000128"],
    ["01234543", "012340000053"],
    ["01234565", "012345000065"],
  ])("expands UPC-E %s to UPC-A %s", (upcE, upcA) => {
    expect(parseBarcode(upcE).mainCode).toBe(`0${upcA}`);
  });

  test.each(["", "2027", "97712345670", "97712345670O3", "2026-2027"])("rejects %j", (text) => {
    expect(parseBarcode(text)).toBeNull();
  });
});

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
    expect(findIndexes([{ barcode }, { barcode: "" }], scannedCode)).toEqual([0]);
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
