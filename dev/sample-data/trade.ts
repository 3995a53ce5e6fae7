import { countDaysBetween, getWeekdayIndex } from "@dawnstand/contract";
import type { SampleKiosk, SampleVendor } from "./accounts.ts";
import type { Edition } from "./editions.ts";
import { listDates, type LoadContext } from "./load-context.ts";
import { getSeededFraction } from "./seeded-random.ts";
import { countSubscriptions, listServedSubscribers, type SampleSubscriber } from "./subscribers.ts";

const WEEKDAY_FACTORS = [1.05, 0.85, 0.85, 0.9, 1, 1.25, 1.45];

/** One kiosk, the released editions that it stocks and the subscribers that it supplies. */
export interface KioskTrade {
  context: LoadContext;
  vendor: SampleVendor;
  kiosk: SampleKiosk;
  editions: Edition[];
  subscribers: SampleSubscriber[];
}

export function isMainKiosk({ vendor, kiosk }: KioskTrade): boolean {
  return kiosk === vendor.kiosks[0];
}

function getExpectedDemand(kiosk: SampleKiosk, { publication, date }: Edition): number {
  const weekdayFactor =
    publication.frequency === "daily" ? WEEKDAY_FACTORS[getWeekdayIndex(date)] : 1;
  return publication.demand * kiosk.demandFactor * (weekdayFactor ?? 1);
}

/** The distributor oversupplies some titles for good, which gives each its own sell-through. */
function countCounterCopies(kiosk: SampleKiosk, edition: Edition): number {
  const oversupply = 1 + getSeededFraction(edition.publication.title, "supply") ** 4 * 0.5;
  return Math.ceil(getExpectedDemand(kiosk, edition) * oversupply);
}

export function countAllocatedCopies({ kiosk, subscribers }: KioskTrade, edition: Edition): number {
  return countCounterCopies(kiosk, edition) + countSubscriptions(subscribers, edition);
}

/** Returns the copies sold in the edition's first `dayCount` days. Sales peak on release. */
function countCopiesSold(
  kiosk: SampleKiosk,
  edition: Edition,
  dayCount: number,
  counterCopies: number,
): number {
  const demand =
    getExpectedDemand(kiosk, edition) * (0.8 + getSeededFraction(kiosk.id, edition.id) * 0.35);
  const elapsedShare = dayCount / (countDaysBetween(edition.date, edition.lastSaleDate) + 1);
  return Math.min(Math.round(demand * elapsedShare ** 0.6), counterCopies);
}

export async function loadDailyLogs(trade: KioskTrade): Promise<void> {
  const { context, vendor, kiosk, subscribers } = trade;
  const { today } = context;
  const { rows: standingRows } = await context.client.query<{ product_id: string; copies: number }>(
    "SELECT product_id, copies FROM standing_order_copies WHERE pos_id = $1",
    [kiosk.id],
  );
  const standingCopies = new Map(standingRows.map((row) => [row.product_id, row.copies]));
  const rows = trade.editions.flatMap((edition) => {
    const allocatedCopies = standingCopies.get(edition.id) ?? countAllocatedCopies(trade, edition);
    const counterCopies = Math.max(allocatedCopies - countSubscriptions(subscribers, edition), 0);
    const lastDate = edition.lastSaleDate < today ? edition.lastSaleDate : today;
    return listDates(edition.date, lastDate).map((date, dayIndex) => {
      const dayShare = date === today ? 0.3 : 1;
      const served = date === edition.date ? listServedSubscribers(subscribers, date, today) : [];
      return {
        vendor_id: vendor.id,
        pos_id: kiosk.id,
        product_id: edition.id,
        date,
        counter_sold:
          countCopiesSold(kiosk, edition, dayIndex + dayShare, counterCopies) -
          countCopiesSold(kiosk, edition, dayIndex, counterCopies),
        subscription_delivered: countSubscriptions(served, edition),
        updated_at: context.getPastInstant(date, 20),
      };
    });
  });
  await context.insertNewRows(
    "daily_logs",
    rows.filter((row) => row.counter_sold + row.subscription_delivered > 0),
  );
}
