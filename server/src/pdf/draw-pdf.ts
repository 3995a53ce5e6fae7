import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { drawTable } from "./draw-table.ts";
import type { LabelledValue, PdfLayout } from "./pdf-layout.ts";
import {
  COLORS,
  drawRule,
  normalizeText,
  PAGE,
  reserveHeight,
  setTextStyle,
  TEXT_STYLES,
} from "./pdf-style.ts";

const LEFT = PAGE.margins.left;
const LETTERHEAD_TOP = 48;
const GAP = 16;
const DETAILS_PER_ROW = 2;
const KEY_FIGURES = { height: 54, padding: 12, cornerRadius: 6 };
const SIGNATURE_HEIGHT = 56;

function drawLetterhead(document: PDFKit.PDFDocument, layout: PdfLayout): void {
  setTextStyle(document, "issuer").text(normalizeText(layout.issuer), LEFT, LETTERHEAD_TOP);
  setTextStyle(document, "title").text(layout.title);
  setTextStyle(document, "subtitle").text(layout.subtitle);
  drawRule(document, { y: document.y + GAP, color: COLORS.accent });
  document.y += 2 * GAP;
}

function drawDetails(document: PDFKit.PDFDocument, details: LabelledValue[]): void {
  const columnWidth = PAGE.contentWidth / DETAILS_PER_ROW;
  const options = { width: columnWidth - GAP };
  for (let start = 0; start < details.length; start += DETAILS_PER_ROW) {
    const top = document.y;
    let bottom = top;
    details.slice(start, start + DETAILS_PER_ROW).forEach(({ label, value }, index) => {
      setTextStyle(document, "caption").text(label, LEFT + index * columnWidth, top, options);
      setTextStyle(document, "emphasis").text(normalizeText(value), options);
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
  setTextStyle(document, "figure");
  const maxValueWidth = Math.max(...figures.map(({ value }) => document.widthOfString(value)));
  const fontScale = Math.min(1, (width - padding) / maxValueWidth);
  figures.forEach(({ label, value }, index) => {
    const x = LEFT + padding + index * width;
    setTextStyle(document, "caption").text(label, x, top + padding, { width });
    setTextStyle(document, "figure", fontScale).text(value, { width });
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
    setTextStyle(document, "caption").text(label, x, y + GAP / 4, { lineBreak: false });
  });
}

function drawFooters(document: PDFKit.PDFDocument, layout: PdfLayout, title: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const y = document.page.maxY() + GAP;
    const pageNumber = layout.formatPageNumber(pageIndex + 1, pageCount);
    setTextStyle(document, "caption").text(title, LEFT, y, { lineBreak: false });
    const pageNumberX = LEFT + PAGE.contentWidth - document.widthOfString(pageNumber);
    document.text(pageNumber, pageNumberX, y, { lineBreak: false });
  }
}

export function drawPdf(layout: PdfLayout): Promise<Buffer> {
  const title = `${layout.title} · ${layout.subtitle}`;
  const document = new PDFDocument({
    size: PAGE.size,
    margins: PAGE.margins,
    font: TEXT_STYLES.body.font,
    lang: layout.locale,
    info: { Title: title, Author: layout.issuer, Creator: "Dawnstand" },
    // The footers need the page count, so pages stay editable until the end.
    bufferPages: true,
  });

  drawLetterhead(document, layout);
  drawDetails(document, layout.details);
  drawKeyFigures(document, layout.keyFigures);
  drawTable(document, layout.table);
  reserveHeight(document, 2 * GAP);
  setTextStyle(document, "caption").text(layout.note, LEFT, document.y + GAP / 2);
  if (layout.signatureLabels) drawSignatureLines(document, layout.signatureLabels);
  drawFooters(document, layout, title);

  document.end();
  return buffer(document);
}
