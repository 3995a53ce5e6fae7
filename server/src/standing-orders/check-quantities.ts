import {
  getLatestPlan,
  variesByWeekday,
  type CalendarDate,
  type StandingOrder,
  type WeekdayQuantities,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { isKnownMagazine } from "../comparable-editions.ts";
import { selectPublications } from "./standing-order-queries.ts";

interface QuantityRequest {
  publicationId: string;
  stored: StandingOrder;
  quantities: WeekdayQuantities;
}

/** A daily that the catalog now shows as a magazine keeps its weekdays while they differ. */
export async function checkQuantities(
  manager: EntityManager,
  { publicationId, stored, quantities }: QuantityRequest,
  today: CalendarDate,
): Promise<"one_quantity_for_magazine" | null> {
  const storedPlans = [stored, getLatestPlan(stored, today)];
  const hasWeekdays = storedPlans.some((plan) => variesByWeekday(plan.quantities));
  if (hasWeekdays || !variesByWeekday(quantities)) return null;

  const [publication] = await selectPublications(manager, {
    publicationIds: [publicationId],
    today,
  });
  return isKnownMagazine(publication?.latest_editions ?? []) ? "one_quantity_for_magazine" : null;
}
