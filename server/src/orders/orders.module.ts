import { Module } from "@nestjs/common";
import { PointsOfSaleModule } from "../points-of-sale/points-of-sale.module.ts";
import { ProductsModule } from "../products/products.module.ts";
import { CheckInService } from "./check-in.service.ts";
import { OrderValidator } from "./order-validator.ts";
import { OrdersController } from "./orders.controller.ts";
import { OrdersService } from "./orders.service.ts";

@Module({
  imports: [PointsOfSaleModule, ProductsModule],
  controllers: [OrdersController],
  providers: [OrdersService, OrderValidator, CheckInService],
  exports: [OrdersService],
})
export class OrdersModule {}
