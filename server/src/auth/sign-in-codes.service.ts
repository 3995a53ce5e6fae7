import { randomBytes, timingSafeEqual } from "node:crypto";
import type { CodeRequest, CodeVerification, TokenGrant } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { SignInCodeEntity } from "../database/entities/sign-in-code.entity.ts";
import { WrongGuessEntity } from "../database/entities/wrong-guess.entity.ts";
import { deleteBatch, OlderThan } from "../database/index.ts";
import { RuleError } from "../http/index.ts";
import { Mailer } from "../mail/mailer.service.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { generateCode, hashCode } from "./code-hash.ts";
import { findCodeToTest, type SignInCaller } from "./find-code-to-test.ts";
import { SignInLimiter } from "./sign-in-limiter.service.ts";
import {
  CODES_PER_EMAIL_AND_NETWORK,
  CODES_PER_NETWORK,
  WRONG_GUESSES_PER_EMAIL,
  WRONG_GUESSES_PER_EMAIL_AND_NETWORK,
} from "./sign-in-limits.ts";
import { composeSignInMail } from "./sign-in-mail.ts";

const SALT_BYTES = 16;

/** Never reads `vendors` before a code is verified, so no answer reveals who is a vendor. */
@Injectable()
export class SignInCodesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly limiter: SignInLimiter,
    private readonly mailer: Mailer,
    private readonly sessions: SessionsService,
  ) {}

  async sendCode({ email, language }: CodeRequest, clientNetwork: string): Promise<void> {
    const code = generateCode();
    const codeId = await this.limiter.runTransaction(clientNetwork, (manager) =>
      this.storeCode(manager, { email, client_network: clientNetwork }, code),
    );
    try {
      await this.mailer.sendMail(email, composeSignInMail(language, code));
    } catch (error) {
      // A code that was not mailed must neither count toward a limit nor replace the previous one.
      await this.manager.delete(SignInCodeEntity, { id: codeId });
      throw error;
    }
  }

  async verifyCode(verification: CodeVerification, clientNetwork: string): Promise<TokenGrant> {
    const caller = { email: verification.email, client_network: clientNetwork };
    const token = await this.limiter.runTransaction(clientNetwork, async (manager) => {
      const storedCode = await this.matchCode(manager, caller, verification);
      return storedCode && this.redeemCode(manager, storedCode, verification);
    });
    // Thrown after the commit, so that the wrong guess stays counted.
    if (!token) throw new RuleError("wrong_code", { code: "wrong_code" });
    return { token };
  }

  /** Deletes a batch of the rows that no limit counts any more. Returns true when more may remain. */
  async deleteExpiredCodes(): Promise<boolean> {
    const isExpired = { created_at: OlderThan(WRONG_GUESSES_PER_EMAIL.window) };
    const hasMoreCodes = await deleteBatch(this.manager, SignInCodeEntity, isExpired);
    const hasMoreGuesses = await deleteBatch(this.manager, WrongGuessEntity, isExpired);
    return hasMoreCodes || hasMoreGuesses;
  }

  private async storeCode(
    manager: EntityManager,
    caller: SignInCaller,
    code: string,
  ): Promise<string> {
    const { client_network } = caller;
    await this.limiter.enforceLimit(manager, CODES_PER_NETWORK, { client_network });
    await this.limiter.enforceLimit(manager, CODES_PER_EMAIL_AND_NETWORK, caller);
    const salt = randomBytes(SALT_BYTES);
    const storedCode = manager.create(SignInCodeEntity, {
      ...caller,
      salt,
      code_hash: await hashCode(code, salt),
    });
    await manager.insert(SignInCodeEntity, storedCode);
    return storedCode.id;
  }

  /** Returns the stored code that equals `code`, or records a wrong guess and returns null. */
  private async matchCode(
    manager: EntityManager,
    caller: SignInCaller,
    { code, request_id }: CodeVerification,
  ): Promise<SignInCodeEntity | null> {
    await this.limiter.enforceLimit(manager, WRONG_GUESSES_PER_EMAIL_AND_NETWORK, caller);
    await this.limiter.enforceLimit(manager, WRONG_GUESSES_PER_EMAIL, { email: caller.email });
    const storedCode = await findCodeToTest(manager, caller, request_id);
    if (!storedCode) return null;

    const guessHash = await hashCode(code, storedCode.salt);
    if (timingSafeEqual(guessHash, storedCode.code_hash)) return storedCode;
    await manager.insert(WrongGuessEntity, { ...caller, code_id: storedCode.id });
    return null;
  }

  /** Returns a token. A repeated request gets one for the same session, or null if that has ended. */
  private async redeemCode(
    manager: EntityManager,
    storedCode: SignInCodeEntity,
    { email, device_name, request_id }: CodeVerification,
  ): Promise<string | null> {
    if (storedCode.session_id) return this.sessions.replaceToken(manager, storedCode.session_id);

    const session = await this.sessions.createSession(manager, email, device_name);
    await manager.update(SignInCodeEntity, storedCode.id, {
      used_at: () => "now()",
      request_id: request_id ?? null,
      session_id: session.id,
    });
    return session.token;
  }
}
