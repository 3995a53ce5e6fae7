import { vendorTasksSchema } from "@dawnstand/contract";
import { Controller, Get } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { TasksService } from "./tasks.service.ts";

@Controller("tasks")
export class TasksController {
  constructor(private readonly tasks: TasksService) {}

  @Get()
  @RespondsWith(vendorTasksSchema)
  getTasks(@Scope() scope: VendorScope) {
    return this.tasks.getTasks(scope);
  }
}
