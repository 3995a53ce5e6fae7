import { readFile, realpath } from "node:fs/promises";
import { join, resolve, sep } from "node:path";
import { HttpStatus } from "@nestjs/common";
import { HttpError } from "../http/errors.ts";

class ReceiptUnavailableError extends HttpError {
  constructor(reason: string, cause?: unknown) {
    const message = `The stored receipt is unavailable: ${reason}.`;
    super(HttpStatus.UNPROCESSABLE_ENTITY, "receipt_unavailable", message);
    this.cause = cause;
  }
}

/** The error filter logs `cause`. */
function rejectUnreadableFile(cause?: unknown): never {
  throw new ReceiptUnavailableError(
    "receipt_path is not a readable file inside RECEIPTS_DIR",
    cause,
  );
}

/** Reads the back office's own receipt. Symbolic links are resolved before the path is confined. */
export async function readStoredReceipt(
  receiptsDirectory: string | null,
  receiptPath: string,
): Promise<Uint8Array> {
  if (receiptsDirectory === null) throw new ReceiptUnavailableError("RECEIPTS_DIR is not set");
  const [directoryPath, filePath] = await Promise.all([
    realpath(receiptsDirectory),
    realpath(resolve(receiptsDirectory, receiptPath)),
  ]).catch(rejectUnreadableFile);
  if (!filePath.startsWith(join(directoryPath, sep))) rejectUnreadableFile();
  return readFile(filePath).catch(rejectUnreadableFile);
}
