import { Module } from "@nestjs/common";
import { ErrorReportsController } from "./error-reports.controller.ts";
import { ReportLimiter } from "./report-limiter.ts";

@Module({ controllers: [ErrorReportsController], providers: [ReportLimiter] })
export class ErrorReportsModule {}
