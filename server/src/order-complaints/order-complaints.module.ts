import { Module } from "@nestjs/common";
import { OrdersModule } from "../orders/orders.module.ts";
import { OrderComplaintsController } from "./order-complaints.controller.ts";
import { OrderComplaintsService } from "./order-complaints.service.ts";

@Module({
  imports: [OrdersModule],
  controllers: [OrderComplaintsController],
  providers: [OrderComplaintsService],
})
export class OrderComplaintsModule {}
