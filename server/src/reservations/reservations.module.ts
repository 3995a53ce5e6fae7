import { Module } from "@nestjs/common";
import { DailyLogsModule } from "../daily-logs/daily-logs.module.ts";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { StandingOrdersModule } from "../standing-orders/standing-orders.module.ts";
import { StockModule } from "../stock/stock.module.ts";
import { ReservationWritesService } from "./reservation-writes.service.ts";
import { ReservationsController } from "./reservations.controller.ts";
import { ReservationsService } from "./reservations.service.ts";

@Module({
  imports: [DailyLogsModule, PointsOfSaleModule, ProductsModule, StandingOrdersModule, StockModule],
  controllers: [ReservationsController],
  providers: [ReservationsService, ReservationWritesService],
  exports: [ReservationsService],
})
export class ReservationsModule {}
