import { Module } from "@nestjs/common";
import { RepeatOrderService } from "./repeat-order.service.ts";
import { SuggestionsController } from "./suggestions.controller.ts";
import { SuggestionsService } from "./suggestions.service.ts";

@Module({
  controllers: [SuggestionsController],
  providers: [SuggestionsService, RepeatOrderService],
})
export class SuggestionsModule {}
