import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  passkeyCreationOptionsSchema,
  passkeyEnrolmentSchema,
  passkeySchema,
  type IdParams,
  type Page,
  type PageQuery,
  type Passkey,
  type PasskeyCreationOptions,
  type PasskeyEnrolment,
} from "@dawnstand/contract";
import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Query } from "@nestjs/common";
import { RespondsWith, RespondsWithNoContent, Scope, type VendorScope } from "../http/index.ts";
import { PasskeysService } from "./passkeys.service.ts";

@Controller("passkeys")
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @RespondsWith(createPageSchema(passkeySchema))
  listPasskeys(
    @Scope() scope: VendorScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Passkey>> {
    return this.passkeys.listPasskeys(scope, query);
  }

  @Post("options")
  @RespondsWith(passkeyCreationOptionsSchema)
  startEnrolment(@Scope() scope: VendorScope): Promise<PasskeyCreationOptions> {
    return this.passkeys.startEnrolment(scope);
  }

  @Post()
  @RespondsWith(passkeySchema, HttpStatus.CREATED)
  finishEnrolment(
    @Scope() scope: VendorScope,
    @Body({ schema: passkeyEnrolmentSchema }) body: PasskeyEnrolment,
  ): Promise<Passkey> {
    return this.passkeys.finishEnrolment(scope, body);
  }

  @Delete(":id")
  @RespondsWithNoContent()
  deletePasskey(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.passkeys.deletePasskey(scope, id);
  }
}
