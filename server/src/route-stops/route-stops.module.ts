import { Module } from "@nestjs/common";
import { RouteStopsController } from "./route-stops.controller.ts";
import { RouteStopsService } from "./route-stops.service.ts";

@Module({ controllers: [RouteStopsController], providers: [RouteStopsService] })
export class RouteStopsModule {}
