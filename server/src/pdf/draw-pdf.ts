import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { drawTable } from "./draw-table.ts";
import { drawLine, drawLines, getLineHeight, measureLine, wrapText } from "./draw-text.ts";
import type { LabelledValue, PdfLayout } from "./pdf-layout.ts";
import {
  COLORS,
  drawRule,
  PAGE,
  reserveHeight,
  scaleTextStyle,
  TEXT_STYLES,
  type TextStyle,
} from "./pdf-style.ts";

const LEFT = PAGE.margins.left;
const LETTERHEAD_TOP = 48;
const GAP = 16;
const DETAILS_PER_ROW = 2;
const KEY_FIGURES = { height: 54, padding: 12, cornerRadius: 6 };
const SIGNATURE_HEIGHT = 56;

function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  column: { x: number; width: number } = { x: LEFT, width: PAGE.contentWidth },
): void {
  drawLines(document, wrapText(document, text, style, column.width), style, column.x);
}

function drawLetterhead(document: PDFKit.PDFDocument, layout: PdfLayout): void {
  document.y = LETTERHEAD_TOP;
  drawText(document, layout.issuer, TEXT_STYLES.issuer);
  drawText(document, layout.title, TEXT_STYLES.title);
  drawText(document, layout.subtitle, TEXT_STYLES.subtitle);
  drawRule(document, { y: document.y + GAP, color: COLORS.accent });
  document.y += 2 * GAP;
}

function drawDetails(document: PDFKit.PDFDocument, details: LabelledValue[]): void {
  const columnWidth = PAGE.contentWidth / DETAILS_PER_ROW;
  for (let start = 0; start < details.length; start += DETAILS_PER_ROW) {
    const top = document.y;
    let bottom = top;
    details.slice(start, start + DETAILS_PER_ROW).forEach(({ label, value }, index) => {
      const column = { x: LEFT + index * columnWidth, width: columnWidth - GAP };
      document.y = top;
      drawText(document, label, TEXT_STYLES.caption, column);
      drawText(document, value, TEXT_STYLES.emphasis, column);
      bottom = Math.max(bottom, document.y);
    });
    document.y = bottom + GAP / 2;
  }
}

function drawKeyFigures(document: PDFKit.PDFDocument, figures: LabelledValue[]): void {
  const { height, padding, cornerRadius } = KEY_FIGURES;
  const top = document.y + GAP / 2;
  document.roundedRect(LEFT, top, PAGE.contentWidth, height, cornerRadius).fill(COLORS.shade);

  const width = (PAGE.contentWidth - padding) / figures.length;
  const maxValueWidth = Math.max(
    ...figures.map(({ value }) => measureLine(document, value, TEXT_STYLES.figure)),
  );
  const fontScale = Math.min(1, (width - padding) / maxValueWidth);
  figures.forEach(({ label, value }, index) => {
    const x = LEFT + padding + index * width;
    drawLine(document, label, TEXT_STYLES.caption, { x, y: top + padding });
    drawLine(document, value, scaleTextStyle(TEXT_STYLES.figure, fontScale), { x, y: document.y });
  });
  document.y = top + height + GAP;
}

function drawSignatureLines(document: PDFKit.PDFDocument, labels: string[]): void {
  reserveHeight(document, SIGNATURE_HEIGHT + GAP);
  const y = document.y + SIGNATURE_HEIGHT;
  const columnWidth = (PAGE.contentWidth + GAP) / labels.length;
  labels.forEach((label, index) => {
    const x = LEFT + index * columnWidth;
    drawRule(document, { x, y, width: columnWidth - GAP, color: COLORS.text });
    drawLine(document, label, TEXT_STYLES.caption, { x, y: y + GAP / 4 });
  });
}

/** Returns the height of what follows the tables. */
function measureTrailer(document: PDFKit.PDFDocument, layout: PdfLayout): number {
  const noteLines = wrapText(document, layout.note, TEXT_STYLES.caption, PAGE.contentWidth);
  const signaturesHeight = layout.signatureLabels ? SIGNATURE_HEIGHT + GAP : 0;
  return GAP + noteLines.length * getLineHeight(TEXT_STYLES.caption) + signaturesHeight;
}

function drawFooters(document: PDFKit.PDFDocument, layout: PdfLayout, title: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const y = document.page.maxY() + GAP;
    const pageNumber = layout.formatPageNumber(pageIndex + 1, pageCount);
    const pageNumberX =
      LEFT + PAGE.contentWidth - measureLine(document, pageNumber, TEXT_STYLES.caption);
    drawLine(document, title, TEXT_STYLES.caption, { x: LEFT, y });
    drawLine(document, pageNumber, TEXT_STYLES.caption, { x: pageNumberX, y });
  }
}

export function drawPdf(layout: PdfLayout): Promise<Buffer> {
  const title = `${layout.title} · ${layout.subtitle}`;
  const document = new PDFDocument({
    size: PAGE.size,
    margins: PAGE.margins,
    lang: layout.locale,
    info: { Title: title, Author: layout.issuer, Creator: "Dawnstand" },
    // The footers need the page count, so pages stay editable until the end.
    bufferPages: true,
  });

  drawLetterhead(document, layout);
  drawDetails(document, layout.details);
  drawKeyFigures(document, layout.keyFigures);
  const trailerHeight = measureTrailer(document, layout);
  for (const table of layout.tables) {
    drawTable(document, table, trailerHeight);
    document.y += GAP;
  }
  drawText(document, layout.note, TEXT_STYLES.caption);
  if (layout.signatureLabels) drawSignatureLines(document, layout.signatureLabels);
  drawFooters(document, layout, title);

  document.end();
  return buffer(document);
}
