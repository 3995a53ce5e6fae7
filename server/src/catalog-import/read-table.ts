import { readFile, stat } from "node:fs/promises";
import { type Options, parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import { type Column, findColumn, REQUIRED_COLUMNS } from "./columns.ts";
import { InvalidRowsError } from "./errors.ts";

const MAX_FILE_MEGABYTES = 50;
const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW_NUMBER = 50;
const REPLACEMENT_CHARACTER = "\uFFFD";

const CSV_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  trim: true,
} satisfies Options;

export interface Table {
  /** The column of each cell of the header; undefined where it is not a catalog column. */
  columns: (Column | undefined)[];
  ignoredHeadings: string[];
  /** The rows below the header that are not blank. */
  records: { rowNumber: number; cells: string[] }[];
}

async function readText(filePath: string, encoding: string): Promise<string> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error(`${filePath} is not a regular file.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new Error(
      `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller ones.`,
    );
  }
  // Node 20's TextDecoder reads windows-1252 as Latin-1, which loses "€" and curly quotes.
  const text = iconv.decode(await readFile(filePath), encoding);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    const lineNumber = text.slice(0, text.indexOf(REPLACEMENT_CHARACTER)).split("\n").length;
    throw new Error(
      `The file is not ${encoding} text: line ${lineNumber} has an undecodable character. Save it ` +
        `as "CSV UTF-8", or name its encoding, as in --encoding windows-1252 or --encoding utf-16.`,
    );
  }
  return text;
}

/** Returns the first of the rows that name the most columns, with the delimiter that splits it so. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to_line: MAX_HEADER_ROW_NUMBER,
      // Quotes are misplaced under every delimiter but the file's.
      relax_quotes: true,
      skip_records_with_error: true,
    }).map((headings, index) => {
      const columnCount = headings.filter(findColumn).length;
      return { delimiter, headings, rowNumber: index + 1, columnCount };
    }),
  );
  const [header] = candidates.sort((left, right) => right.columnCount - left.columnCount);
  if (!header?.columnCount) {
    throw new Error(`The file has no header row with the columns ${REQUIRED_COLUMNS.join(", ")}.`);
  }
  return header;
}

function assertValidHeader(columns: Table["columns"], rowNumber: number): void {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  const repeatedColumns = columns.flatMap((column, index) =>
    column && columns.indexOf(column) < index ? [column] : [],
  );
  const problems = [
    ...missingColumns.map((column) => ({ rowNumber, column, cause: "missing from the header." })),
    ...repeatedColumns.map((column) => ({ rowNumber, column, cause: "repeated in the header." })),
  ];
  if (problems.length > 0) throw new InvalidRowsError(problems);
}

export async function readTable(filePath: string, encoding: string): Promise<Table> {
  const text = await readText(filePath, encoding);
  if (text.trim() === "") throw new Error("The file is empty.");

  const header = findHeader(text);
  const columns = header.headings.map(findColumn);
  assertValidHeader(columns, header.rowNumber);

  const records = parse(text, { ...CSV_OPTIONS, delimiter: header.delimiter })
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ rowNumber, cells }) => rowNumber > header.rowNumber && cells.some(Boolean));
  if (records.length === 0) throw new Error("The file has no rows below its header.");

  const ignoredHeadings = header.headings.filter((heading, index) => heading && !columns[index]);
  return { columns, ignoredHeadings, records };
}
