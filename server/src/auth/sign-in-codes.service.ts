import { randomBytes, timingSafeEqual } from "node:crypto";
import type { CodeRequest, CodeVerification, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, IsNull, LessThan } from "typeorm";
import { SignInCodeEntity } from "../database/entities/sign-in-code.entity.ts";
import { deleteBatch, NewerThan, OlderThan } from "../database/index.ts";
import { RuleError } from "../http/index.ts";
import { Mailer } from "../mail/mailer.service.ts";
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

/** A new code replaces the address's earlier ones, which remain only for the limits to count. */
async function findValidCode(
  manager: EntityManager,
  email: string,
): Promise<SignInCodeEntity | null> {
  const newestCode = await manager.findOne(SignInCodeEntity, {
    select: { id: true },
    where: { email },
    order: { id: "DESC" },
  });
  if (!newestCode) return null;
  return manager.findOneBy(SignInCodeEntity, {
    id: newestCode.id,
    used_at: IsNull(),
    wrong_attempt_count: LessThan(MAX_WRONG_ATTEMPTS_PER_CODE),
    created_at: NewerThan(`${CODE_LIFETIME_MINUTES} minutes`),
  });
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
      await this.manager.delete(SignInCodeEntity, { id: codeId, wrong_attempt_count: 0 });
      throw error;
    }
  }

  async verifyCode({ email, code, device_name }: CodeVerification): Promise<TokenGrant> {
    const isAccepted = await this.consumeCode(email, code);
    if (!isAccepted) throw new RuleError("wrong_code", { code: "wrong_code" });
    return this.sessions.createSession(email, device_name);
  }

  /** Deletes a batch of the codes that no limit counts any more. Returns true when more may remain. */
  deleteExpiredCodes(): Promise<boolean> {
    return deleteBatch(this.manager, SignInCodeEntity, {
      created_at: OlderThan(WRONG_ATTEMPTS_PER_EMAIL.window),
    });
  }

  private async storeCode(email: string, code: string, clientAddress: string): Promise<string> {
    const salt = randomBytes(SALT_BYTES);
    const codeHash = await hashCode(code, salt);
    return this.manager.transaction(async (manager) => {
      const clientNetwork = await getClientNetwork(manager, clientAddress);
      await enforceSignInLimit(manager, CODES_PER_EMAIL, email);
      await enforceSignInLimit(manager, CODES_PER_CLIENT, clientNetwork);
      const stored = manager.create(SignInCodeEntity, {
        email,
        client_network: clientNetwork,
        salt,
        code_hash: codeHash,
      });
      await manager.insert(SignInCodeEntity, stored);
      return stored.id;
    });
  }

  /** Returns false instead of throwing, so that the count of a wrong attempt is committed. */
  private consumeCode(email: string, code: string): Promise<boolean> {
    return this.manager.transaction(async (manager) => {
      await enforceSignInLimit(manager, WRONG_ATTEMPTS_PER_EMAIL, email);
      const stored = await findValidCode(manager, email);
      if (!stored) return false;

      const isMatch = timingSafeEqual(await hashCode(code, stored.salt), stored.code_hash);
      if (isMatch) await manager.update(SignInCodeEntity, stored.id, { used_at: () => "now()" });
      else await manager.increment(SignInCodeEntity, { id: stored.id }, "wrong_attempt_count", 1);
      return isMatch;
    });
  }
}
