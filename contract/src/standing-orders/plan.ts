import { addDays, type CalendarDate, countDaysBetween, WEEKDAYS } from "../common/calendar.ts";
import type { Pause, StandingOrder, SupplyPlan, WeekdayQuantities } from "./schemas.ts";

/** The fields of a standing order that its rules read. */
export type StandingOrderTerms = Omit<
  StandingOrder,
  "pos_id" | "product_id" | "product" | "note" | "confirmed_quantities" | "version"
>;

const RECENT_DECLINE_DAY_COUNT = 28;

/** Drops the part of `plan` that is before tomorrow, the first date that a request can change. */
export function getRemainingPlan(plan: SupplyPlan, today: CalendarDate): SupplyPlan {
  return {
    from_date: plan.from_date > today ? plan.from_date : addDays(today, 1),
    quantities: plan.quantities,
    pause: plan.pause && plan.pause.to > today ? plan.pause : null,
  };
}

/** Returns the last confirmed plan, or else the usual allocation. */
export function getAgreedPlan(order: StandingOrderTerms, today: CalendarDate): SupplyPlan {
  const usualPeriod = { from_date: today, quantities: order.usual_quantities };
  const period = order.confirmed_periods.at(-1) ?? usualPeriod;
  return getRemainingPlan({ ...period, pause: order.confirmed_pause }, today);
}

/** Returns the plan that an edit starts from: the waiting request, or else the agreed plan. */
export function getLatestPlan(order: StandingOrderTerms, today: CalendarDate): SupplyPlan {
  return order.state === "requested" ? getRemainingPlan(order, today) : getAgreedPlan(order, today);
}

export function areQuantitiesEqual(first: WeekdayQuantities, second: WeekdayQuantities): boolean {
  return WEEKDAYS.every((weekday) => first[weekday] === second[weekday]);
}

export function variesByWeekday(quantities: WeekdayQuantities): boolean {
  return WEEKDAYS.some((weekday) => quantities[weekday] !== quantities.mon);
}

export function arePlansEqual(first: SupplyPlan, second: SupplyPlan): boolean {
  return (
    first.from_date === second.from_date &&
    first.pause?.from === second.pause?.from &&
    first.pause?.to === second.pause?.to &&
    areQuantitiesEqual(first.quantities, second.quantities)
  );
}

export function isPausedOn(pause: Pause | null, date: CalendarDate): boolean {
  return pause !== null && pause.from <= date && date <= pause.to;
}

export function isRecentlyDeclined(order: StandingOrderTerms, today: CalendarDate): boolean {
  if (order.state !== "declined" || !order.answered_on) return false;
  return countDaysBetween(order.answered_on, today) < RECENT_DECLINE_DAY_COUNT;
}
