import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharer } from "@/src/context/services";

/** Android reads `mimeType`, and iOS `UTI`. */
const SHARE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

/** In the cache directory, which neither platform backs up. */
function getDocumentDirectory(): Directory {
  return new Directory(Paths.cache, "documents");
}

export const files: FileSharer = {
  async shareFile({ format, fileName, title, bytes }) {
    const file = new File(getDocumentDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    // The file is kept: on Android the receiving app may read it after `shareAsync` resolves.
    await shareAsync(file.uri, { ...SHARE_TYPES[format], dialogTitle: title });
  },
  deleteSavedFiles() {
    // The executor turns an exception of the synchronous file API into a rejection.
    return new Promise((resolve) => {
      const directory = getDocumentDirectory();
      if (directory.exists) directory.delete();
      resolve();
    });
  },
};
