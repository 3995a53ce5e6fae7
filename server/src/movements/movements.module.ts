import { Module } from "@nestjs/common";
import { EarningsModule } from "../earnings/earnings.module.ts";
import { PdfModule } from "../pdf/pdf.module.ts";
import { AccountDocumentsService } from "./account-documents.service.ts";
import { AccountExportService } from "./account-export.service.ts";
import { MovementsController } from "./movements.controller.ts";
import { MovementsService } from "./movements.service.ts";

@Module({
  imports: [EarningsModule, PdfModule],
  controllers: [MovementsController],
  providers: [MovementsService, AccountDocumentsService, AccountExportService],
  exports: [MovementsService],
})
export class MovementsModule {}
