import { getReturnReference, type MovementRecord } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { FileFormat } from "@/src/context/services";

/** PDF readers accept a header anywhere in this many leading bytes. */
const HEADER_SEARCH_LENGTH = 1024;
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

function hasPdfHeader(bytes: ArrayBuffer): boolean {
  const leadingBytes = new Uint8Array(bytes).subarray(0, HEADER_SEARCH_LENGTH);
  return String.fromCharCode(...leadingBytes).includes("%PDF-");
}

function hasByteOrderMark(bytes: ArrayBuffer): boolean {
  const byteValues = new Uint8Array(bytes);
  return UTF8_BYTE_ORDER_MARK.every((value, index) => byteValues[index] === value);
}

/** Each refuses a Wi-Fi login page in place of the file. */
export const FILE_SCHEMAS = {
  pdf: z.custom<ArrayBuffer>().refine(hasPdfHeader),
  csv: z.custom<ArrayBuffer>().refine(hasByteOrderMark),
};

export interface FileRequest {
  format: FileFormat;
  url: string;
  params?: Record<string, string>;
  fileName: string;
  /** The share sheet's title. */
  title: string;
}

export function createReceiptRequest(t: TFunction, { id, date }: MovementRecord): FileRequest {
  return {
    format: "pdf",
    url: `/movements/${id}/receipt`,
    fileName: `${t("account.receipt.fileName")}-${date}-${id.slice(0, 8)}.pdf`,
    title: t("account.receipt.title"),
  };
}

export function createMonthlySummaryRequest(t: TFunction, month: string): FileRequest {
  return {
    format: "pdf",
    url: "/movements/summary",
    params: { month },
    fileName: `${t("account.summary.fileName")}-${month}.pdf`,
    title: t("account.summary.title"),
  };
}

export function createAccountExportRequest(t: TFunction, month: string): FileRequest {
  return {
    format: "csv",
    url: "/movements/export",
    params: { month },
    fileName: `${t("account.export.fileName")}-${month}.csv`,
    title: t("account.export.title"),
  };
}

export function createPackingSlipRequest(t: TFunction, returnId: string): FileRequest {
  return {
    format: "pdf",
    url: `/returns/${returnId}/packing-slip`,
    fileName: `${t("returns.packingSlip.fileName")}-${getReturnReference(returnId)}.pdf`,
    title: t("returns.packingSlip.title"),
  };
}
