import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DemandForecast,
  getAgreedPlan,
  getLatestPlan,
  getWeekday,
  isPausedOn,
  isRecentlyDeclined,
  LIMITS,
  type StandingOrderTerms,
  type SupplyChange,
  WEEKDAYS,
} from "@dawnstand/contract";
import type { EditionSupply } from "../standing-orders/regular-supply.service.ts";
import {
  calculateMean,
  type EditionOutcome,
  estimateCounterDemand,
  forecastDemand,
  isSoldOut,
  listComparedEditions,
} from "./forecast.ts";

/** The share of the compared editions that must agree with a change. */
const MIN_SURPLUS_SHARE = 0.75;
const MIN_SHORTAGE_SHARE = 0.5;
/** In standard deviations of the counter's demand. A smaller gap is noise. */
const MIN_CHANGE_DEVIATIONS = 0.7;
/** A request that starts later than this was planned for other demand than today's. */
const MAX_START_DELAY_DAYS = 7;
const DAYS_PER_MONTH = 365.25 / 12;

/** Both lists are newest first. */
export interface PublicationHistory {
  /** At least the outcomes that a forecast uses. */
  history: readonly EditionOutcome[];
  /** The dates of those editions, and of the earlier ones whose sales are known. */
  dates: readonly CalendarDate[];
}

/** One publication at one point of sale. */
export interface PublicationTrade extends PublicationHistory {
  order: StandingOrderTerms;
  today: CalendarDate;
}

type ProposedChange = Omit<SupplyChange, "standing_order" | "monthly_worth">;

function countEditionsPerMonth(trade: PublicationTrade): number {
  if (trade.order.is_daily) return DAYS_PER_MONTH / WEEKDAYS.length;
  const dates = [...new Set(trade.dates)];
  const intervals = dates
    .slice(1)
    .map((date, index) => countDaysBetween(date, dates[index] ?? date))
    .sort((left, right) => left - right);
  return DAYS_PER_MONTH / (intervals[Math.floor((intervals.length - 1) / 2)] ?? DAYS_PER_MONTH);
}

/** True if the vendor is waiting for another figure, or was lately refused a change in this direction. */
function isOverruled({ order, today }: PublicationTrade, change: ProposedChange): boolean {
  const { current_qty, proposed_qty } = change;
  const requestedQty = order.quantities[change.weekday ?? "mon"];
  if (order.state === "requested") return ![current_qty, proposed_qty].includes(requestedQty);
  const isSameDirection = (requestedQty - current_qty) * (proposed_qty - current_qty) > 0;
  return isSameDirection && isRecentlyDeclined(order, today);
}

function proposeChange(
  trade: PublicationTrade,
  {
    date,
    currentQty,
    reservedCount,
  }: { date: CalendarDate; currentQty: number; reservedCount: number },
): ProposedChange | null {
  const { order, history } = trade;
  const forecast = currentQty > 0 && forecastDemand(history, date, order.is_daily);
  if (!forecast) return null;

  const committedCount = forecast.subscriber_copies + reservedCount;
  const proposedQty = Math.min(committedCount + forecast.counter_copies, LIMITS.copyCount);
  const difference = Math.abs(proposedQty - currentQty);
  if (difference <= MIN_CHANGE_DEVIATIONS * Math.sqrt(forecast.counter_copies)) return null;

  const isIncrease = proposedQty > currentQty;
  const compared = listComparedEditions(history, date, order.is_daily);
  const getDemand = (outcome: EditionOutcome) => estimateCounterDemand(outcome) + committedCount;
  // A sell-out shows only that the demand was at least the supply, so it never supports a decrease.
  const agreeingEditions = compared.filter((outcome) =>
    isIncrease
      ? getDemand(outcome) > currentQty
      : !isSoldOut(outcome) && getDemand(outcome) < (currentQty + proposedQty) / 2,
  );
  const minShare = isIncrease ? MIN_SHORTAGE_SHARE : MIN_SURPLUS_SHARE;
  if (agreeingEditions.length < minShare * compared.length) return null;

  const countGainedSales = (outcome: EditionOutcome) =>
    Math.max(Math.min(getDemand(outcome), proposedQty) - currentQty, 0);
  const copiesPerEdition = isIncrease ? calculateMean(compared.map(countGainedSales)) : difference;
  const monthlyCopies = Math.round(copiesPerEdition * countEditionsPerMonth(trade));
  if (monthlyCopies === 0) return null;
  return {
    weekday: order.is_daily ? getWeekday(date) : null,
    current_qty: currentQty,
    proposed_qty: proposedQty,
    forecast,
    reserved_copies: reservedCount,
    monthly_copies: monthlyCopies,
  };
}

/**
 * Proposes a new quantity wherever the regular supply is steadily too high or too low.
 * `reservedCount` is the copies that are reserved of every edition.
 */
export function proposeSupplyChanges(
  trade: PublicationTrade,
  reservedCount: number,
): ProposedChange[] {
  const { order, today } = trade;
  const plan = getAgreedPlan(order, today);
  const startDate = getLatestPlan(order, today).from_date;
  if (countDaysBetween(today, startDate) > MAX_START_DELAY_DAYS) return [];

  return Array.from({ length: order.is_daily ? WEEKDAYS.length : 1 }).flatMap((_, dayOffset) => {
    const date = addDays(startDate, dayOffset);
    const currentQty = plan.quantities[getWeekday(date)];
    const change = proposeChange(trade, { date, currentQty, reservedCount });
    return change && !isOverruled(trade, change) ? [change] : [];
  });
}

/** True if the vendor has asked for no copies on `date`, by a pause or a quantity of 0. */
function isSupplyStopped(order: StandingOrderTerms, date: CalendarDate): boolean {
  const isWaiting = order.state === "requested";
  const periods = isWaiting ? [...order.confirmed_periods, order] : order.confirmed_periods;
  const period = periods.findLast(({ from_date }) => from_date <= date);
  const pause = isWaiting ? order.pause : order.confirmed_pause;
  return isPausedOn(pause, date) || period?.quantities[getWeekday(date)] === 0;
}

interface EditionAdvice extends EditionSupply {
  /** Null where the history is too short, or the supply is stopped. */
  forecast: DemandForecast | null;
  /** The copies to order once. 0 if the regular supply and the vendor's orders cover the edition. */
  qty: number;
}

export function adviseOneOffOrder(
  { order, history }: PublicationTrade,
  edition: EditionSupply & { date: CalendarDate; reservedCount: number },
): EditionAdvice {
  const { date, reservedCount, ...supply } = edition;
  const forecast = isSupplyStopped(order, date)
    ? null
    : forecastDemand(history, date, order.is_daily);
  // An order on top of a requested increase would double it once that is confirmed.
  if (order.state === "requested" && order.from_date <= date && !supply.is_allocated) {
    const requestedQty = isPausedOn(order.pause, date) ? 0 : order.quantities[getWeekday(date)];
    supply.expected_allocation = Math.max(supply.expected_allocation, requestedQty);
  }
  const demand =
    reservedCount + (forecast ? forecast.subscriber_copies + forecast.counter_copies : 0);
  const missingCount = demand - supply.already_ordered - supply.expected_allocation;
  return {
    ...supply,
    forecast,
    qty: Math.min(Math.max(missingCount, 0), LIMITS.orderLineQuantity),
  };
}
