import type { Page, PageQuery, Session, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Equal, IsNull, Or, Raw, type FindOptionsWhere } from "typeorm";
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

@Injectable()
export class SessionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  /** Issues a token to someone who has proved that `email` is theirs. */
  async createSession(email: string, deviceName: string | undefined): Promise<TokenGrant> {
    const vendor = await this.manager.findOneBy(VendorEntity, {
      auth_subject: Raw((column) => `normalize_email(${column}) = :email`, { email }),
    });
    const token = generateToken();
    await this.manager.insert(SessionEntity, {
      token_hash: hashToken(token),
      email,
      vendor_id: vendor?.id ?? null,
      device_name: deviceName || null,
    });
    return { token };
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
    return this.writes.run(scope, async (manager) => {
      const { affected } = await manager.delete(SessionEntity, { ...buildOwnerFilter(scope), id });
      if (!affected) throw new NotFoundError();
    });
  }

  /** Deletes one batch. Returns true when more may remain. */
  deleteExpiredSessions(): Promise<boolean> {
    return deleteBatch(this.manager, SessionEntity, {
      last_used_at: OlderThan(TOKEN_IDLE_TIMEOUT),
    });
  }
}
