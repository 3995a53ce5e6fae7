import { Module } from "@nestjs/common";
import { PdfModule } from "../pdf/pdf.module.ts";
import { AccountDocumentsService } from "./account-documents.service.ts";
import { MovementsController } from "./movements.controller.ts";
import { MovementsService } from "./movements.service.ts";

@Module({
  imports: [PdfModule],
  controllers: [MovementsController],
  providers: [MovementsService, AccountDocumentsService],
  exports: [MovementsService],
})
export class MovementsModule {}
