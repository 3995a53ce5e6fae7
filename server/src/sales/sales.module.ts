import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { StockModule } from "../stock/stock.module.ts";
import { SalesController } from "./sales.controller.ts";
import { SalesService } from "./sales.service.ts";

@Module({
  imports: [PointsOfSaleModule, StockModule],
  controllers: [SalesController],
  providers: [SalesService],
})
export class SalesModule {}
