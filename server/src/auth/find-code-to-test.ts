import type { EntityManager } from "typeorm";
import { SignInCodeEntity } from "../database/entities/sign-in-code.entity.ts";
import { WrongGuessEntity } from "../database/entities/wrong-guess.entity.ts";
import { NewerThan } from "../database/index.ts";
import { CODE_LIFETIME_MINUTES, MAX_WRONG_GUESSES_PER_CODE_AND_NETWORK } from "./sign-in-limits.ts";

export interface SignInCaller {
  email: string;
  client_network: string;
}

/**
 * Returns the one code that a guess tests: the newest that the caller's network asked for, or else
 * the address's newest. Another network can therefore neither replace a code nor exhaust it.
 */
export async function findCodeToTest(
  manager: EntityManager,
  caller: SignInCaller,
  requestId: string | undefined,
): Promise<SignInCodeEntity | null> {
  for (const filter of [caller, { email: caller.email }]) {
    const code = await manager.findOne(SignInCodeEntity, {
      where: { ...filter, created_at: NewerThan(`${CODE_LIFETIME_MINUTES} minutes`) },
      order: { id: "DESC" },
    });
    if (!code || (code.used_at && code.request_id !== requestId)) continue;
    const guessCount = await manager.countBy(WrongGuessEntity, { ...caller, code_id: code.id });
    if (guessCount < MAX_WRONG_GUESSES_PER_CODE_AND_NETWORK) return code;
  }
  return null;
}
