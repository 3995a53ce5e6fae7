import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { StockModule } from "../stock/stock.module.ts";
import { DailyLogsController } from "./daily-logs.controller.ts";
import { DailyLogsService } from "./daily-logs.service.ts";
import { LogRowsService } from "./log-rows.service.ts";
import { ShelfCountsService } from "./shelf-counts.service.ts";

@Module({
  imports: [PointsOfSaleModule, ProductsModule, StockModule],
  controllers: [DailyLogsController],
  providers: [DailyLogsService, LogRowsService, ShelfCountsService],
  exports: [LogRowsService],
})
export class DailyLogsModule {}
