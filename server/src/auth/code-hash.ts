import { randomInt, scrypt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@dawnstand/contract";

const HASH_BYTES = 32;
const SCRYPT_COST = 4096;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Uses a slow hash, because a fast one of six digits is reversed within a second. */
export function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, HASH_BYTES, { cost: SCRYPT_COST }, (error, codeHash) =>
      error ? reject(error) : resolve(codeHash),
    );
  });
}
