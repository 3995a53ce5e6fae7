import { Module } from "@nestjs/common";
import { OrdersModule } from "../orders/orders.module.ts";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ReservationsModule } from "../reservations/reservations.module.ts";
import { StandingOrdersModule } from "../standing-orders/standing-orders.module.ts";
import { RepeatOrderService } from "./repeat-order.service.ts";
import { SuggestionsController } from "./suggestions.controller.ts";
import { SuggestionsService } from "./suggestions.service.ts";

@Module({
  imports: [OrdersModule, PointsOfSaleModule, ReservationsModule, StandingOrdersModule],
  controllers: [SuggestionsController],
  providers: [SuggestionsService, RepeatOrderService],
})
export class SuggestionsModule {}
