import { randomBytes } from "node:crypto";
import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import { prepareStatement } from "../database/index.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;
export const CHALLENGE_EXPIRY_CUTOFF_SQL = `now() - interval '${CHALLENGE_LIFETIME_MS} milliseconds'`;

const deleteValidChallenge = prepareStatement(`
  DELETE FROM passkey_challenges
  WHERE challenge = $1 AND session_id IS NOT DISTINCT FROM $2
    AND created_at > ${CHALLENGE_EXPIRY_CUTOFF_SQL}
  RETURNING challenge`);

function readChallenge(clientDataJson: string): string {
  try {
    return z.base64url().parse(decodeClientDataJSON(clientDataJson).challenge);
  } catch {
    throw new PasskeyRejectedError("clientDataJSON holds no base64url challenge");
  }
}

/** `sessionId` is the enrolling session, or null for a sign-in. */
export async function issueChallenge(
  manager: EntityManager,
  sessionId: string | null,
): Promise<string> {
  const challenge = randomBytes(32).toString("base64url");
  await manager.query("INSERT INTO passkey_challenges (challenge, session_id) VALUES ($1, $2)", [
    challenge,
    sessionId,
  ]);
  return challenge;
}

/** Deletes and returns the challenge in `clientDataJson`, if it was issued to `sessionId`. */
export async function consumeChallenge(
  manager: EntityManager,
  sessionId: string | null,
  clientDataJson: string,
): Promise<string> {
  const challenge = readChallenge(clientDataJson);
  const deletedRows = await deleteValidChallenge(manager, [challenge, sessionId]);
  if (deletedRows.length === 0) {
    throw new PasskeyRejectedError("The challenge is unknown, used or expired");
  }
  return challenge;
}
