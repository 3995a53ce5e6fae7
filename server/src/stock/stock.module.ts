import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { AssortmentService } from "./assortment.service.ts";
import { StockController } from "./stock.controller.ts";
import { StockService } from "./stock.service.ts";

@Module({
  imports: [PointsOfSaleModule],
  controllers: [StockController],
  providers: [StockService, AssortmentService],
  exports: [StockService],
})
export class StockModule {}
