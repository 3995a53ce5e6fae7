import {
  dailyLogInputSchema,
  dailyLogKeySchema,
  dailyLogSchema,
  saleInputSchema,
  savedDailyLogSchema,
  savedSaleSchema,
  type DailyLogInput,
  type DailyLogKey,
  type SaleInput,
} from "@dawnstand/contract";
import { Body, Controller, Get, Post, Put, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { DailyLogsService } from "./daily-logs.service.ts";

@Controller("daily-logs")
export class DailyLogsController {
  constructor(private readonly dailyLogs: DailyLogsService) {}

  @Get()
  @RespondsWith(dailyLogSchema)
  getDailyLog(@Scope() scope: VendorScope, @Query({ schema: dailyLogKeySchema }) key: DailyLogKey) {
    return this.dailyLogs.getDailyLog(scope, key);
  }

  @Put()
  @RespondsWith(savedDailyLogSchema)
  saveDailyLog(
    @Scope() scope: VendorScope,
    @Body({ schema: dailyLogInputSchema }) body: DailyLogInput,
  ) {
    return this.dailyLogs.saveDailyLog(scope, body);
  }

  @Post("sales")
  @RespondsWith(savedSaleSchema)
  recordSale(@Scope() scope: VendorScope, @Body({ schema: saleInputSchema }) body: SaleInput) {
    return this.dailyLogs.recordSale(scope, body);
  }
}
