import {
  addDays,
  calculateSalesTotal,
  type CalendarDate,
  type DailyLogRow,
  type Money,
  parseCents,
  type SalesDay,
  type SalesTotals,
  serializeCents,
  sumAmounts,
  sumLineAmounts,
} from "@dawnstand/contract";

export type SalesPoint = SalesTotals & { date: CalendarDate };

type PricedFigures = Pick<DailyLogRow, "counter_sold" | "subscription_delivered" | "price">;

export function sumSalesTotals(parts: readonly SalesTotals[]): SalesTotals {
  return {
    counter_sold: parts.reduce((sum, part) => sum + part.counter_sold, 0),
    counter_total: sumAmounts(parts.map((part) => part.counter_total)),
    subscription_delivered: parts.reduce((sum, part) => sum + part.subscription_delivered, 0),
    subscription_total: sumAmounts(parts.map((part) => part.subscription_total)),
  };
}

/** Rounds half up to the cent. `total` is not negative. */
export function getDailyAverage(total: Money, dayCount: number): Money {
  const divisor = BigInt(dayCount);
  return serializeCents((2n * parseCents(total) + divisor) / (2n * divisor));
}

export function sumLogRows(rows: readonly PricedFigures[]): SalesTotals {
  const getPrice = (row: PricedFigures) => row.price;
  return {
    counter_sold: rows.reduce((sum, row) => sum + row.counter_sold, 0),
    counter_total: calculateSalesTotal(rows),
    subscription_delivered: rows.reduce((sum, row) => sum + row.subscription_delivered, 0),
    subscription_total: sumLineAmounts(rows, getPrice, (row) => row.subscription_delivered),
  };
}

/**
 * Returns one point for each of the `dayCount` days that end on `lastDate`, oldest first.
 * An entry of `liveDays` replaces the entry of `fetchedDays` for the same point of sale and date.
 */
export function buildSalesSeries(
  fetchedDays: readonly SalesDay[],
  liveDays: readonly SalesDay[],
  lastDate: CalendarDate,
  dayCount: number,
): SalesPoint[] {
  const isReplaced = (day: SalesDay) =>
    liveDays.some((liveDay) => liveDay.pos_id === day.pos_id && liveDay.date === day.date);
  const days = [...fetchedDays.filter((day) => !isReplaced(day)), ...liveDays];

  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(lastDate, index + 1 - dayCount);
    return { date, ...sumSalesTotals(days.filter((day) => day.date === date)) };
  });
}
