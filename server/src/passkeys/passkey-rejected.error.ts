import { HttpStatus } from "@nestjs/common";
import { HttpError } from "../http/index.ts";

export class PasskeyRejectedError extends HttpError {
  constructor(reason: string) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, "passkey_rejected", `${reason}.`);
  }

  /** Keeps the verifier's message, which shows an operator a mismatched origin or domain. */
  static from(error: unknown): PasskeyRejectedError {
    return new PasskeyRejectedError(error instanceof Error ? error.message : String(error));
  }
}
