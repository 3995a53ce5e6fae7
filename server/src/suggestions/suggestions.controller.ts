import {
  type IdParams,
  idParamsSchema,
  repeatOrderSchema,
  suggestionPageSchema,
  type SuggestionQuery,
  suggestionQuerySchema,
} from "@dawnstand/contract";
import { Controller, Get, Param, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { RepeatOrderService } from "./repeat-order.service.ts";
import { SuggestionsService } from "./suggestions.service.ts";

@Controller()
export class SuggestionsController {
  constructor(
    private readonly suggestions: SuggestionsService,
    private readonly repeatOrders: RepeatOrderService,
  ) {}

  @Get("suggestions")
  @RespondsWith(suggestionPageSchema)
  listSuggestions(
    @Scope() scope: VendorScope,
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ) {
    return this.suggestions.listSuggestions(scope, query.pos_id);
  }

  @Get("orders/:id/next-editions")
  @RespondsWith(repeatOrderSchema)
  getRepeatOrder(@Scope() scope: VendorScope, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.repeatOrders.getRepeatOrder(scope, id);
  }
}
