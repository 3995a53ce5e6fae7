import type { PasskeyRequestOptions, PasskeyVerification, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { PasskeyEntity } from "../database/entities/passkey.entity.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { consumeChallenge, issueChallenge } from "./challenges.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";
import { RelyingParty } from "./relying-party.ts";

@Injectable()
export class PasskeySignInService {
  constructor(
    private readonly manager: EntityManager,
    private readonly relyingParty: RelyingParty,
    private readonly sessions: SessionsService,
  ) {}

  async startSignIn(): Promise<PasskeyRequestOptions> {
    return this.relyingParty.buildRequestOptions(await issueChallenge(this.manager, null));
  }

  async finishSignIn({ credential, device_name }: PasskeyVerification): Promise<TokenGrant> {
    const challenge = await consumeChallenge(
      this.manager,
      null,
      credential.response.clientDataJSON,
    );
    const passkey = await this.findValidPasskey(credential.id);
    if (!passkey) throw new PasskeyRejectedError("The credential is not enrolled");

    const signatureCount = await this.relyingParty.verifyAssertion(credential, challenge, {
      id: passkey.credential_id,
      publicKey: new Uint8Array(passkey.public_key),
      counter: Number(passkey.signature_count),
    });
    await this.manager.update(PasskeyEntity, passkey.id, {
      signature_count: String(signatureCount),
      last_used_at: () => "now()",
    });
    return this.sessions.createSession(passkey.email, device_name);
  }

  /** Ignores a passkey that was enrolled under an address that its vendor no longer has. */
  private findValidPasskey(credentialId: string): Promise<PasskeyEntity | null> {
    return this.manager
      .createQueryBuilder(PasskeyEntity, "passkey")
      .innerJoin("passkey.vendor", "vendor")
      .where({ credential_id: credentialId })
      .andWhere("normalize_email(vendor.auth_subject) = passkey.email")
      .getOne();
  }
}
