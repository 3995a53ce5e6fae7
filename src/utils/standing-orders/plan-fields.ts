import {
  mapWeekdays,
  variesByWeekday,
  WEEKDAYS,
  type CalendarDate,
  type StandingOrder,
  type SupplyPlan,
  type Weekday,
  type WeekdayQuantities,
} from "@dawnstand/contract";
import type { Fields } from "../requests/merge-fields";

/** `edition` is a magazine's one quantity, which stands for every weekday. */
export type QuantityKey = Weekday | "edition";

export function getQuantity(quantities: WeekdayQuantities, key: QuantityKey): number {
  return quantities[key === "edition" ? "mon" : key];
}

export function setQuantity(plan: SupplyPlan, key: QuantityKey, qty: number): SupplyPlan {
  const quantities =
    key === "edition" ? mapWeekdays(() => qty) : { ...plan.quantities, [key]: qty };
  return { ...plan, quantities };
}

/** A daily that the catalog now shows as a magazine keeps its weekdays while they differ. */
export function listQuantityKeys({ is_daily, quantities }: StandingOrder): readonly QuantityKey[] {
  return is_daily || variesByWeekday(quantities) ? WEEKDAYS : ["edition"];
}

/** Returns the confirmed quantities for `date`, or undefined if the usual allocation applies. */
export function findConfirmedQuantities(order: StandingOrder, date: CalendarDate) {
  return order.confirmed_periods.filter(({ from_date }) => from_date <= date).at(-1)?.quantities;
}

export function getQuantitiesInForce(order: StandingOrder, date: CalendarDate): WeekdayQuantities {
  return findConfirmedQuantities(order, date) ?? order.usual_quantities;
}

export function getPlanFields(plan: SupplyPlan, keys: readonly QuantityKey[]): Fields {
  const entries = keys.map((key) => [key, getQuantity(plan.quantities, key)] as const);
  return { ...Object.fromEntries(entries), from_date: plan.from_date, pause: plan.pause };
}

/** Returns `plan` with the fields `fieldKeys` of `source`. */
export function copyPlanFields(
  plan: SupplyPlan,
  source: SupplyPlan,
  fieldKeys: string[],
): SupplyPlan {
  const choosePlan = (...keys: string[]) =>
    keys.some((key) => fieldKeys.includes(key)) ? source : plan;
  return {
    from_date: choosePlan("from_date").from_date,
    pause: choosePlan("pause").pause,
    quantities: mapWeekdays((weekday) => choosePlan(weekday, "edition").quantities[weekday]),
  };
}
