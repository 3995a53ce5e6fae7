import {
  createPageSchema,
  type IdParams,
  idParamsSchema,
  type OrderComplaint,
  type OrderComplaintInput,
  orderComplaintInputSchema,
  type OrderComplaintQuery,
  orderComplaintQuerySchema,
  orderComplaintSchema,
  type Page,
} from "@dawnstand/contract";
import { Body, Controller, Get, HttpStatus, Param, Post, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { OrderComplaintsService } from "./order-complaints.service.ts";

@Controller("order-complaints")
export class OrderComplaintsController {
  constructor(private readonly complaints: OrderComplaintsService) {}

  @Get()
  @RespondsWith(createPageSchema(orderComplaintSchema))
  listComplaints(
    @Scope() scope: VendorScope,
    @Query({ schema: orderComplaintQuerySchema }) query: OrderComplaintQuery,
  ): Promise<Page<OrderComplaint>> {
    return this.complaints.listComplaints(scope, query);
  }

  @Post()
  @RespondsWith(orderComplaintSchema, HttpStatus.CREATED)
  createComplaint(
    @Scope() scope: VendorScope,
    @Body({ schema: orderComplaintInputSchema }) body: OrderComplaintInput,
  ): Promise<OrderComplaint> {
    return this.complaints.createComplaint(scope, body);
  }

  @Get(":id")
  @RespondsWith(orderComplaintSchema)
  getComplaint(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<OrderComplaint> {
    return this.complaints.getComplaint(scope, id);
  }
}
