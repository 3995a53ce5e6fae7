import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "@/src/device/files";

/** Shares a document and returns the file that reached the share sheet. */
async function shareReceipt(byteValues: number[]) {
  const bytes = new Uint8Array(byteValues).buffer;
  await files.shareFile({ format: "pdf", fileName: "receipt.pdf", title: "Receipt", bytes });
  return new File(shareAsync.mock.lastCall[0]);
}

test("opens the share sheet with the type that each platform reads", async () => {
  await shareReceipt([1]);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/receipt\.pdf$/), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: "Receipt",
  });
});

test("shares a CSV file as one", async () => {
  await files.shareFile({
    format: "csv",
    fileName: "account.csv",
    title: "Account",
    bytes: new ArrayBuffer(1),
  });

  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

test("replaces an earlier file of the same name", async () => {
  await shareReceipt([1, 2, 3]);

  const file = await shareReceipt([255, 0]);

  expect([...file.bytesSync()]).toEqual([255, 0]);
});

test("rejects when the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed now."));

  await expect(shareReceipt([1])).rejects.toThrow("Another share request");
});

test("deletes the saved files", async () => {
  const file = await shareReceipt([1]);
  expect(file.exists).toBe(true);

  await files.deleteSavedFiles();

  expect(file.exists).toBe(false);
});

test("deleting resolves when nothing is saved", async () => {
  await files.deleteSavedFiles();

  await expect(files.deleteSavedFiles()).resolves.toBeUndefined();
});
