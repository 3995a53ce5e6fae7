import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { AdjustmentsController } from "./adjustments.controller.ts";
import { AdjustmentsService } from "./adjustments.service.ts";
import { AssortmentService } from "./assortment.service.ts";
import { StockController } from "./stock.controller.ts";
import { StockService } from "./stock.service.ts";

@Module({
  imports: [PointsOfSaleModule, ProductsModule],
  controllers: [StockController, AdjustmentsController],
  providers: [StockService, AssortmentService, AdjustmentsService],
  exports: [StockService],
})
export class StockModule {}
