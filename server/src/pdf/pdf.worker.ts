import type { DocumentContext } from "./documents/document-context.ts";
import { createMonthlySummaryLayout, type MonthlySummary } from "./documents/monthly-summary.ts";
import { createPackingSlipLayout, type PackingSlip } from "./documents/packing-slip.ts";
import { createReceiptLayout, type Receipt } from "./documents/receipt.ts";
import { drawPdf } from "./draw-pdf.ts";

export type DocumentContent = Receipt | MonthlySummary | PackingSlip;

export interface PdfTask {
  context: DocumentContext;
  content: DocumentContent;
}

export default function renderDocument({ context, content }: PdfTask): Promise<Uint8Array> {
  switch (content.kind) {
    case "receipt":
      return drawPdf(createReceiptLayout(context, content));
    case "monthly-summary":
      return drawPdf(createMonthlySummaryLayout(context, content));
    case "packing-slip":
      return drawPdf(createPackingSlipLayout(context, content));
  }
}
