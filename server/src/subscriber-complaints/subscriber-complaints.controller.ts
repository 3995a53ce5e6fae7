import {
  complaintResolutionSchema,
  idParamsSchema,
  subscriberComplaintPageSchema,
  subscriberComplaintQuerySchema,
  subscriberComplaintSchema,
  type ComplaintResolution,
  type IdParams,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
  type SubscriberComplaintQuery,
} from "@dawnstand/contract";
import { Body, Controller, Get, Param, Post, Query } from "@nestjs/common";
import { ApiBody } from "@nestjs/swagger";
import { PolledRoute, RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { SubscriberComplaintsService } from "./subscriber-complaints.service.ts";

@Controller("subscriber-complaints")
export class SubscriberComplaintsController {
  constructor(private readonly complaints: SubscriberComplaintsService) {}

  @Get()
  @PolledRoute()
  @RespondsWith(subscriberComplaintPageSchema)
  listComplaints(
    @Scope() scope: VendorScope,
    @Query({ schema: subscriberComplaintQuerySchema }) query: SubscriberComplaintQuery,
  ): Promise<SubscriberComplaintPage> {
    return this.complaints.listComplaints(scope, query);
  }

  @Get(":id")
  @RespondsWith(subscriberComplaintSchema)
  getComplaint(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<SubscriberComplaint> {
    return this.complaints.getComplaint(scope, id);
  }

  @Post(":id/resolve")
  @ApiBody({ required: false })
  @RespondsWith(subscriberComplaintSchema)
  resolveComplaint(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: complaintResolutionSchema }) body: ComplaintResolution,
  ): Promise<SubscriberComplaint> {
    return this.complaints.resolveComplaint(scope, id, body.seen_message_ids);
  }
}
