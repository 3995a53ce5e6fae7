import {
  createPageSchema,
  type IdParams,
  idParamsSchema,
  type Page,
  type ReturnForm,
  type ReturnFormDetail,
  returnFormDetailSchema,
  type ReturnFormListQuery,
  returnFormListQuerySchema,
  type ReturnFormQuery,
  returnFormQuerySchema,
  returnFormSchema,
} from "@dawnstand/contract";
import { Controller, Get, Param, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { ReturnFormsService } from "./return-forms.service.ts";

@Controller("return-forms")
export class ReturnFormsController {
  constructor(private readonly forms: ReturnFormsService) {}

  @Get()
  @RespondsWith(createPageSchema(returnFormSchema))
  listReturnForms(
    @Scope() scope: VendorScope,
    @Query({ schema: returnFormListQuerySchema }) query: ReturnFormListQuery,
  ): Promise<Page<ReturnForm>> {
    return this.forms.listForms(scope, query);
  }

  @Get(":id")
  @RespondsWith(returnFormDetailSchema)
  getReturnForm(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: returnFormQuerySchema }) query: ReturnFormQuery,
  ): Promise<ReturnFormDetail> {
    return this.forms.getForm(scope, id, query);
  }
}
