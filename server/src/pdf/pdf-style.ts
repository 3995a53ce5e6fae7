import type { FontWeight } from "./text-runs.ts";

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

export interface TextStyle {
  weight: FontWeight;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { weight: "700Bold", size: 22, color: COLORS.text },
  subtitle: { weight: "400Regular", size: 12, color: COLORS.secondaryText },
  issuer: { weight: "700Bold", size: 12, color: COLORS.accent },
  figure: { weight: "700Bold", size: 14, color: COLORS.text },
  body: { weight: "400Regular", size: 9, color: COLORS.text },
  emphasis: { weight: "700Bold", size: 9, color: COLORS.text },
  heading: { weight: "700Bold", size: 8, color: COLORS.secondaryText },
  caption: { weight: "400Regular", size: 8, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

export function scaleTextStyle(style: TextStyle, fontScale: number): TextStyle {
  return { ...style, size: style.size * fontScale };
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
