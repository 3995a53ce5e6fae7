import { errorReportSchema, type ErrorReport } from "@dawnstand/contract";
import { Body, Controller, Logger, Post } from "@nestjs/common";
import { AllowAnonymous } from "../http/access.ts";
import { ClientNetwork } from "../http/client-network.ts";
import { RespondsWithNoContent } from "../http/index.ts";
import { ReportLimiter } from "./report-limiter.ts";

@Controller("error-reports")
export class ErrorReportsController {
  private readonly logger = new Logger(ErrorReportsController.name);

  constructor(private readonly limiter: ReportLimiter) {}

  /** Anonymous, so that a report names no vendor and a failing sign-in can be reported. */
  @Post()
  @AllowAnonymous()
  @RespondsWithNoContent()
  logReport(
    @ClientNetwork() clientNetwork: string,
    @Body({ schema: errorReportSchema }) report: ErrorReport,
  ): void {
    this.limiter.countReport(clientNetwork);
    this.logger.error({ msg: "app error", report });
  }
}
