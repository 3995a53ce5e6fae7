import {
  type CalendarDate,
  getReturnReference,
  getReturnTotals,
  joinReturnLines,
  multiplyAmount,
  type VendorReturn,
} from "@dawnstand/contract";
import type { PdfLayout } from "../pdf-layout.ts";
import { createBaseLayout, createFormatters, type DocumentContext } from "./document-context.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

export interface PackingSlip {
  kind: "packing-slip";
  vendorReturn: VendorReturn;
  submittedOn: CalendarDate;
}

export function createPackingSlipLayout(
  context: DocumentContext,
  { vendorReturn, submittedOn }: PackingSlip,
): PdfLayout {
  const text = DOCUMENT_TEXT[context.language];
  const { packingSlip } = text;
  const { formatAmount, formatCount, formatDate, formatPeriod } = createFormatters(context);
  const { period_start, period_end } = vendorReturn.form;
  const lines = joinReturnLines(vendorReturn.submitted_lines ?? [], vendorReturn.products);
  const totals = getReturnTotals(lines);
  const copyCount = formatCount(totals.copyCount);
  const coverValue = formatAmount(totals.coverValue);

  return {
    ...createBaseLayout(context, [
      { label: text.period, value: formatPeriod(period_start, period_end) },
      { label: packingSlip.submittedOn, value: formatDate(submittedOn) },
    ]),
    title: packingSlip.title,
    subtitle: packingSlip.formatReference(getReturnReference(vendorReturn.id)),
    keyFigures: [
      { label: text.copies, value: copyCount },
      { label: packingSlip.editionCount, value: formatCount(totals.editionCount) },
      { label: packingSlip.coverValue, value: coverValue },
    ],
    tables: [
      {
        columns: [
          { heading: packingSlip.publication, type: "text" },
          { heading: text.edition, type: "label" },
          { heading: text.date, type: "label" },
          { heading: text.copies, type: "number" },
          { heading: packingSlip.price, type: "number" },
          { heading: packingSlip.value, type: "number" },
        ],
        rows: [
          ...lines.map(({ product, qty }) => ({
            cells: [
              `${product.title}\n${product.barcode}`,
              String(product.edition),
              formatDate(product.edition_date),
              formatCount(qty),
              formatAmount(product.price),
              formatAmount(multiplyAmount(product.price, qty)),
            ],
          })),
          { cells: [text.totals, "", "", copyCount, "", coverValue], isEmphasized: true },
        ],
      },
    ],
    note: packingSlip.note,
    signatureLabels: packingSlip.signatures,
  };
}
