import {
  createPageSchema,
  type StandingOrderInput,
  standingOrderInputSchema,
  type StandingOrderQuery,
  standingOrderQuerySchema,
  standingOrderSchema,
} from "@dawnstand/contract";
import { Body, Controller, Get, Put, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { StandingOrdersService } from "./standing-orders.service.ts";

@Controller("standing-orders")
export class StandingOrdersController {
  constructor(private readonly standingOrders: StandingOrdersService) {}

  @Get()
  @RespondsWith(createPageSchema(standingOrderSchema))
  listStandingOrders(
    @Scope() scope: VendorScope,
    @Query({ schema: standingOrderQuerySchema }) query: StandingOrderQuery,
  ) {
    return this.standingOrders.listStandingOrders(scope, query);
  }

  @Put()
  @RespondsWith(standingOrderSchema)
  requestStandingOrder(
    @Scope() scope: VendorScope,
    @Body({ schema: standingOrderInputSchema }) body: StandingOrderInput,
  ) {
    return this.standingOrders.requestStandingOrder(scope, body);
  }
}
