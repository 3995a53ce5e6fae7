import {
  type DocumentQuery,
  documentQuerySchema,
  type IdParams,
  idParamsSchema,
  type MonthlySummaryQuery,
  monthlySummaryQuerySchema,
  movementPageSchema,
  type MovementQuery,
  movementQuerySchema,
} from "@dawnstand/contract";
import { Controller, Get, Param, Query, type StreamableFile } from "@nestjs/common";
import {
  createPdfResponse,
  RespondsWithJsonText,
  RespondsWithPdf,
  Scope,
  type VendorScope,
} from "../http/index.ts";
import { AccountDocumentsService } from "./account-documents.service.ts";
import { MovementsService } from "./movements.service.ts";

@Controller("movements")
export class MovementsController {
  constructor(
    private readonly movements: MovementsService,
    private readonly documents: AccountDocumentsService,
  ) {}

  @Get()
  @RespondsWithJsonText(movementPageSchema)
  listMovements(
    @Scope() scope: VendorScope,
    @Query({ schema: movementQuerySchema }) query: MovementQuery,
  ): Promise<string> {
    return this.movements.getMovementPageJson(scope, query);
  }

  @Get("summary")
  @RespondsWithPdf()
  async getMonthlySummary(
    @Scope() scope: VendorScope,
    @Query({ schema: monthlySummaryQuerySchema }) query: MonthlySummaryQuery,
  ): Promise<StreamableFile> {
    const bytes = await this.documents.getMonthlySummary(scope, query);
    return createPdfResponse(bytes, `summary-${query.month}`);
  }

  @Get(":id/receipt")
  @RespondsWithPdf()
  async getReceipt(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: documentQuerySchema }) query: DocumentQuery,
  ): Promise<StreamableFile> {
    return createPdfResponse(await this.documents.getReceipt(scope, id, query), `receipt-${id}`);
  }
}
