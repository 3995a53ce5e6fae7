import { Module } from "@nestjs/common";
import { DailyLogsModule } from "../daily-logs/daily-logs.module.ts";
import { RouteStopsModule } from "../route-stops/route-stops.module.ts";
import { ChangesService } from "./changes.service.ts";
import { CounterLoader } from "./counter-loader.service.ts";
import { SharedChangesService } from "./shared-changes.service.ts";

@Module({
  imports: [DailyLogsModule, RouteStopsModule],
  providers: [ChangesService, CounterLoader, SharedChangesService],
  exports: [ChangesService],
})
export class ChangesModule {}
