import { Module } from "@nestjs/common";
import { DailyLogsController } from "./daily-logs.controller.ts";
import { DailyLogsService } from "./daily-logs.service.ts";

@Module({ controllers: [DailyLogsController], providers: [DailyLogsService] })
export class DailyLogsModule {}
