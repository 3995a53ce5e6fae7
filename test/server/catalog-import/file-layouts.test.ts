import { truncate } from "node:fs/promises";
import { expect, test } from "vitest";
import { parseRows } from "../../../server/src/catalog-import/parse-rows.ts";
import { readTable } from "../../../server/src/catalog-import/read-table.ts";
import { writeCatalogFile } from "./catalog-files.ts";

const HEADER = "title,edition,edition_date,price";
const ROW = "La Peña,77,2027-03-17,2.40";
const VALUES = { title: "La Peña", edition: 77, edition_date: "2027-03-17", price: "2.40" };

async function readValues(content, encoding = "UTF-8") {
  const table = await readTable(await writeCatalogFile(content), encoding);
  return parseRows(table, { currency: "EUR" }).map((row) => row.values);
}

test.each([
  ["commas", `${HEADER}\n${ROW}\n`],
  ["semicolons and a decimal comma", "title;edition;edition_date;price\nLa Peña;77;17/03/2027;2,4"],
  ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
  ["tabs and an empty first column", `,${HEADER}\n,${ROW}`.replaceAll(",", "\t")],
  ["a byte order mark and mixed line ends", `\uFEFF${HEADER}\r\n${ROW}\r\r\n\n`],
  [
    "quotes and spaces",
    '"title", "edition", "edition_date", "price"\n" La Peña ", "77", "2027-03-17", "2,40"',
  ],
  [
    "reordered and respelled headings",
    "PRICE,Edition Date ,Edition,Title\n2.40,2027-03-17,77,La Peña",
  ],
  [
    "rows above the header",
    `sep=,\n"Releases; week 11, 2027"\nTitle,Spring list\n\n${HEADER}\n${ROW}`,
  ],
  ["blank rows", `${HEADER}\n,,,\n   \n${ROW}\n,,,,,,\n`],
  ["extra columns", `Supplier,${HEADER},\nNorte,${ROW},urgent`],
  [
    "decomposed accents and a no-break space",
    `${HEADER}\n${ROW.normalize("NFD").replace(" ", "\u00A0")}`,
  ],
])("a file with %s gives the clean result", async (_name, content) => {
  expect(await readValues(content)).toEqual([VALUES]);
});

test.each([
  ["no content", "\n", "The file is empty."],
  ["no header", ROW, "no header row with the columns title, edition, edition_date, price"],
  ["no rows", `${HEADER}\n,,,`, "no rows below its header"],
  ["a missing column", "\ntitle,edition,price\nA,1,2", "Row 2, column edition_date: missing"],
  ["a repeated column", `${HEADER},Price\n${ROW},3`, "Row 1, column price: repeated"],
  [
    "an unquoted decimal comma",
    `${HEADER}\nA,1,2027-03-17,2,40`,
    "Row 2, column 5: the header has only 4",
  ],
  ["an unclosed quote", `${HEADER}\n"${ROW}\n"B",1,2027-03-17,2`, /Quote.* line 3/],
  ["a totals row", `${HEADER}\n\n${ROW}\nTotal,,,2.40`, 'Row 4, column edition: "" is blank'],
  ["another encoding", Buffer.from(`${HEADER}\n${ROW}`, "latin1"), /not UTF-8.*line 2.*--encoding/],
])("a file with %s is refused with the cause", async (_name, content, expected) => {
  await expect(readValues(content)).rejects.toThrow(expected);
});

test("every bad cell is reported", async () => {
  await expect(readValues(`${HEADER}\nA,x,2027-03-17,y\n${ROW}\nB,1,z,2`)).rejects.toMatchObject({
    problems: [
      { rowNumber: 2, column: "edition" },
      { rowNumber: 2, column: "price" },
      { rowNumber: 4, column: "edition_date" },
    ],
  });
});

test("windows-1252 keeps its curly quotes and euro sign", async () => {
  const content = Buffer.from(`${HEADER}\nL\x92Été,77,2027-03-17,2.40 \x80`, "latin1");

  expect(await readValues(content, "windows-1252")).toEqual([{ ...VALUES, title: "L’Été" }]);
});

test("a file larger than 50 MB is refused", async () => {
  const filePath = await writeCatalogFile(HEADER);
  await truncate(filePath, 50_000_001);

  await expect(readTable(filePath, "UTF-8")).rejects.toThrow("larger than 50 MB");
});
