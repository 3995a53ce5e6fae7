import { z } from "zod";
import { idSchema, moneySchema, monthSchema } from "../common/fields.ts";
import {
  type Money,
  multiplyAmount,
  parseCents,
  subtractAmounts,
  sumAmounts,
} from "../common/money.ts";
import { loggedEditionSchema } from "../stock/schemas.ts";

/** `month` defaults to the current one. Without `pos_id` it covers the whole vendor. */
export const earningsQuerySchema = z.object({
  month: monthSchema.optional(),
  pos_id: idSchema.optional(),
});
export type EarningsQuery = z.infer<typeof earningsQuerySchema>;

const earningsFiguresSchema = z.object({
  sold_count: z.int(),
  /** Counter sales at each day's price. */
  takings: moneySchema,
  /** `cost` and `margin` cover only the sales whose cost is known. */
  cost: moneySchema,
  margin: moneySchema,
  uncosted_count: z.int(),
  lost_count: z.int(),
  /** The lost copies whose cost is known, at that cost. */
  loss: moneySchema,
  uncosted_lost_count: z.int(),
});
export type EarningsFigures = z.infer<typeof earningsFiguresSchema>;

const publicationEarningsSchema = earningsFiguresSchema.extend({
  publication_id: z.string(),
  title: z.string(),
  cover_url: z.string().nullable(),
});
export type PublicationEarnings = z.infer<typeof publicationEarningsSchema>;

export const earningsSchema = earningsFiguresSchema.extend({
  month: monthSchema,
  /** Those with the highest margins, highest first. */
  publications: z.array(publicationEarningsSchema),
  // The app adds its outbox to the figures with these three.
  /** By product id: the known cost of the editions that can still be sold or lost in the month. */
  unit_costs: z.record(z.string(), moneySchema),
  logged_editions: z.array(loggedEditionSchema),
  /** The month's adjustments of reason `lost`. */
  losses: z.array(z.object({ id: idSchema, product_id: idSchema, is_undone: z.boolean() })),
});
export type Earnings = z.infer<typeof earningsSchema>;

/** Copies of one publication that share a price and a cost. A negative count takes copies back. */
export interface EarningsEntry {
  publication_id: string;
  title: string;
  cover_url: string | null;
  price: Money;
  unit_cost: Money | null;
  sold_count: number;
  lost_count: number;
}

export function calculateEarnings({
  price,
  unit_cost: unitCost,
  ...entry
}: EarningsEntry): PublicationEarnings {
  const takings = multiplyAmount(price, entry.sold_count);
  const cost = multiplyAmount(unitCost ?? "0.00", entry.sold_count);
  const isCostKnown = unitCost !== null;
  return {
    ...entry,
    takings,
    cost,
    margin: isCostKnown ? subtractAmounts(takings, cost) : "0.00",
    uncosted_count: isCostKnown ? 0 : entry.sold_count,
    loss: multiplyAmount(unitCost ?? "0.00", entry.lost_count),
    uncosted_lost_count: isCostKnown ? 0 : entry.lost_count,
  };
}

export function sumEarnings(parts: readonly EarningsFigures[]): EarningsFigures {
  const sumCounts = (getCount: (part: EarningsFigures) => number) =>
    parts.reduce((total, part) => total + getCount(part), 0);
  return {
    sold_count: sumCounts((part) => part.sold_count),
    takings: sumAmounts(parts.map((part) => part.takings)),
    cost: sumAmounts(parts.map((part) => part.cost)),
    margin: sumAmounts(parts.map((part) => part.margin)),
    uncosted_count: sumCounts((part) => part.uncosted_count),
    lost_count: sumCounts((part) => part.lost_count),
    loss: sumAmounts(parts.map((part) => part.loss)),
    uncosted_lost_count: sumCounts((part) => part.uncosted_lost_count),
  };
}

const compareAmounts = (left: Money, right: Money) => Number(parseCents(left) - parseCents(right));

/**
 * Sums `parts` by publication, and orders those with sales by margin and then takings. A publication
 * takes the title and cover of its first part.
 */
export function rankEarnings(parts: readonly PublicationEarnings[]): PublicationEarnings[] {
  const publications = new Map<string, PublicationEarnings>();
  for (const part of parts) {
    const total = publications.get(part.publication_id);
    publications.set(
      part.publication_id,
      total ? { ...total, ...sumEarnings([total, part]) } : part,
    );
  }
  return [...publications.values()]
    .filter((publication) => publication.sold_count > 0)
    .sort(
      (left, right) =>
        compareAmounts(right.margin, left.margin) || compareAmounts(right.takings, left.takings),
    );
}

/** True if there are sales and none has a known cost. A margin of 0 would then be a guess. */
export function isMarginUnknown(figures: EarningsFigures): boolean {
  return figures.sold_count > 0 && figures.uncosted_count === figures.sold_count;
}
