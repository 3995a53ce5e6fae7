import { Module } from "@nestjs/common";
import { DailyLogsModule } from "../daily-logs/daily-logs.module.ts";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { RouteStopsController } from "./route-stops.controller.ts";
import { RouteStopsService } from "./route-stops.service.ts";

@Module({
  imports: [DailyLogsModule, PointsOfSaleModule, ProductsModule],
  controllers: [RouteStopsController],
  providers: [RouteStopsService],
  exports: [RouteStopsService],
})
export class RouteStopsModule {}
