import {
  getAbsoluteAmount,
  getNetAmount,
  getReturnReference,
  type MovementRecord,
  parseCents,
} from "@dawnstand/contract";
import type { PdfLayout } from "../pdf-layout.ts";
import { createBaseLayout, createFormatters, type DocumentContext } from "./document-context.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

export interface Receipt {
  kind: "receipt";
  movement: MovementRecord;
  entryNumber: string;
  orderNumber: number | null;
}

// A receipt shows no running balance: a backdated movement would change a receipt already filed.
export function createReceiptLayout(context: DocumentContext, receipt: Receipt): PdfLayout {
  const { movement, entryNumber, orderNumber } = receipt;
  const text = DOCUMENT_TEXT[context.language];
  const { formatAmount, formatDate } = createFormatters(context);
  const netAmount = getNetAmount(movement);

  const details = [{ label: text.reference, value: movement.id }];
  if (orderNumber !== null) details.push({ label: text.receipt.order, value: String(orderNumber) });
  if (movement.return_id !== null) {
    details.push({ label: text.receipt.return, value: getReturnReference(movement.return_id) });
  }

  return {
    ...createBaseLayout(context, details),
    title: text.receipt.title,
    subtitle: text.receipt.formatNumber(entryNumber),
    keyFigures: [
      {
        label: parseCents(netAmount) < 0n ? text.receipt.debited : text.receipt.credited,
        value: formatAmount(getAbsoluteAmount(netAmount)),
      },
    ],
    table: {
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
    note: text.receipt.note,
  };
}
