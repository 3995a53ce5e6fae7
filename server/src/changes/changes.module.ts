import { Module } from "@nestjs/common";
import { DailyLogsModule } from "../daily-logs/daily-logs.module.ts";
import { RouteStopsModule } from "../route-stops/route-stops.module.ts";
import { ChangesService } from "./changes.service.ts";

@Module({
  imports: [DailyLogsModule, RouteStopsModule],
  providers: [ChangesService],
  exports: [ChangesService],
})
export class ChangesModule {}
