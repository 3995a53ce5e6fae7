import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { MailModule } from "../mail/mail.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { AuthController } from "./auth.controller.ts";
import { AuthGuard } from "./auth.guard.ts";
import { RequestLimiter } from "./request-limiter.ts";
import { SignInCodesService } from "./sign-in-codes.service.ts";
import { SignInLimiter } from "./sign-in-limiter.service.ts";

@Module({
  imports: [MailModule, SessionsModule],
  controllers: [AuthController],
  providers: [
    SignInCodesService,
    SignInLimiter,
    RequestLimiter,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SignInCodesService, SignInLimiter],
})
export class AuthModule {}
