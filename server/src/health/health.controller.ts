import { Controller, Get } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { AllowAnonymous } from "../http/access.ts";
import { RespondsWith } from "../http/index.ts";

const healthSchema = z.object({ status: z.literal("ok") });

@Controller("health")
export class HealthController {
  constructor(private readonly manager: EntityManager) {}

  @Get()
  @AllowAnonymous()
  @RespondsWith(healthSchema)
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.manager.query("SELECT 1");
    return { status: "ok" };
  }
}
