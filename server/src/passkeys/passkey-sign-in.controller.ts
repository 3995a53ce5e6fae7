import {
  passkeyRequestOptionsSchema,
  passkeyVerificationSchema,
  tokenGrantSchema,
  type PasskeyRequestOptions,
  type PasskeyVerification,
  type TokenGrant,
} from "@dawnstand/contract";
import { Body, Controller, Post } from "@nestjs/common";
import { AllowAnonymous } from "../http/access.ts";
import { ClientNetwork } from "../http/client-network.ts";
import { RespondsWith } from "../http/index.ts";
import { PasskeySignInService } from "./passkey-sign-in.service.ts";

@Controller("auth/passkey")
export class PasskeySignInController {
  constructor(private readonly passkeySignIn: PasskeySignInService) {}

  @Post("options")
  @AllowAnonymous()
  @RespondsWith(passkeyRequestOptionsSchema)
  startSignIn(@ClientNetwork() clientNetwork: string): Promise<PasskeyRequestOptions> {
    return this.passkeySignIn.startSignIn(clientNetwork);
  }

  @Post("verify")
  @AllowAnonymous()
  @RespondsWith(tokenGrantSchema)
  finishSignIn(
    @Body({ schema: passkeyVerificationSchema }) body: PasskeyVerification,
    @ClientNetwork() clientNetwork: string,
  ): Promise<TokenGrant> {
    return this.passkeySignIn.finishSignIn(body, clientNetwork);
  }
}
