import { Module } from "@nestjs/common";
import { PdfModule } from "../pdf/pdf.module.ts";
import { ReturnFormsController } from "./return-forms.controller.ts";
import { ReturnFormsService } from "./return-forms.service.ts";
import { ReturnWritesService } from "./return-writes.service.ts";
import { ReturnsController } from "./returns.controller.ts";
import { ReturnsService } from "./returns.service.ts";

@Module({
  imports: [PdfModule],
  controllers: [ReturnFormsController, ReturnsController],
  providers: [ReturnFormsService, ReturnsService, ReturnWritesService],
})
export class ReturnsModule {}
