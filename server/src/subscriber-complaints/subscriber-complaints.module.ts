import { Module } from "@nestjs/common";
import { SubscriberComplaintsController } from "./subscriber-complaints.controller.ts";
import { SubscriberComplaintsService } from "./subscriber-complaints.service.ts";

@Module({ controllers: [SubscriberComplaintsController], providers: [SubscriberComplaintsService] })
export class SubscriberComplaintsModule {}
