import {
  codeRequestSchema,
  codeVerificationSchema,
  tokenGrantSchema,
  type CodeRequest,
  type CodeVerification,
  type TokenGrant,
} from "@dawnstand/contract";
import { Body, Controller, Delete, HttpStatus, Post } from "@nestjs/common";
import { AllowAnonymous, AllowAnyToken } from "../http/access.ts";
import { ClientNetwork } from "../http/client-network.ts";
import { CurrentIdentity, type Identity } from "../http/identity.ts";
import { RespondsWith, RespondsWithNoContent } from "../http/index.ts";
import { SessionsService } from "../sessions/sessions.service.ts";
import { SignInCodesService } from "./sign-in-codes.service.ts";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post("code")
  @AllowAnonymous()
  @RespondsWithNoContent(HttpStatus.ACCEPTED)
  sendCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @ClientNetwork() clientNetwork: string,
  ): Promise<void> {
    return this.codes.sendCode(body, clientNetwork);
  }

  @Post("verify")
  @AllowAnonymous()
  @RespondsWith(tokenGrantSchema)
  verifyCode(
    @Body({ schema: codeVerificationSchema }) body: CodeVerification,
    @ClientNetwork() clientNetwork: string,
  ): Promise<TokenGrant> {
    return this.codes.verifyCode(body, clientNetwork);
  }

  @Delete("session")
  @AllowAnyToken()
  @RespondsWithNoContent()
  signOut(@CurrentIdentity() identity: Identity): Promise<void> {
    return this.sessions.signOut(identity.sessionId);
  }
}
