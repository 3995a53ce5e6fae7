import { loadFont } from "./load-font.ts";
import { reserveHeight, type TextStyle } from "./pdf-style.ts";
import { splitIntoGraphemes, splitIntoRuns } from "./text-runs.ts";

// Noto Sans's vertical metrics, in ems. Fallback fonts are drawn on the same baseline.
const ASCENT = 1.069;
const LINE_HEIGHT = 1.362;

export function getLineHeight(style: TextStyle): number {
  return LINE_HEIGHT * style.size;
}

export function measureLine(document: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  let width = 0;
  for (const { family, text } of splitIntoRuns(line)) {
    width += document.font(loadFont(family.paths[style.weight]), style.size).widthOfString(text);
  }
  return width;
}

/** Control characters other than line breaks have no glyph, so they become spaces. */
function splitIntoParagraphs(text: string): string[] {
  return text
    .normalize("NFC")
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, " "));
}

/** Breaks `text` into lines after spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const isTooWide = (line: string) => measureLine(document, line.trimEnd(), style) > maxWidth;
  const lines: string[] = [];
  for (const paragraph of splitIntoParagraphs(text.trimEnd())) {
    const segments = paragraph
      .split(/(?<= )/)
      .flatMap((word) => (isTooWide(word) ? splitIntoGraphemes(word) : word));
    let line = "";
    for (const segment of segments) {
      if (isTooWide(line + segment)) {
        lines.push(line.trimEnd());
        line = "";
      }
      line += segment;
    }
    lines.push(line);
  }
  return lines;
}

/** Draws one line with its top left corner at `x`, `y`. */
export function drawLine(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
  { x, y }: { x: number; y: number },
): void {
  document.fillColor(style.color);
  let runX = x;
  for (const { family, text } of splitIntoRuns(line)) {
    document.font(loadFont(family.paths[style.weight]), style.size);
    document.text(text, runX, y + ASCENT * style.size, {
      baseline: "alphabetic",
      lineBreak: false,
    });
    runX += document.widthOfString(text);
  }
  document.y = y + getLineHeight(style);
}

/** Draws `lines` from `document.y` down, and adds pages as needed. */
export function drawLines(
  document: PDFKit.PDFDocument,
  lines: string[],
  style: TextStyle,
  x: number,
): void {
  for (const line of lines) {
    reserveHeight(document, getLineHeight(style));
    drawLine(document, line, style, { x, y: document.y });
  }
}
