import { parseBarcode } from "@dawnstand/contract";
import { CellError } from "./errors.ts";
import { parseNumber } from "./parse-number.ts";

/** `'0360…` and `="0360…"` are how exports stop a spreadsheet from reading a code as a number. */
const TEXT_MARKERS = /^'|^="|"$/g;
const FORMATTED_NUMBER = /^\d+[.,e]/i;

function hasValidCheckDigit(code: string): boolean {
  const barcode = parseBarcode(code);
  if (!barcode) return false;
  const weightedSum = [...barcode.mainCode].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return weightedSum % 10 === 0;
}

/** A UPC-A loses its leading zero as a number, and an EAN-13 gains one as a GTIN-14. */
function listReadings(code: string): string[] {
  if (/^\d{11}$/.test(code)) return [`0${code}`];
  if (/^0\d{13}$/.test(code)) {
    const ean13 = code.slice(1);
    const isIssnOrIsbn = /^97[789]/.test(ean13) && hasValidCheckDigit(ean13);
    // Fourteen digits can also be a UPC-A with a 2-digit add-on.
    return isIssnOrIsbn ? [ean13] : [ean13, code];
  }
  return [code];
}

/** Returns the cell's barcode in a notation that a scan of the printed code finds. */
export function parseBarcodeCell(text: string): string {
  const code = text.normalize("NFKC").replace(TEXT_MARKERS, "");
  const readings = listReadings(FORMATTED_NUMBER.test(code) ? String(parseNumber(code)) : code);
  if (!readings.some(parseBarcode)) {
    throw new CellError("is not an EAN-13, UPC-A or UPC-E code, with or without an add-on.");
  }
  const [barcode, otherBarcode] = readings.filter(hasValidCheckDigit);
  if (!barcode) throw new CellError("has a wrong check digit. Compare it with the printed code.");
  if (otherBarcode) {
    throw new CellError(
      "is either a GTIN-14 or a UPC-A with an add-on. Remove its first 0, or put a space before the add-on.",
    );
  }
  return barcode;
}
