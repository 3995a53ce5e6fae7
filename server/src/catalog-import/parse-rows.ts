import { LIMITS, normalizeSearchText, productKindSchema } from "@dawnstand/contract";
import { z } from "zod";
import { type CatalogRow, type Column, type ColumnValues, DEFAULT_VALUES } from "./columns.ts";
import { CellError, InvalidRowsError, type RowProblem } from "./errors.ts";
import { parseBarcodeCell } from "./parse-barcode-cell.ts";
import { createDateParser, type DateOrder } from "./parse-date.ts";
import { createPriceParser, parseEditionNumber } from "./parse-number.ts";
import type { Table } from "./read-table.ts";

interface ParseOptions {
  /** The distributor's ISO 4217 code. */
  currency: string;
  dateOrder: DateOrder | undefined;
}

type CellParsers = { [Name in Column]: (text: string) => ColumnValues[Name] };

const MAX_NAME_LENGTH = 200;
const MAX_QUOTED_LENGTH = 60;

const coverUrlSchema = z.url({ protocol: /^https$/ });
const booleanSchema = z.stringbool({
  truthy: ["true", "t", "yes", "y", "1", "verdadero", "si"],
  falsy: ["false", "f", "no", "n", "0", "falso"],
});

function parseWithSchema<Value>(schema: z.ZodType<Value>, text: string, expected: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new CellError(`is not ${expected}.`);
  return result.data;
}

function parseText(text: string, maxLength: number = LIMITS.messageLength): string {
  const normalized = text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[^\S\n]+/g, " ");
  if (normalized.length > maxLength) throw new CellError(`is longer than ${maxLength} characters.`);
  if (/(?!\n)\p{Cc}/u.test(normalized)) throw new CellError("contains a control character.");
  return normalized;
}

function parseName(text: string): string {
  return parseText(text.replace(/[\r\n]/g, " "), MAX_NAME_LENGTH);
}

function createCellParsers(table: Table, options: ParseOptions): CellParsers {
  const dateIndex = table.columns.indexOf("edition_date");
  const dateCells = table.records.map(({ cells }) => cells[dateIndex] ?? "");
  return {
    title: parseName,
    edition: parseEditionNumber,
    edition_date: createDateParser(dateCells, options.dateOrder),
    price: createPriceParser(options.currency),
    barcode: parseBarcodeCell,
    publication_code: parseName,
    description: parseText,
    cover_url: (text) => parseWithSchema(coverUrlSchema, parseText(text), "an https:// URL"),
    kind: (text) =>
      parseWithSchema(productKindSchema, text.toLowerCase(), "current, replacement or future"),
    orderable: (text) => parseWithSchema(booleanSchema, normalizeSearchText(text), "true or false"),
  };
}

function parseCell(parsers: CellParsers, column: Column, text: string) {
  if (text !== "") return parsers[column](text);
  if (column in DEFAULT_VALUES) return DEFAULT_VALUES[column];
  throw new CellError("is blank, but a value is required.");
}

function quoteCell(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

/** Converts every record of `table`, or throws an `InvalidRowsError` that lists every bad cell. */
export function parseRows(table: Table, options: ParseOptions): CatalogRow[] {
  const { columns, records } = table;
  const parsers = createCellParsers(table, options);
  const rows: CatalogRow[] = [];
  const problems: RowProblem[] = [];

  for (const { rowNumber, cells } of records) {
    if (cells.length > columns.length) {
      const cause = `the header has only ${columns.length} columns. Quote any value that contains the separator.`;
      problems.push({ rowNumber, column: String(cells.length), cause });
      continue;
    }
    const values: Partial<Record<Column, unknown>> = {};
    for (const [index, column] of columns.entries()) {
      if (!column) continue;
      const text = cells[index] ?? "";
      try {
        values[column] = parseCell(parsers, column, text);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.push({ rowNumber, column, cause: `${quoteCell(text)} ${error.message}` });
      }
    }
    rows.push({ rowNumber, values: values as CatalogRow["values"] });
  }

  if (problems.length > 0) throw new InvalidRowsError(problems);
  return rows;
}
