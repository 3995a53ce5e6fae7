import { parseBarcode } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";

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
