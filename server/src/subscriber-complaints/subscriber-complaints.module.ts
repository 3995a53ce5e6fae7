import { Module } from "@nestjs/common";
import { ChangesModule } from "../changes/changes.module.ts";
import { SubscriberComplaintsController } from "./subscriber-complaints.controller.ts";
import { SubscriberComplaintsService } from "./subscriber-complaints.service.ts";

@Module({
  imports: [ChangesModule],
  controllers: [SubscriberComplaintsController],
  providers: [SubscriberComplaintsService],
})
export class SubscriberComplaintsModule {}
