import { Module } from "@nestjs/common";
import { SalesController } from "./sales.controller.ts";
import { SalesService } from "./sales.service.ts";
import { TasksService } from "./tasks.service.ts";

@Module({ controllers: [SalesController], providers: [SalesService, TasksService] })
export class SalesModule {}
