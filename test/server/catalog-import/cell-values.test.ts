import { expect, test } from "vitest";
import { parseRows } from "../../../server/src/catalog-import/parse-rows.ts";

function parseColumn(column, texts, options = {}) {
  const records = texts.map((text, index) => ({ rowNumber: index + 2, cells: [text] }));
  const rows = parseRows({ columns: [column], records }, { currency: "EUR", ...options });
  return rows.map((row) => row.values[column]);
}

test.each([
  ["price", "2", "2.00"],
  ["price", "2,5", "2.50"],
  ["price", ".95", "0.95"],
  ["price", "0.500", "0.50"],
  ["price", "2.4000", "2.40"],
  ["price", "1.250,50", "1250.50"],
  ["price", "1,250.50", "1250.50"],
  ["price", "1\u202F250,5 €", "1250.50"],
  ["price", "EUR ２.４０", "2.40"],
  ["price", "2.40E+00", "2.40"],
  ["edition", "18,204", 18204],
  ["edition", "18.204", 18204],
  ["edition", "012.0", 12],
  ["edition_date", "2027/3/4", "2027-03-04"],
  ["edition_date", "20270304", "2027-03-04"],
  ["edition_date", "2027-03-04 00:00:00", "2027-03-04"],
  ["edition_date", "17.03.2027", "2027-03-17"],
  ["edition_date", "3/17/2027 12:00:00 AM", "2027-03-17"],
  ["edition_date", "03/03/2027", "2027-03-03"],
  ["edition_date", "4-ene-2027", "2027-01-04"],
  ["edition_date", "March 4, 2027", "2027-03-04"],
  ["barcode", "9771234567003 07", "9771234567003 07"],
  ["barcode", "36000291452", "036000291452"],
  ["barcode", "09771234567003", "9771234567003"],
  ["barcode", "03600029145207", "03600029145207"],
  ["barcode", "9771234567003.0", "9771234567003"],
  ["barcode", '="036000291452"', "036000291452"],
  ["barcode", "", ""],
  ["title", "Rail\r\n  Monthly", "Rail Monthly"],
  ["title", "=1+1 👩‍🎨 № 5", "=1+1 👩‍🎨 № 5"],
  ["description", "Trains\r\nand trams", "Trains\nand trams"],
  ["kind", "Future", "future"],
  ["kind", "", "current"],
  ["orderable", "FALSE", false],
  ["orderable", "Sí", true],
])("%s %j is read as %j", (column, text, expected) => {
  expect(parseColumn(column, [text])).toEqual([expected]);
});

test.each([
  ["price", "1.500", "three decimals or a thousands mark"],
  ["price", "2.4567", "more than two decimals"],
  ["price", "1.250.50", "not a number"],
  ["price", "#N/A", "not a number"],
  ["price", "-2", "negative"],
  ["price", "$2.40", "not in EUR"],
  ["price", "100000000", "above 99999999.99"],
  ["price", "", "a value is required"],
  ["edition", "12.000", "three decimals or a thousands mark"],
  ["edition", "12.5", "not a whole number"],
  ["edition", "1.82E+04", "lost digits"],
  ["edition", "2147483648", "above 2147483647"],
  ["edition_date", "04/03/2027", "either 2027-03-04 or 2027-04-03. Pass --date-order"],
  ["edition_date", "17/03/27", "two-digit year"],
  ["edition_date", "2027-02-30", "not a valid date"],
  ["edition_date", "0027-02-03", "not a valid date"],
  ["edition_date", "2027-03-03T23:00:00Z", "not a valid date"],
  ["edition_date", "46463", "serial number"],
  ["barcode", "9,77205E+12", "lost digits"],
  ["barcode", "9772049363003", "wrong check digit"],
  ["barcode", "2049-3630", "not an EAN-13, UPC-A or UPC-E code"],
  ["barcode", "03600029145217", "either a GTIN-14 or a UPC-A with an add-on"],
  ["title", "Rail\0", "control character"],
  ["kind", "weekly", "not current, replacement or future"],
  ["orderable", "maybe", "not true or false"],
  ["cover_url", "http://example.com/1.jpg", "not an https:// URL"],
])("%s %j is refused: %s", (column, text, expected) => {
  expect(() => parseColumn(column, [text])).toThrow(expected);
});

test("a title longer than 200 characters is refused", () => {
  expect(() => parseColumn("title", ["a".repeat(201)])).toThrow("longer than 200 characters");
});

test.each([
  ["17/03/2027", "2027-03-04"],
  ["03/17/2027", "2027-04-03"],
])("beside %s, 04/03/2027 is %s", (otherText, expected) => {
  expect(parseColumn("edition_date", ["04/03/2027", otherText])).toEqual([expected, "2027-03-17"]);
});

test("a column with dates in both orders decides neither", () => {
  expect(() => parseColumn("edition_date", ["04/03/2027", "17/03/2027", "03/17/2027"])).toThrow(
    /Row 2, .*--date-order/,
  );
});

test("dateOrder decides an ambiguous date and a two-digit year", () => {
  expect(parseColumn("edition_date", ["4/3/27"], { dateOrder: "mdy" })).toEqual(["2027-04-03"]);
});

test("a date that contradicts dateOrder is refused", () => {
  expect(() => parseColumn("edition_date", ["17/03/2027"], { dateOrder: "mdy" })).toThrow(
    "in mdy order",
  );
});
