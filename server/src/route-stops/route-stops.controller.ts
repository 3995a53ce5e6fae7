import {
  deliveryInputSchema,
  deliveryRouteSchema,
  idParamsSchema,
  roundSchema,
  routeQuerySchema,
  savedDeliverySchema,
  type DeliveryInput,
  type IdParams,
  type Round,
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

  @Put("round")
  @RespondsWith(roundSchema)
  saveRound(@Scope() scope: VendorScope, @Body({ schema: roundSchema }) body: Round) {
    return this.routeStops.saveRound(scope, body);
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
