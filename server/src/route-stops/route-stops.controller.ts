import {
  deliveryInputSchema,
  deliveryRouteSchema,
  idParamsSchema,
  routeQuerySchema,
  savedDeliverySchema,
  type DeliveryInput,
  type IdParams,
  type RouteQuery,
} from "@dawnstand/contract";
import { Body, Controller, Get, Param, Put, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { RouteStopsService } from "./route-stops.service.ts";

@Controller("route-stops")
export class RouteStopsController {
  constructor(private readonly routeStops: RouteStopsService) {}

  @Get()
  @RespondsWith(deliveryRouteSchema)
  getRoute(@Scope() scope: VendorScope, @Query({ schema: routeQuerySchema }) query: RouteQuery) {
    return this.routeStops.getRoute(scope, query);
  }

  @Put(":id/delivery")
  @RespondsWith(savedDeliverySchema)
  setDelivery(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: deliveryInputSchema }) body: DeliveryInput,
  ) {
    return this.routeStops.setDelivery(scope, id, body);
  }
}
