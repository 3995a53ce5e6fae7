/** A cell's text has no single valid reading. The message continues a sentence that quotes it. */
export class CellError extends Error {}

export interface RowProblem {
  /** As a spreadsheet numbers it: the file's first row is 1. */
  rowNumber: number;
  column: string;
  cause: string;
}

export class InvalidRowsError extends Error {
  constructor(readonly problems: readonly RowProblem[]) {
    const lines = problems.map(
      ({ rowNumber, column, cause }) => `Row ${rowNumber}, column ${column}: ${cause}`,
    );
    super(
      ["Nothing was loaded. Correct these rows and run the command again.", ...lines].join("\n"),
    );
  }
}
