import {
  createPageSchema,
  salesDaySchema,
  type SalesQuery,
  salesQuerySchema,
  sellThroughSchema,
  vendorTasksSchema,
} from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { SalesService } from "./sales.service.ts";
import { TasksService } from "./tasks.service.ts";

@Controller()
export class SalesController {
  constructor(
    private readonly sales: SalesService,
    private readonly tasks: TasksService,
  ) {}

  @Get("sales")
  @RespondsWith(createPageSchema(salesDaySchema))
  listSalesDays(
    @Scope() scope: VendorScope,
    @Query({ schema: salesQuerySchema }) query: SalesQuery,
  ) {
    return this.sales.listSalesDays(scope, query);
  }

  @Get("sales/sell-through")
  @RespondsWith(sellThroughSchema)
  getSellThrough(
    @Scope() scope: VendorScope,
    @Query({ schema: salesQuerySchema }) query: SalesQuery,
  ) {
    return this.sales.getSellThrough(scope, query);
  }

  @Get("tasks")
  @RespondsWith(vendorTasksSchema)
  getTasks(@Scope() scope: VendorScope) {
    return this.tasks.getTasks(scope);
  }
}
