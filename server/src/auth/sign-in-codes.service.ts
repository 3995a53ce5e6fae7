import { randomBytes, timingSafeEqual } from "node:crypto";
import type { CodeRequest, CodeVerification, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { RuleError } from "../http/index.ts";
import { Mailer } from "../mail/mailer.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { generateCode, hashCode } from "./code-hash.ts";
import { composeSignInMail } from "./sign-in-mail.ts";
import {
  CODE_LIFETIME_MINUTES,
  CODES_PER_CLIENT,
  CODES_PER_EMAIL,
  enforceSignInLimit,
  getClientNetwork,
  MAX_WRONG_ATTEMPTS_PER_CODE,
  WRONG_ATTEMPTS_PER_EMAIL,
} from "./sign-in-limits.ts";

const SALT_BYTES = 16;

// A new code replaces the address's earlier ones, which remain only for the limits to count.
const SELECT_VALID_CODE_SQL = `
  SELECT id, salt, code_hash FROM sign_in_codes
  WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1)
    AND used_at IS NULL
    AND wrong_attempt_count < ${MAX_WRONG_ATTEMPTS_PER_CODE}
    AND created_at > now() - interval '${CODE_LIFETIME_MINUTES} minutes'`;

interface StoredCode {
  id: string;
  salt: Buffer;
  code_hash: Buffer;
}

/** Never reads `vendors` before a code is verified, so no answer reveals who is a vendor. */
@Injectable()
export class SignInCodesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly mailer: Mailer,
    private readonly sessions: SessionsService,
  ) {}

  async sendCode({ email, language }: CodeRequest, clientAddress: string): Promise<void> {
    const code = generateCode();
    const codeId = await this.storeCode(email, code, clientAddress);
    try {
      await this.mailer.sendMail(email, composeSignInMail(language, code));
    } catch (error) {
      // A mail outage must not use up the hourly codes. A code with attempts stays to count them.
      await this.manager.query(
        "DELETE FROM sign_in_codes WHERE id = $1 AND wrong_attempt_count = 0",
        [codeId],
      );
      throw error;
    }
  }

  async verifyCode({ email, code, device_name }: CodeVerification): Promise<TokenGrant> {
    const isAccepted = await this.consumeCode(email, code);
    if (!isAccepted) throw new RuleError("wrong_code", { code: "wrong_code" });
    return this.sessions.createSession(email, device_name);
  }

  private async storeCode(email: string, code: string, clientAddress: string): Promise<string> {
    const salt = randomBytes(SALT_BYTES);
    const codeHash = await hashCode(code, salt);
    return this.manager.transaction(async (manager) => {
      const clientNetwork = await getClientNetwork(manager, clientAddress);
      await enforceSignInLimit(manager, CODES_PER_EMAIL, email);
      await enforceSignInLimit(manager, CODES_PER_CLIENT, clientNetwork);
      const [{ id }] = await manager.query<[{ id: string }]>(
        `INSERT INTO sign_in_codes (email, client_network, salt, code_hash)
         VALUES ($1, $2, $3, $4) RETURNING id`,
        [email, clientNetwork, salt, codeHash],
      );
      return id;
    });
  }

  /** Returns false instead of throwing, so that the count of a wrong attempt is committed. */
  private consumeCode(email: string, code: string): Promise<boolean> {
    return this.manager.transaction(async (manager) => {
      await enforceSignInLimit(manager, WRONG_ATTEMPTS_PER_EMAIL, email);
      const [stored] = await manager.query<StoredCode[]>(SELECT_VALID_CODE_SQL, [email]);
      if (!stored) return false;

      const isMatch = timingSafeEqual(await hashCode(code, stored.salt), stored.code_hash);
      await manager.query(
        isMatch
          ? "UPDATE sign_in_codes SET used_at = now() WHERE id = $1"
          : "UPDATE sign_in_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE id = $1",
        [stored.id],
      );
      return isMatch;
    });
  }
}
