import type { Page, PageQuery, Session } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Equal, IsNull, Or, Raw, type FindOptionsWhere } from "typeorm";
import { PasskeyChallengeEntity } from "../database/entities/passkey-challenge.entity.ts";
import { PasskeyEntity } from "../database/entities/passkey.entity.ts";
import { SessionEntity } from "../database/entities/session.entity.ts";
import { VendorEntity } from "../database/entities/vendor.entity.ts";
import {
  deleteBatch,
  loadPage,
  NewerThan,
  OlderThan,
  sortDescending,
  WriteTransactions,
} from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { generateToken, hashToken, TOKEN_IDLE_TIMEOUT } from "./tokens.ts";

const NEWEST_FIRST = [
  sortDescending("session.created_at", "timestamptz"),
  sortDescending("session.id", "uuid"),
];

function buildOwnerFilter(scope: VendorScope): FindOptionsWhere<SessionEntity> {
  return { email: scope.email, vendor_id: Or(Equal(scope.vendorId), IsNull()) };
}

async function deleteOwnSession(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<void> {
  const { affected } = await manager.delete(SessionEntity, { ...buildOwnerFilter(scope), id });
  if (!affected) throw new NotFoundError();
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  /** Issues a token to someone who has proved that `email` is theirs. */
  async createSession(
    manager: EntityManager,
    email: string,
    deviceName: string | undefined,
  ): Promise<{ id: string; token: string }> {
    const vendor = await manager.findOneBy(VendorEntity, {
      auth_subject: Raw((column) => `normalize_email(${column}) = :email`, { email }),
    });
    const token = generateToken();
    const session = manager.create(SessionEntity, {
      token_hash: hashToken(token),
      email,
      vendor_id: vendor?.id ?? null,
      device_name: deviceName || null,
    });
    await manager.insert(SessionEntity, session);
    return { id: session.id, token };
  }

  /** Returns the session's new token, or null if the session has ended. */
  async replaceToken(manager: EntityManager, sessionId: string): Promise<string | null> {
    const token = generateToken();
    const { affected } = await manager.update(SessionEntity, sessionId, {
      token_hash: hashToken(token),
    });
    return affected ? token : null;
  }

  async signOut(sessionId: string): Promise<void> {
    await this.manager.delete(SessionEntity, { id: sessionId });
  }

  listSessions(scope: VendorScope, pageQuery: PageQuery): Promise<Page<Session>> {
    const query = this.manager
      .createQueryBuilder(SessionEntity, "session")
      .where({ ...buildOwnerFilter(scope), last_used_at: NewerThan(TOKEN_IDLE_TIMEOUT) });
    return loadPage(query, NEWEST_FIRST, pageQuery, (session) => ({
      id: session.id,
      device_name: session.device_name,
      created_at: session.created_at.toISOString(),
      last_used_at: session.last_used_at.toISOString(),
      current: session.id === scope.sessionId,
    }));
  }

  revokeSession(scope: VendorScope, id: string): Promise<void> {
    return this.writes.run(scope, (manager) => deleteOwnSession(manager, scope, id));
  }

  /** Passkeys sync between phones, so the lost one may hold any of the vendor's. */
  revokeLostPhone(scope: VendorScope, id: string): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      await deleteOwnSession(manager, scope, id);
      // Stops an enrolment that has already passed the guard.
      await manager.delete(PasskeyChallengeEntity, { session_id: id });
      await manager.delete(PasskeyEntity, { vendor_id: scope.vendorId });
    });
  }

  /** Deletes one batch. Returns true when more may remain. */
  deleteExpiredSessions(): Promise<boolean> {
    return deleteBatch(this.manager, SessionEntity, {
      last_used_at: OlderThan(TOKEN_IDLE_TIMEOUT),
    });
  }
}
