import { getReturnReference, type MovementRecord } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { z } from "zod";

/** PDF readers accept a header anywhere in this many leading bytes. */
const HEADER_SEARCH_LENGTH = 1024;

function hasPdfHeader(bytes: ArrayBuffer): boolean {
  const leadingBytes = new Uint8Array(bytes).subarray(0, HEADER_SEARCH_LENGTH);
  return String.fromCharCode(...leadingBytes).includes("%PDF-");
}

export const pdfSchema = z.custom<ArrayBuffer>().refine(hasPdfHeader);

export interface PdfRequest {
  url: string;
  params?: Record<string, string>;
  fileName: string;
  /** The share sheet's title. */
  title: string;
}

export function createReceiptRequest(t: TFunction, { id, date }: MovementRecord): PdfRequest {
  return {
    url: `/movements/${id}/receipt`,
    fileName: `${t("account.receipt.fileName")}-${date}-${id.slice(0, 8)}.pdf`,
    title: t("account.receipt.title"),
  };
}

export function createMonthlySummaryRequest(t: TFunction, month: string): PdfRequest {
  return {
    url: "/movements/summary",
    params: { month },
    fileName: `${t("account.summary.fileName")}-${month}.pdf`,
    title: t("account.summary.title"),
  };
}

export function createPackingSlipRequest(t: TFunction, returnId: string): PdfRequest {
  return {
    url: `/returns/${returnId}/packing-slip`,
    fileName: `${t("returns.packingSlip.fileName")}-${getReturnReference(returnId)}.pdf`,
    title: t("returns.packingSlip.title"),
  };
}
