import { Module } from "@nestjs/common";
import { OrderComplaintsController } from "./order-complaints.controller.ts";
import { OrderComplaintsService } from "./order-complaints.service.ts";

@Module({ controllers: [OrderComplaintsController], providers: [OrderComplaintsService] })
export class OrderComplaintsModule {}
