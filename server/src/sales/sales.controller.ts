import {
  createPageSchema,
  salesDaySchema,
  type SalesQuery,
  salesQuerySchema,
  sellThroughSchema,
} from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { SalesService } from "./sales.service.ts";

@Controller("sales")
export class SalesController {
  constructor(private readonly sales: SalesService) {}

  @Get()
  @RespondsWith(createPageSchema(salesDaySchema))
  listSalesDays(
    @Scope() scope: VendorScope,
    @Query({ schema: salesQuerySchema }) query: SalesQuery,
  ) {
    return this.sales.listSalesDays(scope, query);
  }

  @Get("sell-through")
  @RespondsWith(sellThroughSchema)
  getSellThrough(
    @Scope() scope: VendorScope,
    @Query({ schema: salesQuerySchema }) query: SalesQuery,
  ) {
    return this.sales.getSellThrough(scope, query);
  }
}
