export interface LabelledValue {
  label: string;
  value: string;
}

export interface TableColumn {
  heading: string;
  /** A `text` column wraps and takes the width that the others leave. A table has exactly one. */
  type: "text" | "label" | "number";
}

export interface TableRow {
  cells: string[];
  isEmphasized?: boolean;
}

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

/** A document's content, translated and formatted, in the order in which it is drawn. */
export interface PdfLayout {
  locale: string;
  issuer: string;
  title: string;
  /** What sets this document apart from others of its title, such as its month. */
  subtitle: string;
  details: LabelledValue[];
  keyFigures: LabelledValue[];
  tables: Table[];
  note: string;
  signatureLabels?: string[];
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}
