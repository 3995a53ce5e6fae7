import {
  addDays,
  type CalendarDate,
  getCalendarDate,
  mapWeekdays,
  type Pause,
  type StandingOrder,
  type SupplyPeriod,
} from "@dawnstand/contract";
import { isPublishedDaily } from "../comparable-editions.ts";
import { mapProductRow } from "../database/index.ts";
import type { PublicationRow, RequestRow } from "./standing-order-queries.ts";
import { getUsualQuantities, type PastAllocation } from "./usual-allocation.ts";

interface StandingOrderRows {
  publication: PublicationRow;
  /** Both lists are newest first. */
  requests: readonly RequestRow[];
  allocations: readonly PastAllocation[];
}

function mapPeriod({ from_date, quantities }: RequestRow): SupplyPeriod {
  return { from_date, quantities: mapWeekdays((_weekday, index) => quantities[index] ?? 0) };
}

function mapPause(request: RequestRow | undefined): Pause | null {
  if (!request?.pause_from || !request.pause_to) return null;
  return { from: request.pause_from, to: request.pause_to };
}

/** A confirmed request overrides the older ones from its `from_date` on. */
function listRemainingPeriods(newestFirst: readonly RequestRow[], tomorrow: CalendarDate) {
  const periods: SupplyPeriod[] = [];
  for (const request of newestFirst) {
    const endDate = periods[0]?.from_date;
    const isRemaining = !endDate || (endDate > tomorrow && request.from_date < endDate);
    if (isRemaining) periods.unshift(mapPeriod(request));
  }
  return periods;
}

export function mapStandingOrder(
  { publication, requests, allocations }: StandingOrderRows,
  { posId, today, timeZone }: { posId: string; today: CalendarDate; timeZone: string },
): StandingOrder {
  const tomorrow = addDays(today, 1);
  const isDaily = isPublishedDaily(publication.latest_editions);
  const usualQuantities = getUsualQuantities(allocations, today, isDaily);
  const confirmedRequests = requests.filter((request) => request.state === "confirmed");
  const confirmedPeriods = listRemainingPeriods(confirmedRequests, tomorrow);
  const [latest] = requests;

  return {
    pos_id: posId,
    product_id: latest?.product_id ?? publication.id,
    product: mapProductRow(publication, today),
    is_daily: isDaily,
    ...(latest ? mapPeriod(latest) : { from_date: tomorrow, quantities: usualQuantities }),
    pause: mapPause(latest),
    state: latest?.state ?? "usual",
    answered_on: latest?.answered_at ? getCalendarDate(latest.answered_at, timeZone) : null,
    note: latest?.note ?? null,
    confirmed_quantities: confirmedPeriods[0]?.quantities ?? null,
    confirmed_periods: confirmedPeriods,
    confirmed_pause: mapPause(confirmedRequests[0]),
    usual_quantities: usualQuantities,
    version: 1 + (latest?.change_count ?? 0),
  };
}
