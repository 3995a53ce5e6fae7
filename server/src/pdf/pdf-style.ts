import { createRequire } from "node:module";

const { resolve } = createRequire(import.meta.url);

// pdfkit's built-in fonts cover only Windows-1252 and drop other letters without an error.
const REGULAR_FONT = resolve("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf");
const BOLD_FONT = resolve("@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf");

export const COLORS = {
  text: "#2B1A14",
  secondaryText: "#6B5346",
  accent: "#A3432A",
  rule: "#DDD0C2",
  shade: "#FBF3E8",
} as const;

/** A4, in points. The top margin holds the column headings on every page but the first. */
export const PAGE = {
  size: "A4",
  margins: { top: 68, bottom: 60, left: 48, right: 48 },
  contentWidth: 499,
} as const;

export const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, color: COLORS.text },
  subtitle: { font: REGULAR_FONT, size: 12, color: COLORS.secondaryText },
  issuer: { font: BOLD_FONT, size: 12, color: COLORS.accent },
  figure: { font: BOLD_FONT, size: 14, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 9, color: COLORS.text },
  emphasis: { font: BOLD_FONT, size: 9, color: COLORS.text },
  heading: { font: BOLD_FONT, size: 8, color: COLORS.secondaryText },
  caption: { font: REGULAR_FONT, size: 8, color: COLORS.secondaryText },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

export function setTextStyle(
  document: PDFKit.PDFDocument,
  style: TextStyle,
  fontScale = 1,
): PDFKit.PDFDocument {
  const { font, size, color } = TEXT_STYLES[style];
  return document.font(font, size * fontScale).fillColor(color);
}

export function drawRule(
  document: PDFKit.PDFDocument,
  line: { y: number; x?: number; width?: number; color?: string },
): void {
  const { y, x = PAGE.margins.left, width = PAGE.contentWidth, color = COLORS.rule } = line;
  document
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(color);
}

/** Starts a new page unless `height` points are left on the current one. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): void {
  if (document.y + height > document.page.maxY()) document.addPage();
}

/** Keeps line breaks. Other control characters have no glyph, so they become spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/(?!\n)\p{Cc}/gu, " ");
}
