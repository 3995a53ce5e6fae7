import {
  type CalendarDate,
  getAbsoluteAmount,
  getNetAmount,
  getReturnReference,
  type Money,
  type MovementRecord,
  parseCents,
  sumCosts,
  sumQuantities,
} from "@dawnstand/contract";
import type { LabelledValue, PdfLayout, Table, TableColumn } from "../pdf-layout.ts";
import { createBaseLayout, createFormatters, type DocumentContext } from "./document-context.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

export interface ReceiptLine {
  title: string;
  edition: number;
  edition_date: CalendarDate;
  /** The distributor's figure, which is billed or credited. */
  qty: number;
  /** What the vendor counted on delivery, or sent back. Null without a count. */
  vendor_qty: number | null;
  unit_cost: Money | null;
}

export interface Receipt {
  kind: "receipt";
  movement: MovementRecord;
  entryNumber: string;
  orderNumber: number | null;
  /** The copies behind an order's debit or a return's credit. */
  lines: ReceiptLine[];
  overbilledAmount: Money | null;
}

function createLinesTable(
  context: DocumentContext,
  lines: ReceiptLine[],
  vendorHeading: string,
): Table {
  const text = DOCUMENT_TEXT[context.language];
  const { formatAmount, formatCount, formatDate } = createFormatters(context);
  const formatCost = (cost: Money | null) =>
    cost === null ? text.receipt.unknownCost : formatAmount(cost);
  const formatTotalCost = (summedLines: ReceiptLine[]) =>
    formatCost(sumCosts(summedLines, (line) => line.qty));
  const hasVendorCount = lines.some((line) => line.vendor_qty !== null);
  const vendorCopyCount = lines.reduce((total, line) => total + (line.vendor_qty ?? line.qty), 0);
  const includeIfCounted = <Value>(value: Value) => (hasVendorCount ? [value] : []);

  return {
    columns: [
      { heading: text.receipt.publication, type: "text" },
      { heading: text.edition, type: "label" },
      { heading: text.date, type: "label" },
      ...includeIfCounted<TableColumn>({ heading: vendorHeading, type: "number" }),
      { heading: text.copies, type: "number" },
      { heading: text.receipt.unitCost, type: "number" },
      { heading: text.receipt.cost, type: "number" },
    ],
    rows: [
      ...lines.map((line) => ({
        cells: [
          line.title,
          String(line.edition),
          formatDate(line.edition_date),
          ...includeIfCounted(formatCount(line.vendor_qty ?? line.qty)),
          formatCount(line.qty),
          formatCost(line.unit_cost),
          formatTotalCost([line]),
        ],
      })),
      {
        cells: [
          text.totals,
          "",
          "",
          ...includeIfCounted(formatCount(vendorCopyCount)),
          formatCount(sumQuantities(lines)),
          "",
          formatTotalCost(lines),
        ],
        isEmphasized: true,
      },
    ],
  };
}

// A receipt shows no running balance: a backdated movement would change a receipt already filed.
export function createReceiptLayout(context: DocumentContext, receipt: Receipt): PdfLayout {
  const { movement, entryNumber, orderNumber, lines, overbilledAmount } = receipt;
  const text = DOCUMENT_TEXT[context.language];
  const { formatAmount, formatDate } = createFormatters(context);
  const netAmount = getNetAmount(movement);
  const isDebit = parseCents(netAmount) < 0n;

  const details: LabelledValue[] = [];
  if (orderNumber !== null) details.push({ label: text.receipt.order, value: String(orderNumber) });
  if (movement.return_id !== null) {
    details.push({ label: text.receipt.return, value: getReturnReference(movement.return_id) });
  }
  if (movement.due_date !== null)
    details.push({ label: text.receipt.dueDate, value: formatDate(movement.due_date) });

  const keyFigures = [
    {
      label: isDebit ? text.receipt.debited : text.receipt.credited,
      value: formatAmount(getAbsoluteAmount(netAmount)),
    },
  ];
  if (overbilledAmount !== null)
    keyFigures.push({ label: text.receipt.overbilled, value: formatAmount(overbilledAmount) });

  const tables: Table[] = [
    {
      columns: [
        { heading: text.date, type: "label" },
        { heading: text.concept, type: "text" },
        { heading: text.debit, type: "number" },
        { heading: text.credit, type: "number" },
      ],
      rows: [
        {
          cells: [
            formatDate(movement.date),
            movement.concept,
            formatAmount(movement.debit),
            formatAmount(movement.credit),
          ],
        },
      ],
    },
  ];
  if (lines.length > 0) {
    tables.push(
      createLinesTable(context, lines, isDebit ? text.receipt.counted : text.receipt.submitted),
    );
  }

  return {
    ...createBaseLayout(context, details),
    title: text.receipt.title,
    subtitle: text.receipt.formatNumber(entryNumber),
    keyFigures,
    tables,
    note: text.receipt.note,
  };
}
