import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module.ts";
import { PasskeysModule } from "../passkeys/passkeys.module.ts";
import { SessionsModule } from "../sessions/sessions.module.ts";
import { CleanupJob } from "./cleanup.job.ts";

@Module({ imports: [AuthModule, PasskeysModule, SessionsModule], providers: [CleanupJob] })
export class CleanupModule {}
