import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { StockModule } from "../stock/stock.module.ts";
import { EarningsController } from "./earnings.controller.ts";
import { EarningsService } from "./earnings.service.ts";

@Module({
  imports: [PointsOfSaleModule, StockModule],
  controllers: [EarningsController],
  providers: [EarningsService],
  exports: [EarningsService],
})
export class EarningsModule {}
