import type { FileSharer } from "@/src/context/services";

const MIME_TYPES = { pdf: "application/pdf", csv: "text/csv" };

const objectUrls: string[] = [];

/** A download stands in for the share sheet. */
export const files: FileSharer = {
  shareFile({ format, fileName, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: MIME_TYPES[format] }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
    return Promise.resolve();
  },
  deleteSavedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    return Promise.resolve();
  },
};
