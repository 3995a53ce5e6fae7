import { drawLine, drawLines, getLineHeight, measureLine, wrapText } from "./draw-text.ts";
import type { Table, TableColumn, TableRow } from "./pdf-layout.ts";
import {
  COLORS,
  drawRule,
  PAGE,
  reserveHeight,
  scaleTextStyle,
  TEXT_STYLES,
  type TextStyle,
} from "./pdf-style.ts";

const CELL_PADDING = { x: 6, y: 4 };
const HEADING_HEIGHT = 20;
const MIN_COLUMN_WIDTHS = { text: 130, label: 0, number: 46 };
/** A taller row starts on the current page and flows onto the next. */
const MAX_UNBROKEN_ROW_HEIGHT = 200;

interface PositionedColumn extends TableColumn {
  x: number;
  width: number;
}

interface TableGeometry {
  columns: PositionedColumn[];
  textWidth: number;
  /** Below 1 when the figures at full size would leave too little width for the text column. */
  fontScale: number;
}

function getRowStyle(row: TableRow): TextStyle {
  return row.isEmphasized ? TEXT_STYLES.emphasis : TEXT_STYLES.body;
}

/** Sizes each column to its widest cell, so that no figure is ever wrapped or cut. */
function measureTable(document: PDFKit.PDFDocument, table: Table): TableGeometry {
  const measuredColumns = table.columns.map((column, index) => {
    if (column.type === "text") return { ...column, width: 0 };
    let width = measureLine(document, column.heading, TEXT_STYLES.heading);
    for (const row of table.rows) {
      width = Math.max(width, measureLine(document, row.cells[index] ?? "", getRowStyle(row)));
    }
    return { ...column, width: Math.max(width, MIN_COLUMN_WIDTHS[column.type]) };
  });
  const availableWidth = PAGE.contentWidth - 2 * CELL_PADDING.x * table.columns.length;
  const measuredWidth = measuredColumns.reduce((sum, { width }) => sum + width, 0);
  const fontScale = Math.min(1, (availableWidth - MIN_COLUMN_WIDTHS.text) / measuredWidth);
  const textWidth = availableWidth - measuredWidth * fontScale;

  let nextX = PAGE.margins.left + CELL_PADDING.x;
  const columns = measuredColumns.map((column) => {
    const x = nextX;
    const width = column.type === "text" ? textWidth : column.width * fontScale;
    nextX += width + 2 * CELL_PADDING.x;
    return { ...column, x, width };
  });
  return { columns, textWidth, fontScale };
}

function drawSingleLineCell(
  document: PDFKit.PDFDocument,
  column: PositionedColumn,
  text: string,
  style: TextStyle,
  y: number,
): void {
  const indent = column.type === "number" ? column.width - measureLine(document, text, style) : 0;
  drawLine(document, text, style, { x: column.x + indent, y });
}

function drawHeadings(document: PDFKit.PDFDocument, geometry: TableGeometry, top: number): void {
  const style = scaleTextStyle(TEXT_STYLES.heading, geometry.fontScale);
  for (const column of geometry.columns) {
    drawSingleLineCell(document, column, column.heading, style, top + CELL_PADDING.y);
  }
  document.y = top + HEADING_HEIGHT;
  drawRule(document, { y: document.y, color: COLORS.text });
}

function getLastPageIndex(document: PDFKit.PDFDocument): number {
  return document.bufferedPageRange().count - 1;
}

function measureRow(document: PDFKit.PDFDocument, geometry: TableGeometry, row: TableRow) {
  const style = scaleTextStyle(getRowStyle(row), geometry.fontScale);
  const textIndex = geometry.columns.findIndex((column) => column.type === "text");
  const textLines = wrapText(document, row.cells[textIndex] ?? "", style, geometry.textWidth);
  const height = textLines.length * getLineHeight(style) + 2 * CELL_PADDING.y;
  return { style, textLines, height };
}

function drawRow(document: PDFKit.PDFDocument, geometry: TableGeometry, row: TableRow): void {
  const { style, textLines, height } = measureRow(document, geometry, row);
  reserveHeight(document, Math.min(height, MAX_UNBROKEN_ROW_HEIGHT));

  const pageIndex = getLastPageIndex(document);
  const top = document.y;
  let bottom = top + height;
  if (row.isEmphasized) {
    document.rect(PAGE.margins.left, top, PAGE.contentWidth, height).fill(COLORS.shade);
  }
  for (const [index, column] of geometry.columns.entries()) {
    if (column.type === "text") {
      document.y = top + CELL_PADDING.y;
      drawLines(document, textLines, style, column.x);
      if (getLastPageIndex(document) > pageIndex) bottom = document.y + CELL_PADDING.y;
      document.switchToPage(pageIndex);
    } else {
      drawSingleLineCell(document, column, row.cells[index] ?? "", style, top + CELL_PADDING.y);
    }
  }
  document.switchToPage(getLastPageIndex(document));
  document.y = bottom;
  drawRule(document, { y: bottom });
}

/**
 * Draws `table` from the current position, with its headings on every page that it spans. Its last
 * plain row shares a page with the totals and the `trailerHeight` points that follow them.
 */
export function drawTable(document: PDFKit.PDFDocument, table: Table, trailerHeight: number): void {
  const geometry = measureTable(document, table);
  reserveHeight(document, HEADING_HEIGHT + MAX_UNBROKEN_ROW_HEIGHT);
  const firstPageIndex = getLastPageIndex(document);
  drawHeadings(document, geometry, document.y);
  const lastPlainIndex = table.rows.findLastIndex((row) => !row.isEmphasized);
  const closingHeight = table.rows
    .slice(lastPlainIndex)
    .reduce((total, row) => total + measureRow(document, geometry, row).height, 0);
  for (const [index, row] of table.rows.entries()) {
    if (index === lastPlainIndex) {
      reserveHeight(document, Math.min(closingHeight, MAX_UNBROKEN_ROW_HEIGHT) + trailerHeight);
    }
    drawRow(document, geometry, row);
  }

  const bottom = document.y;
  for (let pageIndex = firstPageIndex + 1; pageIndex <= getLastPageIndex(document); pageIndex++) {
    document.switchToPage(pageIndex);
    drawHeadings(document, geometry, PAGE.margins.top - HEADING_HEIGHT);
  }
  document.y = bottom;
}
