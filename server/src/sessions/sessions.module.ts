import { Module } from "@nestjs/common";
import { IdentityLoader } from "./identity-loader.service.ts";
import { SessionsController } from "./sessions.controller.ts";
import { SessionsService } from "./sessions.service.ts";

@Module({
  controllers: [SessionsController],
  providers: [IdentityLoader, SessionsService],
  exports: [IdentityLoader, SessionsService],
})
export class SessionsModule {}
