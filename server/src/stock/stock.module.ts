import { Module } from "@nestjs/common";
import { AssortmentService } from "./assortment.service.ts";
import { StockController } from "./stock.controller.ts";
import { StockService } from "./stock.service.ts";

@Module({
  controllers: [StockController],
  providers: [StockService, AssortmentService],
})
export class StockModule {}
