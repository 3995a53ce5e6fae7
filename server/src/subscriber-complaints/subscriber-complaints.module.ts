import { Module } from "@nestjs/common";
import { MessagesModule } from "../messages/messages.module.ts";
import { SubscriberComplaintsController } from "./subscriber-complaints.controller.ts";
import { SubscriberComplaintsService } from "./subscriber-complaints.service.ts";

@Module({
  imports: [MessagesModule],
  controllers: [SubscriberComplaintsController],
  providers: [SubscriberComplaintsService],
})
export class SubscriberComplaintsModule {}
