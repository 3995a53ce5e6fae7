import {
  accountOverviewSchema,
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
  createCsvResponse,
  createPdfResponse,
  RespondsWith,
  RespondsWithCsv,
  RespondsWithJsonText,
  RespondsWithPdf,
  Scope,
  type VendorScope,
} from "../http/index.ts";
import { AccountDocumentsService } from "./account-documents.service.ts";
import { AccountExportService } from "./account-export.service.ts";
import { MovementsService } from "./movements.service.ts";

@Controller("movements")
export class MovementsController {
  constructor(
    private readonly movements: MovementsService,
    private readonly documents: AccountDocumentsService,
    private readonly accountExport: AccountExportService,
  ) {}

  @Get()
  @RespondsWithJsonText(movementPageSchema)
  listMovements(
    @Scope() scope: VendorScope,
    @Query({ schema: movementQuerySchema }) query: MovementQuery,
  ): Promise<string> {
    return this.movements.getMovementPageJson(scope, query);
  }

  @Get("overview")
  @RespondsWith(accountOverviewSchema)
  getOverview(@Scope() scope: VendorScope) {
    return this.movements.getOverview(scope);
  }

  @Get("export")
  @RespondsWithCsv()
  async exportMonth(
    @Scope() scope: VendorScope,
    @Query({ schema: monthlySummaryQuerySchema }) query: MonthlySummaryQuery,
  ): Promise<StreamableFile> {
    return createCsvResponse(
      await this.accountExport.exportMonth(scope, query),
      `account-${query.month}`,
    );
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
