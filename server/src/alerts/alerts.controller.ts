import {
  alertReadInputSchema,
  alertSchema,
  createPageSchema,
  type AlertReadInput,
} from "@dawnstand/contract";
import { Body, Controller, Get, Post } from "@nestjs/common";
import { RespondsWith, RespondsWithNoContent, Scope, type VendorScope } from "../http/index.ts";
import { AlertsService } from "./alerts.service.ts";

@Controller("alerts")
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @RespondsWith(createPageSchema(alertSchema))
  listAlerts(@Scope() scope: VendorScope) {
    return this.alerts.listAlerts(scope);
  }

  @Post("read")
  @RespondsWithNoContent()
  markAlertsRead(
    @Scope() scope: VendorScope,
    @Body({ schema: alertReadInputSchema }) body: AlertReadInput,
  ) {
    return this.alerts.markAlertsRead(scope, body);
  }
}
