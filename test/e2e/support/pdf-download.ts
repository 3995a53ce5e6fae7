import { readFile } from "node:fs/promises";
import type { Locator } from "@playwright/test";
import { readPdfText } from "../../support/read-pdf.ts";

/** Taps `button` and reads the PDF that it shares. In a browser, sharing is a download. */
export async function downloadPdf(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  const bytes = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), text: await readPdfText(bytes) };
}
