import { StreamableFile } from "@nestjs/common";

/** `fileName` goes into a header, so it must hold only validated ids and dates, never free text. */
function createAttachment(bytes: Uint8Array, type: string, fileName: string): StreamableFile {
  return new StreamableFile(bytes, { type, disposition: `attachment; filename="${fileName}"` });
}

export function createPdfResponse(bytes: Uint8Array, baseName: string): StreamableFile {
  return createAttachment(bytes, "application/pdf", `${baseName}.pdf`);
}

export function createCsvResponse(text: string, baseName: string): StreamableFile {
  return createAttachment(Buffer.from(text), "text/csv; charset=utf-8", `${baseName}.csv`);
}
