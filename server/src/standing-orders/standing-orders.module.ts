import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { RegularSupplyService } from "./regular-supply.service.ts";
import { StandingOrdersController } from "./standing-orders.controller.ts";
import { StandingOrdersService } from "./standing-orders.service.ts";

@Module({
  imports: [PointsOfSaleModule],
  controllers: [StandingOrdersController],
  providers: [RegularSupplyService, StandingOrdersService],
  exports: [RegularSupplyService],
})
export class StandingOrdersModule {}
