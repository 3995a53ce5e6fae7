import { removeInvisibleCharacters } from "../common/text.ts";

export interface Barcode {
  /** The main code as 13 digits. It identifies a publication, not an edition. */
  mainCode: string;
  /** The 2- or 5-digit supplement that identifies an edition. Phone cameras do not read it. */
  addOn: string | null;
}

const SEPARATORS = /[\s+\u2010-\u2015-]+/g;
// UPC-E with a 5-digit add-on has 13 digits, so only its separator distinguishes it from EAN-13.
const SEPARATED_UPC_E = /^([01]\d{7}) (\d{5})$/;
const MAIN_CODE_AND_ADD_ON = /^(\d{13}|\d{12}|[01]\d{7})(\d{2}|\d{5})?$/;
const ISSN_PREFIX = "977";
const ISSN_CODE_LENGTH = 10;

/** Restores the zeros that UPC-E suppresses. The seventh digit encodes their position. */
function expandUpcE(code: string): string {
  const checkDigit = code.charAt(7);
  const mode = code.charAt(6);
  if (mode <= "2") return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === "3") return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === "4") return `${code.slice(0, 5)}00000${code.charAt(5)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Parses EAN-13, UPC-A or UPC-E, with or without an add-on; returns null for any other text.
 * The SQL function `parse_barcode` applies the same rules to the catalog.
 */
export function parseBarcode(text: string): Barcode | null {
  const groups = removeInvisibleCharacters(text).replace(SEPARATORS, " ").trim();
  const match = SEPARATED_UPC_E.exec(groups) ?? MAIN_CODE_AND_ADD_ON.exec(groups.replace(/ /g, ""));
  const [, code, addOn = null] = match ?? [];
  if (!code) return null;
  return { mainCode: (code.length === 8 ? expandUpcE(code) : code).padStart(13, "0"), addOn };
}

/** Returns the digits of a 977 code that precede its price variant, or null for another code. */
export function getIssnCode(barcode: Barcode): string | null {
  const { mainCode } = barcode;
  return mainCode.startsWith(ISSN_PREFIX) ? mainCode.slice(0, ISSN_CODE_LENGTH) : null;
}
