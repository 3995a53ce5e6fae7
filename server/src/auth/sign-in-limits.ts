import { SignInCodeEntity } from "../database/entities/sign-in-code.entity.ts";
import { WrongGuessEntity } from "../database/entities/wrong-guess.entity.ts";
import type { SignInLimit } from "./sign-in-limiter.service.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_GUESSES_PER_CODE_AND_NETWORK = 5;

export const CODES_PER_EMAIL_AND_NETWORK: SignInLimit = {
  entity: SignInCodeEntity,
  window: "1 hour",
  maximum: 5,
  code: "too_many_codes",
  unit: "codes an hour for each e-mail address and network",
};

export const CODES_PER_NETWORK: SignInLimit = {
  ...CODES_PER_EMAIL_AND_NETWORK,
  maximum: 60,
  unit: "codes an hour for each network",
};

export const WRONG_GUESSES_PER_EMAIL_AND_NETWORK: SignInLimit = {
  entity: WrongGuessEntity,
  window: "24 hours",
  maximum: 20,
  code: "too_many_attempts",
  unit: "wrong codes a day for each e-mail address and network",
};

export const WRONG_GUESSES_PER_EMAIL: SignInLimit = {
  ...WRONG_GUESSES_PER_EMAIL_AND_NETWORK,
  maximum: 100,
  unit: "wrong codes a day for each e-mail address",
};
