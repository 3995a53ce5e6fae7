import {
  type CheckInInput,
  checkInInputSchema,
  type CheckInResult,
  checkInResultSchema,
  createPageSchema,
  type IdParams,
  idParamsSchema,
  type Order,
  type OrderInput,
  orderInputSchema,
  type OrderQuery,
  orderQuerySchema,
  orderSchema,
  type OrderSummary,
  orderSummarySchema,
  type OrderUpdate,
  orderUpdateSchema,
  type Page,
} from "@dawnstand/contract";
import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from "@nestjs/common";
import { RespondsWith, RespondsWithNoContent, Scope, type VendorScope } from "../http/index.ts";
import { CheckInService } from "./check-in.service.ts";
import { OrdersService } from "./orders.service.ts";

@Controller("orders")
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly checkIns: CheckInService,
  ) {}

  @Get()
  @RespondsWith(createPageSchema(orderSummarySchema))
  listOrders(
    @Scope() scope: VendorScope,
    @Query({ schema: orderQuerySchema }) query: OrderQuery,
  ): Promise<Page<OrderSummary>> {
    return this.orders.listOrders(scope, query);
  }

  @Post()
  @RespondsWith(orderSchema, HttpStatus.CREATED)
  createOrder(
    @Scope() scope: VendorScope,
    @Body({ schema: orderInputSchema }) body: OrderInput,
  ): Promise<Order> {
    return this.orders.createOrder(scope, body);
  }

  @Get(":id")
  @RespondsWith(orderSchema)
  getOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Order> {
    return this.orders.getOrder(scope, id);
  }

  @Put(":id")
  @RespondsWith(orderSchema)
  updateOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: orderUpdateSchema }) body: OrderUpdate,
  ): Promise<Order> {
    return this.orders.updateOrder(scope, id, body);
  }

  @Delete(":id")
  @RespondsWithNoContent()
  deleteOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.orders.deleteOrder(scope, id);
  }

  @Put(":id/check-in")
  @RespondsWith(checkInResultSchema)
  checkInOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: checkInInputSchema }) body: CheckInInput,
  ): Promise<CheckInResult> {
    return this.checkIns.saveCounts(scope, id, body);
  }

  @Post(":id/submit")
  @RespondsWith(orderSchema)
  submitOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Order> {
    return this.orders.submitOrder(scope, id);
  }

  @Post(":id/cancel")
  @RespondsWith(orderSchema)
  cancelOrder(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Order> {
    return this.orders.cancelOrder(scope, id);
  }
}
