import { healthSchema, type Health } from "@dawnstand/contract";
import { Controller, Get } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { AllowAnonymous } from "../http/access.ts";
import { RespondsWith } from "../http/index.ts";

@Controller("health")
export class HealthController {
  constructor(private readonly manager: EntityManager) {}

  @Get()
  @AllowAnonymous()
  @RespondsWith(healthSchema)
  async checkHealth(): Promise<Health> {
    await this.manager.query("SELECT 1");
    return { status: "ok" };
  }
}
