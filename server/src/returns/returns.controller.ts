import {
  createPageSchema,
  type DocumentQuery,
  documentQuerySchema,
  getReturnReference,
  type IdParams,
  idParamsSchema,
  type Page,
  type ReturnInput,
  returnInputSchema,
  type ReturnQuery,
  returnQuerySchema,
  type ReturnSummary,
  returnSummarySchema,
  type ReturnUpdate,
  returnUpdateSchema,
  type VendorReturn,
  vendorReturnSchema,
} from "@dawnstand/contract";
import {
  Body,
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
  type StreamableFile,
} from "@nestjs/common";
import { RespondsWith, RespondsWithPdf, Scope, type VendorScope } from "../http/index.ts";
import { createPdfResponse } from "../http/pdf-response.ts";
import { ReturnWritesService } from "./return-writes.service.ts";
import { ReturnsService } from "./returns.service.ts";

@Controller("returns")
export class ReturnsController {
  constructor(
    private readonly returns: ReturnsService,
    private readonly returnWrites: ReturnWritesService,
  ) {}

  @Get()
  @RespondsWith(createPageSchema(returnSummarySchema))
  listReturns(
    @Scope() scope: VendorScope,
    @Query({ schema: returnQuerySchema }) query: ReturnQuery,
  ): Promise<Page<ReturnSummary>> {
    return this.returns.listReturns(scope, query);
  }

  @Post()
  @RespondsWith(vendorReturnSchema, HttpStatus.CREATED)
  createReturn(
    @Scope() scope: VendorScope,
    @Body({ schema: returnInputSchema }) body: ReturnInput,
  ): Promise<VendorReturn> {
    return this.returnWrites.createReturn(scope, body);
  }

  @Get(":id")
  @RespondsWith(vendorReturnSchema)
  getReturn(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<VendorReturn> {
    return this.returns.getReturn(scope, id);
  }

  @Put(":id")
  @RespondsWith(vendorReturnSchema)
  updateReturn(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: returnUpdateSchema }) body: ReturnUpdate,
  ): Promise<VendorReturn> {
    return this.returnWrites.updateReturn(scope, id, body);
  }

  @Post(":id/submit")
  @RespondsWith(vendorReturnSchema)
  submitReturn(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<VendorReturn> {
    return this.returnWrites.updateReturn(scope, id, { submit: true });
  }

  @Get(":id/packing-slip")
  @RespondsWithPdf()
  async getPackingSlip(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: documentQuerySchema }) query: DocumentQuery,
  ): Promise<StreamableFile> {
    const bytes = await this.returns.getPackingSlip(scope, id, query);
    return createPdfResponse(bytes, `packing-slip-${getReturnReference(id)}`);
  }
}
