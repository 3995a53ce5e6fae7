import { randomBytes } from "node:crypto";
import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import { IsNull, type EntityManager } from "typeorm";
import { z } from "zod";
import { PasskeyChallengeEntity } from "../database/entities/passkey-challenge.entity.ts";
import { NewerThan } from "../database/index.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;
export const CHALLENGE_LIFETIME = `${CHALLENGE_LIFETIME_MS} milliseconds` as const;

const clientDataSchema = z.object({ challenge: z.base64url() });

function readChallenge(clientDataJson: string): string {
  try {
    return clientDataSchema.parse(decodeClientDataJSON(clientDataJson)).challenge;
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    throw new PasskeyRejectedError("clientDataJSON holds no base64url challenge");
  }
}

/** `owner` is the enrolling session, or the network that signs in. */
export async function issueChallenge(
  manager: EntityManager,
  owner: { session_id: string } | { client_network: string },
): Promise<string> {
  const challenge = randomBytes(32).toString("base64url");
  await manager.insert(PasskeyChallengeEntity, { challenge, ...owner });
  return challenge;
}

/** Deletes and returns the challenge in `clientDataJson`, if it was issued to `sessionId`. */
export async function consumeChallenge(
  manager: EntityManager,
  sessionId: string | null,
  clientDataJson: string,
): Promise<string> {
  const challenge = readChallenge(clientDataJson);
  const { affected } = await manager.delete(PasskeyChallengeEntity, {
    challenge,
    session_id: sessionId ?? IsNull(),
    created_at: NewerThan(CHALLENGE_LIFETIME),
  });
  if (!affected) {
    throw new PasskeyRejectedError("The challenge is unknown, used or expired");
  }
  return challenge;
}
