import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { AppAssociationController } from "./app-association.controller.ts";
import { PasskeySignInController } from "./passkey-sign-in.controller.ts";
import { PasskeySignInService } from "./passkey-sign-in.service.ts";
import { PasskeysController } from "./passkeys.controller.ts";
import { PasskeysService } from "./passkeys.service.ts";
import { RelyingParty } from "./relying-party.ts";

@Module({
  imports: [AuthModule, SessionsModule],
  controllers: [PasskeysController, PasskeySignInController, AppAssociationController],
  providers: [PasskeysService, PasskeySignInService, RelyingParty],
  exports: [PasskeysService],
})
export class PasskeysModule {}
