import assert from "node:assert";
import {
  addDays,
  COMPLAINT_WINDOW_DAYS,
  getStartOfDay,
  getToday,
  OPEN_ORDER_COMPLAINT_STATES,
  type VendorTasks,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { selectTasks } from "./select-tasks.ts";

@Injectable()
export class TasksService {
  constructor(private readonly manager: EntityManager) {}

  async getTasks(scope: VendorScope): Promise<VendorTasks> {
    const today = getToday(scope);
    const [tasks] = await selectTasks(this.manager, {
      ...scope,
      today,
      yesterdayStart: getStartOfDay(addDays(today, -1), scope.timeZone),
      complaintWindowStart: getStartOfDay(addDays(today, -COMPLAINT_WINDOW_DAYS), scope.timeZone),
      openStates: OPEN_ORDER_COMPLAINT_STATES,
    });
    assert(tasks, "selectTasks returned no row.");
    const shortfalls = tasks.route_shortfalls.map((shortfall) => ({
      ...shortfall,
      product: mapProductRow(shortfall.product, today),
    }));
    return { ...tasks, route_shortfalls: shortfalls };
  }
}
