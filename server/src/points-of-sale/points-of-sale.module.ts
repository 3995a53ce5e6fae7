import { Module } from "@nestjs/common";
import { PointsOfSaleController } from "./points-of-sale.controller.ts";
import { PointsOfSaleService } from "./points-of-sale.service.ts";

@Module({
  controllers: [PointsOfSaleController],
  providers: [PointsOfSaleService],
  exports: [PointsOfSaleService],
})
export class PointsOfSaleModule {}
