import {
  idParamsSchema,
  subscriberComplaintPageSchema,
  subscriberComplaintQuerySchema,
  subscriberComplaintSchema,
  type IdParams,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
  type SubscriberComplaintQuery,
} from "@dawnstand/contract";
import { Controller, Get, Param, Post, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { SubscriberComplaintsService } from "./subscriber-complaints.service.ts";

@Controller("subscriber-complaints")
export class SubscriberComplaintsController {
  constructor(private readonly complaints: SubscriberComplaintsService) {}

  @Get()
  @RespondsWith(subscriberComplaintPageSchema)
  listComplaints(
    @Scope() scope: VendorScope,
    @Query({ schema: subscriberComplaintQuerySchema }) query: SubscriberComplaintQuery,
  ): Promise<SubscriberComplaintPage> {
    return query.since === undefined
      ? this.complaints.listComplaints(scope, query)
      : this.complaints.listChanges(scope, Number(query.since));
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
  @RespondsWith(subscriberComplaintSchema)
  resolveComplaint(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<SubscriberComplaint> {
    return this.complaints.resolveComplaint(scope, id);
  }
}
