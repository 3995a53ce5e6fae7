import type {
  Page,
  PageQuery,
  Passkey,
  PasskeyCreationOptions,
  PasskeyEnrolment,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { PasskeyChallengeEntity } from "../database/entities/passkey-challenge.entity.ts";
import { PasskeyEntity } from "../database/entities/passkey.entity.ts";
import {
  deleteBatch,
  isUniqueViolation,
  loadPage,
  OlderThan,
  sortDescending,
  WriteTransactions,
} from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { CHALLENGE_LIFETIME, consumeChallenge, issueChallenge } from "./challenges.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";
import { RelyingParty } from "./relying-party.ts";

const NEWEST_FIRST = [
  sortDescending("passkey.created_at", "timestamptz"),
  sortDescending("passkey.id", "uuid"),
];

function getOwnerColumns(scope: VendorScope) {
  return { vendor_id: scope.vendorId, email: scope.email };
}

function mapPasskey(passkey: PasskeyEntity): Passkey {
  return {
    id: passkey.id,
    device_name: passkey.device_name,
    created_at: passkey.created_at.toISOString(),
    last_used_at: passkey.last_used_at?.toISOString() ?? null,
  };
}

@Injectable()
export class PasskeysService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly relyingParty: RelyingParty,
  ) {}

  async startEnrolment(scope: VendorScope): Promise<PasskeyCreationOptions> {
    const passkeys = await this.manager.findBy(PasskeyEntity, getOwnerColumns(scope));
    const credentialIds = passkeys.map((passkey) => passkey.credential_id);
    const challenge = await issueChallenge(this.manager, { session_id: scope.sessionId });
    return this.relyingParty.buildCreationOptions(scope, challenge, credentialIds);
  }

  finishEnrolment(
    scope: VendorScope,
    { credential, device_name }: PasskeyEnrolment,
  ): Promise<Passkey> {
    return this.writes.run(scope, async (manager) => {
      const { clientDataJSON } = credential.response;
      const challenge = await consumeChallenge(manager, scope.sessionId, clientDataJSON);
      const verified = await this.relyingParty.verifyAttestation(credential, challenge);
      const passkey = manager.create(PasskeyEntity, {
        ...getOwnerColumns(scope),
        credential_id: verified.id,
        public_key: Buffer.from(verified.publicKey),
        signature_count: String(verified.counter),
        device_name: device_name || null,
      });
      try {
        await manager.insert(PasskeyEntity, passkey);
      } catch (error) {
        if (!isUniqueViolation(error, "passkeys_unique_credential")) throw error;
        throw new PasskeyRejectedError("The credential is already enrolled");
      }
      return mapPasskey(passkey);
    });
  }

  listPasskeys(scope: VendorScope, pageQuery: PageQuery): Promise<Page<Passkey>> {
    const query = this.manager
      .createQueryBuilder(PasskeyEntity, "passkey")
      .where(getOwnerColumns(scope));
    return loadPage(query, NEWEST_FIRST, pageQuery, mapPasskey);
  }

  deletePasskey(scope: VendorScope, id: string): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      const { affected } = await manager.delete(PasskeyEntity, { ...getOwnerColumns(scope), id });
      if (!affected) throw new NotFoundError();
    });
  }

  /** Deletes one batch. Returns true when more may remain. */
  deleteExpiredChallenges(): Promise<boolean> {
    return deleteBatch(this.manager, PasskeyChallengeEntity, {
      created_at: OlderThan(CHALLENGE_LIFETIME),
    });
  }
}
