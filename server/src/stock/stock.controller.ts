import {
  type AssortmentQuery,
  assortmentQuerySchema,
  assortmentSchema,
  createPageSchema,
  stockItemSchema,
  type StockQuery,
  stockQuerySchema,
} from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { AssortmentService } from "./assortment.service.ts";
import { StockService } from "./stock.service.ts";

@Controller()
export class StockController {
  constructor(
    private readonly stock: StockService,
    private readonly assortment: AssortmentService,
  ) {}

  @Get("stock")
  @RespondsWith(createPageSchema(stockItemSchema))
  listStock(@Scope() scope: VendorScope, @Query({ schema: stockQuerySchema }) query: StockQuery) {
    return this.stock.listStock(scope, query);
  }

  @Get("assortment")
  @RespondsWith(assortmentSchema)
  listAssortment(
    @Scope() scope: VendorScope,
    @Query({ schema: assortmentQuerySchema }) query: AssortmentQuery,
  ) {
    return this.assortment.listAssortment(scope, query);
  }
}
