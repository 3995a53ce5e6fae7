import { extractText } from "unpdf";

/** Returns each page's text, with every kind of space as U+0020. */
export async function readPdfPages(bytes: ArrayBuffer | Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\p{Zs}+/gu, " "));
}

export async function readPdfText(bytes: ArrayBuffer | Uint8Array) {
  return (await readPdfPages(bytes)).join("\n");
}
