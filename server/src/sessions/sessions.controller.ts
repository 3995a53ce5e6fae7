import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  sessionSchema,
  type IdParams,
  type Page,
  type PageQuery,
  type Session,
} from "@dawnstand/contract";
import { Controller, Delete, Get, Param, Post, Query } from "@nestjs/common";
import { RespondsWith, RespondsWithNoContent, Scope, type VendorScope } from "../http/index.ts";
import { SessionsService } from "./sessions.service.ts";

@Controller("sessions")
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Get()
  @RespondsWith(createPageSchema(sessionSchema))
  listSessions(
    @Scope() scope: VendorScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Session>> {
    return this.sessions.listSessions(scope, query);
  }

  @Delete(":id")
  @RespondsWithNoContent()
  revokeSession(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.sessions.revokeSession(scope, id);
  }

  @Post(":id/lost")
  @RespondsWithNoContent()
  revokeLostPhone(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.sessions.revokeLostPhone(scope, id);
  }
}
