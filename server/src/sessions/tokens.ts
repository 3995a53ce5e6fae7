import { hash, randomBytes } from "node:crypto";
import { SESSION_IDLE_DAYS } from "@dawnstand/contract";

/** A token expires this long after its session's `last_used_at`. */
export const TOKEN_IDLE_TIMEOUT = `${SESSION_IDLE_DAYS} days` as const;

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}
