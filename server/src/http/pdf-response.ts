import { StreamableFile } from "@nestjs/common";

/** `baseName` goes into a header, so it must hold only validated ids and dates, never free text. */
export function createPdfResponse(bytes: Uint8Array, baseName: string): StreamableFile {
  return new StreamableFile(bytes, {
    type: "application/pdf",
    disposition: `attachment; filename="${baseName}.pdf"`,
  });
}
