import { Module } from "@nestjs/common";
import { MovementsModule } from "../movements/movements.module.ts";
import { PdfModule } from "../pdf/pdf.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { StockModule } from "../stock/stock.module.ts";
import { ReturnFormsController } from "./return-forms.controller.ts";
import { ReturnFormsService } from "./return-forms.service.ts";
import { ReturnWritesService } from "./return-writes.service.ts";
import { ReturnsController } from "./returns.controller.ts";
import { ReturnsService } from "./returns.service.ts";

@Module({
  imports: [MovementsModule, PdfModule, ProductsModule, StockModule],
  controllers: [ReturnFormsController, ReturnsController],
  providers: [ReturnFormsService, ReturnsService, ReturnWritesService],
})
export class ReturnsModule {}
