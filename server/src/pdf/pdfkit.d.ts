import type { ParsedFont } from "./load-font.ts";

// pdfkit accepts a font that fontkit has parsed, which its type declarations omit.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(font: ParsedFont, size: number): this;
    }
  }
}
