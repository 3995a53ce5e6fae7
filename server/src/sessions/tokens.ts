import { hash, randomBytes } from "node:crypto";

/** SQL for the oldest `last_used_at` of a valid token. */
export const TOKEN_EXPIRY_CUTOFF_SQL = "now() - interval '30 days'";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}
