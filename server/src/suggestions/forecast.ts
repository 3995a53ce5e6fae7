import { addDays, type CalendarDate, type DemandForecast } from "@dawnstand/contract";
import {
  type DatedEdition,
  findComparableEditions,
  isPublishedDaily,
} from "../comparable-editions.ts";

/** What one point of sale did with an edition that is no longer on sale. */
export interface EditionOutcome extends DatedEdition {
  /** The copies that could be sold or delivered: after moves, and neither lost nor damaged. */
  received: number;
  sold: number;
  delivered: number;
}

const MIN_COMPARED_EDITIONS = 3;
export const MAX_COMPARED_EDITIONS = 8;
/** The past editions that a forecast can use: eight of each weekday for a daily. */
export const FORECAST_HISTORY_LENGTH = MAX_COMPARED_EDITIONS * 7;

/** An edition's weight relative to the next one. */
const RECENCY_WEIGHT = 0.8;
const TREND_WINDOW_DAYS = 21;
/** The share of a daily's recent rise or fall that is expected to last. */
const TREND_PERSISTENCE = 0.5;
// In standard deviations, taken as the square root of the mean, as for Poisson demand.
const UNSEEN_DEMAND_DEVIATIONS = 0.6;
const SAFETY_STOCK_DEVIATIONS = 0.5;

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function calculateRecencyWeightedMean(newestFirst: readonly number[]): number {
  const weights = newestFirst.map((_, age) => RECENCY_WEIGHT ** age);
  const weightedValues = newestFirst.map((value, age) => value * RECENCY_WEIGHT ** age);
  return calculateMean(weightedValues) / calculateMean(weights);
}

export function isSoldOut({ received, sold, delivered }: EditionOutcome): boolean {
  return received > delivered && sold + delivered >= received;
}

/** A sell-out hides the buyers who came after the last copy. */
export function estimateCounterDemand(outcome: EditionOutcome): number {
  return (
    outcome.sold + (isSoldOut(outcome) ? UNSEEN_DEMAND_DEVIATIONS * Math.sqrt(outcome.sold) : 0)
  );
}

/** The other weekdays show a daily's trend sooner than its one edition a week does. */
function calculateTrendFactor(
  outcomes: readonly EditionOutcome[],
  latestDate: CalendarDate,
): number {
  const windowStart = addDays(latestDate, -TREND_WINDOW_DAYS);
  const recentOutcomes = outcomes.filter((outcome) => outcome.edition_date > windowStart);
  const overallDemand = calculateMean(outcomes.map(estimateCounterDemand));
  if (overallDemand === 0) return 1;
  const recentDemand = calculateMean(recentOutcomes.map(estimateCounterDemand));
  return 1 + TREND_PERSISTENCE * (recentDemand / overallDemand - 1);
}

/** Returns the outcomes that the forecast for `editionDate` is based on, newest first. */
export function listComparedEditions(
  history: readonly EditionOutcome[],
  editionDate: CalendarDate,
  isDaily: boolean,
): EditionOutcome[] {
  return findComparableEditions(history, editionDate, isDaily).slice(0, MAX_COMPARED_EDITIONS);
}

/**
 * Forecasts the copies needed of a publication's edition dated `editionDate`.
 * `history` is newest first. Returns null when too few editions can be compared.
 */
export function forecastDemand(
  history: readonly EditionOutcome[],
  editionDate: CalendarDate,
  isDaily = isPublishedDaily(history),
): DemandForecast | null {
  const [latest] = history;
  if (!latest) return null;
  const compared = listComparedEditions(history, editionDate, isDaily);
  if (compared.length < MIN_COMPARED_EDITIONS) return null;

  const trendFactor = isDaily ? calculateTrendFactor(history, latest.edition_date) : 1;
  const meanDemand =
    calculateRecencyWeightedMean(compared.map(estimateCounterDemand)) * trendFactor;
  return {
    // The larger of the last two, so that one half-recorded round does not leave subscribers short.
    subscriber_copies: Math.max(...compared.slice(0, 2).map((outcome) => outcome.delivered)),
    counter_copies: Math.round(meanDemand + SAFETY_STOCK_DEVIATIONS * Math.sqrt(meanDemand)),
    basis: isDaily ? "same_weekday" : "latest_editions",
    edition_count: compared.length,
    average_sold: Math.round(calculateMean(compared.map((outcome) => outcome.sold))),
    sell_out_count: compared.filter(isSoldOut).length,
  };
}
