import type { PasskeyRequestOptions, PasskeyVerification, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { SignInLimiter, type SignInLimit } from "../auth/sign-in-limiter.service.ts";
import { PasskeyChallengeEntity } from "../database/entities/passkey-challenge.entity.ts";
import { PasskeyEntity } from "../database/entities/passkey.entity.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { CHALLENGE_LIFETIME, consumeChallenge, issueChallenge } from "./challenges.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";
import { RelyingParty } from "./relying-party.ts";

const CHALLENGES_PER_NETWORK: SignInLimit = {
  entity: PasskeyChallengeEntity,
  window: CHALLENGE_LIFETIME,
  maximum: 100,
  code: "too_many_requests",
  unit: "unused passkey challenges for each network",
};

/**
 * Ignores a passkey that was enrolled under an address that its vendor no longer has. The lock
 * keeps a passkey that is being deleted from opening a session.
 */
function lockValidPasskey(
  manager: EntityManager,
  credentialId: string,
): Promise<PasskeyEntity | null> {
  return manager
    .createQueryBuilder(PasskeyEntity, "passkey")
    .innerJoin("passkey.vendor", "vendor")
    .where({ credential_id: credentialId })
    .andWhere("normalize_email(vendor.auth_subject) = passkey.email")
    .setLock("pessimistic_write", undefined, ["passkey"])
    .getOne();
}

@Injectable()
export class PasskeySignInService {
  constructor(
    private readonly limiter: SignInLimiter,
    private readonly relyingParty: RelyingParty,
    private readonly sessions: SessionsService,
  ) {}

  async startSignIn(clientNetwork: string): Promise<PasskeyRequestOptions> {
    const owner = { client_network: clientNetwork };
    const challenge = await this.limiter.runTransaction(clientNetwork, async (manager) => {
      await this.limiter.enforceLimit(manager, CHALLENGES_PER_NETWORK, owner);
      return issueChallenge(manager, owner);
    });
    return this.relyingParty.buildRequestOptions(challenge);
  }

  async finishSignIn(
    { credential, device_name }: PasskeyVerification,
    clientNetwork: string,
  ): Promise<TokenGrant> {
    // In its own transaction, so that a rejected assertion also uses the challenge up.
    const challenge = await this.limiter.runTransaction(clientNetwork, (manager) =>
      consumeChallenge(manager, null, credential.response.clientDataJSON),
    );

    return this.limiter.runTransaction(clientNetwork, async (manager) => {
      const passkey = await lockValidPasskey(manager, credential.id);
      if (!passkey) throw new PasskeyRejectedError("The credential is not enrolled");

      const signatureCount = await this.relyingParty.verifyAssertion(credential, challenge, {
        id: passkey.credential_id,
        publicKey: new Uint8Array(passkey.public_key),
        counter: Number(passkey.signature_count),
      });
      await manager.update(PasskeyEntity, passkey.id, {
        signature_count: String(signatureCount),
        last_used_at: () => "now()",
      });
      const { token } = await this.sessions.createSession(manager, passkey.email, device_name);
      return { token };
    });
  }
}
