import {
  type CheckReadInput,
  checkReadInputSchema,
  createPageSchema,
  type DocumentQuery,
  documentQuerySchema,
  getReturnReference,
  type IdParams,
  idParamsSchema,
  type KeptCopiesInput,
  keptCopiesInputSchema,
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
  Delete,
  Get,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
  type StreamableFile,
} from "@nestjs/common";
import {
  createPdfResponse,
  RespondsWith,
  RespondsWithNoContent,
  RespondsWithPdf,
  Scope,
  type VendorScope,
} from "../http/index.ts";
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

  @Delete(":id")
  @RespondsWithNoContent()
  deleteReturn(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.returnWrites.deleteReturn(scope, id);
  }

  @Put(":id/kept-copies")
  @RespondsWith(vendorReturnSchema)
  keepCopies(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: keptCopiesInputSchema }) body: KeptCopiesInput,
  ): Promise<VendorReturn> {
    return this.returnWrites.keepCopies(scope, id, body);
  }

  @Post(":id/read-check")
  @RespondsWithNoContent()
  markCheckRead(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: checkReadInputSchema }) body: CheckReadInput,
  ): Promise<void> {
    return this.returnWrites.markCheckRead(scope, id, body);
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
