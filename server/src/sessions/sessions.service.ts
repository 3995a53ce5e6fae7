import type { Page, PageQuery, Session, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Equal, IsNull, Or, type FindOptionsWhere } from "typeorm";
import { SessionEntity } from "../database/entities/session.entity.ts";
import { loadNewestFirst, WriteTransactions } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { generateToken, hashToken, TOKEN_EXPIRY_CUTOFF_SQL } from "./tokens.ts";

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
    const token = generateToken();
    await this.manager.query(
      `INSERT INTO sessions (token_hash, email, vendor_id, device_name)
       VALUES ($1, $2, (SELECT id FROM vendors WHERE normalize_email(auth_subject) = $2), $3)`,
      [hashToken(token), email, deviceName || null],
    );
    return { token };
  }

  async signOut(sessionId: string): Promise<void> {
    await this.manager.delete(SessionEntity, { id: sessionId });
  }

  listSessions(scope: VendorScope, pageQuery: PageQuery): Promise<Page<Session>> {
    const query = this.manager
      .createQueryBuilder(SessionEntity, "session")
      .where(buildOwnerFilter(scope))
      .andWhere(`session.last_used_at > ${TOKEN_EXPIRY_CUTOFF_SQL}`);
    return loadNewestFirst(query, "created_at", pageQuery, (session) => ({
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
}
