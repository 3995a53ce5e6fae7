import { type EarningsQuery, earningsQuerySchema, earningsSchema } from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { EarningsService } from "./earnings.service.ts";

@Controller("earnings")
export class EarningsController {
  constructor(private readonly earnings: EarningsService) {}

  @Get()
  @RespondsWith(earningsSchema)
  getEarnings(
    @Scope() scope: VendorScope,
    @Query({ schema: earningsQuerySchema }) query: EarningsQuery,
  ) {
    return this.earnings.getEarnings(scope, query);
  }
}
